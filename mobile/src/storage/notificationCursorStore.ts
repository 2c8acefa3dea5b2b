import { createPersistedStore } from './createPersistedStore';

/** How far the device has read the server's notification log; null on a new install. */
export const useNotificationCursorStore = createPersistedStore<{ cursor: string | null }>({
  name: 'notificationCursor',
  version: 1,
  initialState: { cursor: null },
});
