import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import {
  type ColorName,
  createStyles,
  RADIUS,
  SPACING,
  type Tone,
  TONES,
  useTheme,
} from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

/** Makes the smallest pin a 48 pt target, and leaves room for the shadow in Android's bitmap. */
const PIN_MARGIN = 7;

export const FLOATING_SHADOW = '0 2px 6px rgba(0, 0, 0, 0.22)';

type DiscProps = { size: number; color: ColorName; children?: ReactNode };

function Disc({ size, color, children }: DiscProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    // A native marker draws only its first child, so this wrapper must not be flattened away.
    <View collapsable={false} style={styles.wrapper}>
      <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[color] }]}>
        {children}
      </View>
    </View>
  );
}

type IconPinProps = { icon: IconName; tone?: Tone; isSelected?: boolean };

export function IconPin({ icon, tone = 'primary', isSelected }: IconPinProps): ReactElement {
  return (
    <Disc size={isSelected ? 52 : 34} color={TONES[tone].content}>
      <Icon name={icon} size={isSelected ? 26 : 17} color="card" />
    </Disc>
  );
}

export function ClusterPin({ itemCount }: { itemCount: number }): ReactElement {
  const styles = useStyles();

  return (
    <Disc size={itemCount < 100 ? 38 : 46} color="foreground">
      <AppText variant="label" color="card" style={styles.count}>
        {itemCount}
      </AppText>
    </Disc>
  );
}

/** Its halo is wider than any pin, so it still shows under one. */
export function UserPin(): ReactElement {
  const styles = useStyles();

  return (
    <View collapsable={false} style={styles.user}>
      <View style={styles.halo} />
      <Disc size={20} color="statusInfo" />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  wrapper: { padding: PIN_MARGIN },
  user: { padding: SPACING.lg },
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.full,
    backgroundColor: colors.statusInfo,
    opacity: 0.18,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
  // Pins keep their size at every text scale; the list view is the large-text form.
  count: { fontSize: 13, lineHeight: 16 },
}));
