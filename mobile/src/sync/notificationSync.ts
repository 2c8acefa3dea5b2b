import type { SyncTask } from './types';

export const notificationSync: SyncTask = {};
