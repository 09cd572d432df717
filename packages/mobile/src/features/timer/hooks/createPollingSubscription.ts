/** Returns a `subscribe` function for `useSyncExternalStore` that polls every `intervalMs`. */
export function createPollingSubscription(intervalMs: number) {
  return (onPoll: () => void) => {
    const interval = setInterval(onPoll, intervalMs);
    return () => clearInterval(interval);
  };
}
