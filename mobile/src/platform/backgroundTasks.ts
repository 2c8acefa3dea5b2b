export type BackgroundTasksAdapter = {
  /** Asks the system for periodic background runs, which are at least 15 minutes apart. */
  registerPeriodicRun: () => Promise<void>;
};
