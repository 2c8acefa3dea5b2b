import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { getPlatformAdapters } from '../platform';
import { monitorConnection, probeUnreachableServer } from './monitorConnection';
import { runSyncTasks, SYNC_TASKS } from './syncTasks';

/** Runs the sync tasks on launch, reconnect and foreground. Returns the function that stops it. */
export function startForegroundSync(): () => void {
  const stopFunctions = [
    monitorConnection(() => void runSyncTasks('reconnect')),
    ...SYNC_TASKS.map((task) => task.startTask?.()),
  ];
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    focusManager.setFocused(status === 'active');
    if (status !== 'active') return;
    probeUnreachableServer();
    void runSyncTasks('foreground');
  });
  void runSyncTasks('launch');
  getPlatformAdapters()
    .backgroundTasks.registerPeriodicRun()
    .catch((error: unknown) => console.warn('Registering the background task failed', error));

  return () => {
    appStateSubscription.remove();
    stopFunctions.forEach((stopFunction) => stopFunction?.());
  };
}
