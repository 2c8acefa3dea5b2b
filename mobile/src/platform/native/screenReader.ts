import { AccessibilityInfo } from 'react-native';

import type { ScreenReaderAdapter } from '../screenReader';

export const nativeScreenReader: ScreenReaderAdapter = {
  subscribeToScreenReader(listener) {
    void AccessibilityInfo.isScreenReaderEnabled().then(listener);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
    return () => subscription.remove();
  },
  // Without `queue`, VoiceOver drops an announcement that is made while it is speaking.
  announceText: (text) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
  focusElement: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
};
