import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, type RefObject, useCallback, useRef } from 'react';
import { type HostInstance, StyleSheet, type Text, View } from 'react-native';

import { getPlatformAdapters } from '../platform';
import type { TextVariant } from '../theme';
import { AppText } from './AppText';

// A screen reader ignores a focus request made during the screen transition.
const FOCUS_DELAY_MS = 400;

/** Returns the ref of the element that takes a screen reader's focus when its screen appears. */
function useTitleFocus<Element extends HostInstance>(): RefObject<Element | null> {
  const titleRef = useRef<Element>(null);

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => {
        if (titleRef.current) getPlatformAdapters().screenReader.focusElement(titleRef.current);
      }, FOCUS_DELAY_MS);
      return () => clearTimeout(timer);
    }, []),
  );

  return titleRef;
}

type ScreenTitleProps = { title: string; variant?: TextVariant; isCentered?: boolean };

export function ScreenTitle({
  title,
  variant = 'title',
  isCentered,
}: ScreenTitleProps): ReactElement {
  const titleRef = useTitleFocus<Text>();

  return (
    // Android moves the focus only to a focusable view, which `accessible` makes of a text.
    <AppText ref={titleRef} accessible role="heading" variant={variant} isCentered={isCentered}>
      {title}
    </AppText>
  );
}

/** The heading, for screen readers only, of a screen that shows none. */
export function HiddenScreenTitle({ title }: { title: string }): ReactElement {
  const titleRef = useTitleFocus<View>();
  return <View ref={titleRef} accessible role="heading" aria-label={title} style={styles.hidden} />;
}

// Screen readers skip a view that is transparent or has no area.
const styles = StyleSheet.create({ hidden: { position: 'absolute', width: 1, height: 1 } });
