import type { SyncTask } from './types';

export const reportSync: SyncTask = {};
