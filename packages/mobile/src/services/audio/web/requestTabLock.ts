/**
 * Competes with the app's other tabs for the Web Lock `name`, until the returned function is called.
 * A tab steals the lock when it becomes visible, since a browser may have frozen the hidden holder.
 */
export function requestTabLock(name: string, onChange: (isHeld: boolean) => void): () => void {
  let abortController = new AbortController();

  function requestLock(shouldSteal: boolean): void {
    abortController.abort();
    abortController = new AbortController();
    const { signal } = abortController;

    async function holdUntilAborted(): Promise<void> {
      if (signal.aborted) return;
      onChange(true);
      await new Promise((resolve) => signal.addEventListener("abort", resolve));
    }

    // Stealing always succeeds, so the caller need not wait for the grant.
    onChange(shouldSteal);
    navigator.locks
      .request(name, shouldSteal ? { steal: true } : { signal }, holdUntilAborted)
      .catch((error: Error) => {
        const wasStolen = error.name === "AbortError" && !signal.aborted;
        if (wasStolen) requestLock(false);
      });
  }

  function handleVisibilityChange(): void {
    if (!document.hidden) requestLock(true);
  }

  document.addEventListener("visibilitychange", handleVisibilityChange);
  requestLock(!document.hidden);
  return () => {
    document.removeEventListener("visibilitychange", handleVisibilityChange);
    abortController.abort();
  };
}
