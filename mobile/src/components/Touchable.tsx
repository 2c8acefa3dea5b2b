import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { MIN_TARGET_SIZE } from '../theme';

export type TouchableProps = Omit<PressableProps, 'style' | 'children'> & {
  /** What a screen reader says. The children are not read separately. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The only pressable: it has a name, a minimum size and press feedback. */
export function Touchable({ label, style, ...pressableProps }: TouchableProps): ReactElement {
  const pressedStyle = useReducedMotion() ? styles.dimmed : styles.dimmedAndShrunk;

  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && pressedStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
  dimmed: { opacity: 0.7 },
  dimmedAndShrunk: { opacity: 0.7, transform: [{ scale: 0.98 }] },
});
