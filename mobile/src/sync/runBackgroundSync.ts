import { type AppEnvironment, initializeApp } from '../initializeApp';
import { runSyncTasks } from './syncTasks';

export async function runBackgroundSync(environment: AppEnvironment): Promise<void> {
  await initializeApp(environment);
  await runSyncTasks('background');
}
