export type SyncTrigger = 'launch' | 'foreground' | 'reconnect' | 'background';

/** Work that needs no screen. */
export type SyncTask = {
  /** Called on every trigger, offline too, and possibly while an earlier call is running. */
  runTask?: (trigger: SyncTrigger) => Promise<void>;
  /** Starts subscriptions and timers while the app is mounted; returns what stops them. */
  startTask?: () => () => void;
};
