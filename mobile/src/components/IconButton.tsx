import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, MIN_TARGET_SIZE, RADIUS } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const MAX_BADGE_COUNT = 9;

type IconButtonProps = {
  icon: IconName;
  /** Includes the meaning of `badgeCount`. */
  label: string;
  onPress: () => void;
  badgeCount?: number;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  label,
  onPress,
  badgeCount = 0,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable label={label} onPress={() => onPress()} style={[styles.button, style]}>
      <Icon name={icon} size={22} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="label" color="onPrimary" style={styles.badgeText}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.card,
    ...outline,
  },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 20,
    paddingHorizontal: 4,
    alignItems: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
  badgeText: { fontSize: 12, lineHeight: 20 },
}));
