import { type ReactElement, type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';

type ScrollTargetProps = {
  ref: Ref<{ focus: () => void }>;
  /** Receives the control's vertical offset in the screen's content. */
  onFocus: (offset: number) => void;
  children: ReactNode;
};

/** Lets react-hook-form bring an invalid control into view although it is not a text input. */
export function ScrollTarget({ ref, onFocus, children }: ScrollTargetProps): ReactElement {
  const offsetRef = useRef(0);
  useImperativeHandle(ref, () => ({ focus: () => onFocus(offsetRef.current) }));

  return (
    <View
      onLayout={({ nativeEvent }) => (offsetRef.current = nativeEvent.layout.y)}
      style={styles.target}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ target: { gap: SPACING.sm } });
