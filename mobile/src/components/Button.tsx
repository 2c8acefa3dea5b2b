import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { type ColorName, createStyles, RADIUS, SPACING, useTheme } from '../theme';
import { ActionText } from './ActionText';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { content: 'onPrimary', container: 'primary' },
  secondary: { content: 'foreground', container: 'cardInset' },
  destructive: { content: 'statusError', container: 'statusErrorContainer' },
  disabled: { content: 'foregroundMuted', container: 'cardInset' },
} as const satisfies Record<string, { content: ColorName; container: ColorName }>;

type ButtonProps = {
  title: string;
  onPress: () => void;
  /** The accessible name, where the title alone is ambiguous. */
  label?: string;
  icon?: IconName;
  variant?: 'primary' | 'secondary' | 'destructive';
  disabled?: boolean;
  /** Shows progress and ignores taps. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  title,
  onPress,
  label = title,
  icon,
  variant = 'primary',
  disabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { colors, isLargeText, isHighContrast } = useTheme();
  const styles = useStyles();
  const { content, container } = VARIANTS[disabled ? 'disabled' : variant];

  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        { backgroundColor: colors[container] },
        container === 'cardInset' && styles.inset,
        disabled && isHighContrast && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && !isLargeText && icon && <Icon name={icon} color={content} />}
      <AppText variant="button" color={content} isCentered>
        {title}
      </AppText>
    </Touchable>
  );
}

type TextButtonProps = Pick<ButtonProps, 'title' | 'onPress' | 'label' | 'style'> & {
  color?: ColorName;
};

/** A secondary action beside a heading or inside a row. */
export function TextButton({
  title,
  onPress,
  label = title,
  color = 'primary',
  style,
}: TextButtonProps): ReactElement {
  const styles = useStyles();

  return (
    <Touchable label={label} onPress={() => onPress()} style={[styles.textButton, style]}>
      <ActionText title={title} color={color} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, outline, isLargeText }) => ({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: isLargeText ? SPACING.md : SPACING.lg + SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    ...outline,
  },
  // Without an edge, this fill is hard to see on the screen's background.
  inset: { borderWidth: 1, borderColor: colors.divider, ...outline },
  disabled: { borderStyle: 'dashed' },
  textButton: { alignItems: 'center', justifyContent: 'center', maxWidth: '100%' },
}));
