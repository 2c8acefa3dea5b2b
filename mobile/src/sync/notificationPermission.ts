import { create } from 'zustand';

import { getPlatformAdapters } from '../platform';
import type { NotificationPermission } from '../platform/localNotifications';

/** The permission as last read from the system; undefined before the first reading. */
export const useNotificationPermissionStore = create<{ permission?: NotificationPermission }>(
  () => ({}),
);

export async function readNotificationPermission(): Promise<boolean> {
  const permission = await getPlatformAdapters().localNotifications.getPermission();
  useNotificationPermissionStore.setState({ permission });
  return permission === 'granted';
}

/** Shows the system's prompt if it still can, and tells whether notifications can be shown. */
export async function requestNotificationPermission(): Promise<boolean> {
  const permission = await getPlatformAdapters().localNotifications.requestPermission();
  useNotificationPermissionStore.setState({ permission });
  return permission === 'granted';
}
