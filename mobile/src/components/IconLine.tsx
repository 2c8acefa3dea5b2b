import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { type ColorName, SPACING, type TextVariant, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';

type IconLineProps = ViewProps & {
  icon: IconName;
  color?: ColorName;
  /** The variant of the first text, whose first line the icon is centred on. */
  variant?: TextVariant;
};

/** Text beside a small icon. */
export function IconLine(props: IconLineProps): ReactElement {
  const { icon, color = 'foregroundMuted', variant = 'secondary', children, ...viewProps } = props;
  const { typography, isLargeText } = useTheme();

  return (
    <View {...viewProps} style={[styles.line, viewProps.style]}>
      <View style={[styles.icon, { height: typography[variant].lineHeight }]}>
        <Icon name={icon} size={isLargeText ? 24 : 18} color={color} />
      </View>
      <View style={styles.texts}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACING.sm },
  icon: { justifyContent: 'center' },
  texts: { flex: 1, gap: 2 },
});
