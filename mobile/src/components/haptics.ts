import * as Haptics from 'expo-haptics';

// A device without a vibration motor rejects; the feedback is optional.
function ignoreUnsupportedDevice(): void {}

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(ignoreUnsupportedDevice);
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(
    ignoreUnsupportedDevice,
  );
}

export function playErrorHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(ignoreUnsupportedDevice);
}
