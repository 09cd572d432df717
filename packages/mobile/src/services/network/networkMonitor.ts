export type NetworkMonitor = {
  /** Calls `listener` with the current state and after each change. Returns the unsubscriber. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
};
