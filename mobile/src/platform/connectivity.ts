export type ConnectivityAdapter = {
  /** Calls `listener` with the current state and on each change; returns what unsubscribes. */
  subscribeToConnectivity: (listener: (isConnected: boolean) => void) => () => void;
};
