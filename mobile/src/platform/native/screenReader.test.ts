import { AccessibilityInfo, type HostInstance } from 'react-native';

import { nativeScreenReader } from './screenReader';

test('a screen reader that is already on is reported without a change event', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);

  const isEnabled = await new Promise(nativeScreenReader.subscribeToScreenReader);

  expect(isEnabled).toBe(true);
});

test('an announcement waits for the current speech', () => {
  const announceText = jest.fn();
  AccessibilityInfo.announceForAccessibilityWithOptions = announceText;

  nativeScreenReader.announceText('Report sent');

  expect(announceText).toHaveBeenCalledWith('Report sent', { queue: true });
});

test('focusing an element sends it the focus event', () => {
  const element = {} as HostInstance;

  nativeScreenReader.focusElement(element);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(element, 'focus');
});
