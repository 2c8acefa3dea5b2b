import type { HostInstance } from 'react-native';

export type ScreenReaderAdapter = {
  /** Calls `listener` with the current state and on each change; returns what unsubscribes. */
  subscribeToScreenReader: (listener: (isEnabled: boolean) => void) => () => void;
  announceText: (text: string) => void;
  focusElement: (element: HostInstance) => void;
};
