import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, TextInput, View, type ViewStyle } from 'react-native';

import { createStyles, MIN_TARGET_SIZE, RADIUS, SPACING, useTheme } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const MAX_QUERY_LENGTH = 100;

type SearchFieldProps = {
  /** Both the placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function SearchField({ label, style, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark, isLargeText } = useTheme();
  const styles = useStyles();

  return (
    <View style={[styles.field, style]}>
      {!isLargeText && <Icon name="search" color="foregroundMuted" />}
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.foregroundMuted}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        allowFontScaling={false}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <Touchable
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
          style={styles.clearButton}
        >
          <Icon name="close-circle" color="foregroundMuted" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, outline, typography }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md + 2,
    borderRadius: RADIUS.field,
    backgroundColor: colors.card,
    ...outline,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE + 2,
    paddingVertical: SPACING.xs,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.foreground,
  },
  clearButton: { alignItems: 'center', justifyContent: 'center' },
}));
