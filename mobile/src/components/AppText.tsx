import type { ReactElement, Ref } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorName, type TextVariant, useTheme } from '../theme';
import { insertNoBreakSpaces } from '../utils/lineBreaks';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  ref?: Ref<Text>;
};

/** The only text component. The theme has already applied the system's font scale. */
export function AppText({
  variant = 'body',
  color = 'foreground',
  isCentered,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, typography } = useTheme();
  const textAlign = isCentered ? 'center' : undefined;

  return (
    <Text
      allowFontScaling={false}
      style={[typography[variant], { color: colors[color], textAlign, flexShrink: 1 }, style]}
      {...textProps}
    >
      {typeof children === 'string' ? insertNoBreakSpaces(children) : children}
    </Text>
  );
}
