import { isAxiosError } from 'axios';

import { notificationSync } from './notificationSync';
import { prefetchSync } from './prefetchSync';
import { reminderSync } from './reminderSync';
import { reportSync } from './reportSync';
import type { SyncTask, SyncTrigger } from './types';

export const SYNC_TASKS: SyncTask[] = [reportSync, notificationSync, reminderSync, prefetchSync];

/** Runs all tasks side by side. A failed one runs again on the next trigger. */
export async function runSyncTasks(trigger: SyncTrigger): Promise<void> {
  await Promise.all(
    SYNC_TASKS.map((task) =>
      task.runTask?.(trigger).catch((error: unknown) => {
        if (!isAxiosError(error)) console.warn(`A sync task failed on ${trigger}`, error);
      }),
    ),
  );
}
