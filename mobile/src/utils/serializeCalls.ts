/**
 * Runs `task` one call at a time. Calls made while it is running share one further run, so each
 * caller's promise belongs to a run that started after the call.
 */
export function serializeCalls(task: () => Promise<void>): () => Promise<void> {
  let latestRun = Promise.resolve();
  let isRunQueued = false;

  function startRun(): Promise<void> {
    isRunQueued = false;
    return task();
  }

  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      latestRun = latestRun.then(startRun, startRun);
    }
    return latestRun;
  };
}
