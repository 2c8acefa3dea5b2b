import type { LocalNotificationsAdapter } from '../../../mobile/src/platform/localNotifications';

export function createFakeLocalNotifications(): LocalNotificationsAdapter {
  return {};
}
