import { useLocalReportStore } from '../storage/localReportStore';
import { getBackoffDelay } from '../utils/reportRetry';
import { flushReportQueue, useUploadStore } from './reportQueue';
import type { SyncTask } from './types';

/** Returns the time until the next retry is due, or undefined when nothing is queued. */
function getRetryDelay(): number | undefined {
  const delays = useLocalReportStore
    .getState()
    .reports.filter(({ status }) => status === 'queued')
    .map(({ retryAt, failureCount }) =>
      Math.max(retryAt - Date.now(), getBackoffDelay(failureCount)),
    );
  return delays.length > 0 ? Math.min(...delays) : undefined;
}

function startRetryTimer(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function scheduleRetry(): void {
    clearTimeout(timer);
    const delay = getRetryDelay();
    if (isStopped || delay === undefined || useUploadStore.getState().upload) return;
    timer = setTimeout(() => void flushReportQueue().then(scheduleRetry), delay);
  }

  scheduleRetry();
  const unsubscribe = useUploadStore.subscribe(scheduleRetry);
  return () => {
    isStopped = true;
    unsubscribe();
    clearTimeout(timer);
  };
}

export const reportSync: SyncTask = { runTask: flushReportQueue, startTask: startRetryTimer };
