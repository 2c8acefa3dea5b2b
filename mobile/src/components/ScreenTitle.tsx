import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useRef } from 'react';
import type { Text } from 'react-native';

import { getPlatformAdapters } from '../platform';
import type { TextVariant } from '../theme';
import { AppText } from './AppText';

// A screen reader ignores a focus request made during the screen transition.
const FOCUS_DELAY_MS = 400;

type ScreenTitleProps = { title: string; variant?: TextVariant; isCentered?: boolean };

/** The heading that takes a screen reader's focus when its screen appears. */
export function ScreenTitle({
  title,
  variant = 'title',
  isCentered,
}: ScreenTitleProps): ReactElement {
  const titleRef = useRef<Text>(null);

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => {
        if (titleRef.current) getPlatformAdapters().screenReader.focusElement(titleRef.current);
      }, FOCUS_DELAY_MS);
      return () => clearTimeout(timer);
    }, []),
  );

  return (
    // Android moves the focus only to a focusable view, which `accessible` makes of a text.
    <AppText ref={titleRef} accessible role="heading" variant={variant} isCentered={isCentered}>
      {title}
    </AppText>
  );
}
