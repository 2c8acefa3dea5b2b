import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import type { BackgroundTasksAdapter } from '../backgroundTasks';

const TASK_NAME = 'sync';
const MINIMUM_INTERVAL_MINUTES = 15;

/** Must be called at module scope of the entry point. */
export function defineBackgroundTask(runTask: () => Promise<void>): void {
  TaskManager.defineTask(TASK_NAME, () =>
    runTask().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
}

export const nativeBackgroundTasks: BackgroundTasksAdapter = {
  registerPeriodicRun: () =>
    BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
};
