import { create } from 'zustand';

import { getPlatformAdapters } from '../../platform';
import type { NotificationPermission } from '../../platform/localNotifications';

/** The permission as last read from the system; undefined before the first reading. */
export const useReminderPermissionStore = create<{ permission?: NotificationPermission }>(
  () => ({}),
);

export async function readReminderPermission(): Promise<boolean> {
  const permission = await getPlatformAdapters().localNotifications.getPermission();
  useReminderPermissionStore.setState({ permission });
  return permission === 'granted';
}

/** Shows the system's prompt if it still can, and tells whether reminders can be shown. */
export async function requestReminderPermission(): Promise<boolean> {
  const permission = await getPlatformAdapters().localNotifications.requestPermission();
  useReminderPermissionStore.setState({ permission });
  return permission === 'granted';
}
