import { type ReactElement, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, TextInput, type TextInputProps, View } from 'react-native';

import { createStyles, RADIUS, SPACING, useTheme } from '../theme';
import { AppText } from './AppText';
import { IconLine } from './IconLine';

export type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  value: string;
  error?: string;
  hint?: string;
  /** Shown as a counter. Longer text is kept and refused by validation, never cut off. */
  characterLimit?: number;
  ref?: Ref<TextInput | null>;
};

export function TextField({
  label,
  error,
  hint,
  characterLimit,
  ref,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current);
  const { length } = inputProps.value;

  return (
    <View style={styles.container}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[
          styles.field,
          isFocused && styles.focusedField,
          Boolean(error) && styles.invalidField,
        ]}
      >
        <AppText aria-hidden variant="label" color="foregroundMuted">
          {label}
        </AppText>
        <TextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error ?? hint}
          allowFontScaling={false}
          placeholderTextColor={colors.foregroundMuted}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        {characterLimit !== undefined && (
          <AppText
            aria-label={t('common.characterCount', { length, maxLength: characterLimit })}
            variant="label"
            color={length > characterLimit ? 'statusError' : 'foregroundMuted'}
            style={styles.counter}
          >
            {length} / {characterLimit}
          </AppText>
        )}
      </Pressable>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

/** The error or hint under a field. */
export function FieldMessage({
  error,
  hint,
}: {
  error?: string;
  hint?: string;
}): ReactElement | null {
  const styles = useStyles();
  if (error) {
    return (
      <IconLine icon="alert-circle" color="statusError" style={styles.message}>
        <AppText variant="secondary" color="statusError">
          {error}
        </AppText>
      </IconLine>
    );
  }
  return hint ? (
    <AppText variant="secondary" color="foregroundMuted" style={styles.message}>
      {hint}
    </AppText>
  ) : null;
}

/** The label of a group of controls. A text field has its own. */
export function FieldLabel({ title }: { title: string }): ReactElement {
  return (
    <AppText variant="secondary" color="foregroundMuted">
      {title}
    </AppText>
  );
}

const useStyles = createStyles(({ colors, outline, typography, isLargeText }) => ({
  container: { gap: SPACING.xs },
  field: {
    paddingHorizontal: SPACING.lg - 2,
    paddingVertical: SPACING.sm + 2,
    borderRadius: RADIUS.button,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
    ...outline,
  },
  focusedField: { borderColor: colors.primary },
  invalidField: { borderColor: colors.statusError },
  input: {
    // No line height: it misplaces the text of a single-line input on iOS.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    minHeight: 28,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.foreground,
  },
  multilineInput: {
    minHeight: (typography.body.lineHeight ?? 0) * 3,
    paddingTop: SPACING.xs,
    textAlignVertical: 'top',
  },
  counter: { alignSelf: 'flex-end' },
  message: { paddingHorizontal: isLargeText ? 0 : SPACING.lg },
}));
