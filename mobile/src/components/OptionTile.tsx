import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View, type ViewProps } from 'react-native';

import { type ColorName, createStyles, MIN_TARGET_SIZE, RADIUS, SPACING, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type OptionTileProps = Omit<TouchableProps, 'label' | 'onPress' | 'children'> & {
  icon: IconName;
  title: string;
  label?: string;
  onPress: () => void;
  /** `placeholder` is an empty slot, such as one for a photo. */
  variant?: keyof typeof VARIANTS;
  isBusy?: boolean;
};

const MIN_TILE_WIDTH = 90;

const VARIANTS = {
  plain: { icon: 'primary', text: 'foreground' },
  selected: { icon: 'onPrimary', text: 'onPrimary' },
  placeholder: { icon: 'foregroundMuted', text: 'foregroundMuted' },
} as const satisfies Record<string, { icon: ColorName; text: ColorName }>;

/** An icon above a short title, in an `OptionGrid`. In large text it is a full-width row. */
export function OptionTile({
  icon,
  title,
  label = title,
  onPress,
  variant = 'plain',
  isBusy = false,
  style,
  ...touchableProps
}: OptionTileProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { icon: iconColor, text: textColor } = VARIANTS[variant];

  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      onPress={() => onPress()}
      style={[styles.tile, styles[variant], style]}
      {...touchableProps}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.primary} style={styles.spinner} />
      ) : (
        <Icon name={icon} size={24} color={iconColor} />
      )}
      <View style={styles.titleRow}>
        {variant === 'selected' && <Icon name="checkmark" size={16} color={textColor} />}
        <AppText variant="control" color={textColor} style={styles.title}>
          {title}
        </AppText>
      </View>
    </Touchable>
  );
}

export function OptionGrid(viewProps: ViewProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={styles.grid} {...viewProps} />;
}

const useStyles = createStyles(({ colors, outline, isLargeText, textScale }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: isLargeText ? '100%' : '30%',
    minWidth: MIN_TILE_WIDTH * textScale,
    flexDirection: isLargeText ? 'row' : 'column',
    alignItems: 'center',
    gap: isLargeText ? SPACING.md : SPACING.xs,
    paddingHorizontal: isLargeText ? SPACING.lg : SPACING.xs,
    paddingVertical: SPACING.sm + 2,
    borderRadius: RADIUS.field,
    ...outline,
  },
  plain: { backgroundColor: colors.card },
  selected: { backgroundColor: colors.primary },
  placeholder: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: 80,
    justifyContent: isLargeText ? 'flex-start' : 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.foregroundMuted,
    ...outline,
  },
  spinner: { width: 24, height: 24 },
  titleRow: { flexShrink: 1, maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 2 },
  title: { textAlign: isLargeText ? 'left' : 'center' },
}));
