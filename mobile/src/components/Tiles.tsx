import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, RADIUS, SPACING, type Tone, TONES, useTheme } from '../theme';
import { formatDay } from '../utils/dateFormat';
import { type Day, parseDay } from '../utils/districtTime';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export function IconTile({
  icon,
  tone = 'primary',
}: {
  icon: IconName;
  tone?: Tone;
}): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { content, container } = TONES[tone];

  return (
    <View
      aria-hidden
      style={[styles.tile, styles.iconTile, { backgroundColor: colors[container] }]}
    >
      <Icon name={icon} size={22} color={content} />
    </View>
  );
}

type DateTileProps = { day: Day; caption?: 'weekdayShort' | 'monthShort' };

/** Hidden from screen readers: the row's label says the date in words. */
export function DateTile({ day, caption = 'weekdayShort' }: DateTileProps): ReactElement {
  const styles = useStyles();

  return (
    <View aria-hidden style={[styles.tile, styles.dateTile]}>
      <AppText variant="label" color="foregroundMuted">
        {formatDay(day, caption).toUpperCase()}
      </AppText>
      <AppText variant="heading">{parseDay(day).getDate()}</AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors, outline, isLargeText }) => ({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.tile, ...outline },
  iconTile: { width: 44, height: 44 },
  dateTile: {
    minWidth: 52,
    padding: SPACING.xs + 1,
    backgroundColor: colors.cardInset,
    // It stands above its row's text there.
    ...(isLargeText && {
      flexDirection: 'row',
      gap: SPACING.sm,
      paddingVertical: 0,
      paddingHorizontal: SPACING.md,
    }),
  },
}));
