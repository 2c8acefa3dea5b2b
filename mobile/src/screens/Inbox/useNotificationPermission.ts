import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { getPlatformAdapters } from '../../platform';
import type { NotificationPermission } from '../../platform/localNotifications';

export type PermissionState = {
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  /** Shows the system's prompt, unless the user has already decided. */
  requestPermission: () => void;
};

export function useNotificationPermission(): PermissionState {
  const [permission, setPermission] = useState<NotificationPermission>();

  useFocusEffect(
    useCallback(() => {
      const readPermission = (): void =>
        void getPlatformAdapters().localNotifications.getPermission().then(setPermission);
      readPermission();
      // The user may be returning from the system's settings.
      const subscription = AppState.addEventListener('change', readPermission);
      return () => subscription.remove();
    }, []),
  );

  function requestPermission(): void {
    if (permission !== 'undetermined') return;
    void getPlatformAdapters().localNotifications.requestPermission().then(setPermission);
  }

  return { permission, requestPermission };
}
