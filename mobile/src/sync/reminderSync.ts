import type { SyncTask } from './types';

export const reminderSync: SyncTask = {};
