import { createStore } from "zustand/vanilla";

import type { WriteFailureKind } from "@/services/storage/classifyWriteError";

export type StorageFailure = {
  key: string;
  kind: "unreadable" | "corrupt" | WriteFailureKind;
  retry: () => Promise<unknown>;
};

export type StorageHealth = ReturnType<typeof createStorageHealth>;

/** Tracks the storage operations that have failed, so that the UI can report and retry them. */
export function createStorageHealth() {
  const store = createStore<{ failures: StorageFailure[] }>(() => ({ failures: [] }));

  function getOtherFailures(key: string): StorageFailure[] {
    return store.getState().failures.filter((failure) => failure.key !== key);
  }

  function reportFailure(failure: StorageFailure): void {
    store.setState({ failures: [...getOtherFailures(failure.key), failure] });
  }

  function clearFailure(key: string): void {
    const failures = getOtherFailures(key);
    if (failures.length < store.getState().failures.length) store.setState({ failures });
  }

  async function retryFailures(): Promise<void> {
    for (const failure of store.getState().failures) await failure.retry();
  }

  return { store, reportFailure, clearFailure, retryFailures };
}
