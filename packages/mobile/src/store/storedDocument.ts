import * as v from "valibot";
import { createStore, type StoreApi } from "zustand/vanilla";

import { createTaskQueue } from "@/lib/createTaskQueue";
import { memoizeAsync } from "@/lib/memoizeAsync";
import { classifyWriteError } from "@/services/storage/classifyWriteError";
import type { KeyValueStorage } from "@/services/storage/keyValueStorage";
import { readValidated } from "@/services/storage/readValidated";

import type { StorageHealth } from "./storageHealth";

export type DocumentDefinition<Value> = {
  /** Includes the format version, as in `presets/v1`. */
  keyPrefix: string;
  schema: v.GenericSchema<unknown, Value>;
  defaultValue: Value;
};

type Updater<Value> = (current: Value) => Value;

export type StoredDocument<Value> = {
  store: StoreApi<{ value: Value; isLoaded: boolean }>;
  getValue: () => Value;
  /** Synchronizes on the first call, and returns the same promise afterwards. */
  load: () => Promise<boolean>;
  /** Reads storage and writes pending updates. Resolves to false if either step fails. */
  synchronize: () => Promise<boolean>;
  /**
   * Applies `updater` in memory at once, and again to the stored value, so it must be pure.
   * Resolves to false if the update is not stored yet; it then stays pending for a retry.
   */
  update: (updater: Updater<Value>) => Promise<boolean>;
  /** Removes every generation, corrupt ones included, and pending updates. Rejects on failure. */
  clear: () => Promise<void>;
};

export function createStoredDocument<Value>(
  { keyPrefix, schema, defaultValue }: DocumentDefinition<Value>,
  storage: KeyValueStorage,
  health: StorageHealth,
): StoredDocument<Value> {
  const store = createStore(() => ({ value: defaultValue, isLoaded: false }));
  const enqueue = createTaskQueue();
  const pendingUpdaters: Updater<Value>[] = [];
  const load = memoizeAsync<void, boolean>(synchronize);

  function applyPendingUpdaters(value: Value): Value {
    return pendingUpdaters.reduce((current, updater) => updater(current), value);
  }

  // A corrupt value is never overwritten: the document continues under the next generation's key.
  async function readCurrentGeneration() {
    for (let generation = 0; ; generation += 1) {
      const key = `${keyPrefix}/${generation}`;
      const result = await readValidated(storage, key, schema);
      if (result.status !== "corrupt") return { key, result };
      health.reportFailure({ key, kind: "corrupt", retry: synchronize });
    }
  }

  function publishValue(value: Value): void {
    const current = store.getState().value;
    // Keeping an equal value's identity avoids a second render after each update.
    const isUnchanged = JSON.stringify(value) === JSON.stringify(current);
    if (!isUnchanged || !store.getState().isLoaded) store.setState({ value, isLoaded: true });
  }

  async function synchronizeValue(): Promise<boolean> {
    const { key, result } = await readCurrentGeneration();
    if (result.status === "unreadable") {
      health.reportFailure({ key, kind: "unreadable", retry: synchronize });
      return false;
    }

    const value = applyPendingUpdaters(result.status === "valid" ? result.value : defaultValue);
    const appliedCount = pendingUpdaters.length;
    publishValue(value);
    try {
      if (appliedCount > 0) await storage.setItem(key, JSON.stringify(value));
    } catch (error) {
      health.reportFailure({ key, kind: classifyWriteError(error), retry: synchronize });
      return false;
    }
    pendingUpdaters.splice(0, appliedCount);
    health.clearFailure(key);
    return true;
  }

  function synchronize(): Promise<boolean> {
    return enqueue(synchronizeValue);
  }

  function update(updater: Updater<Value>): Promise<boolean> {
    const value = v.parse(schema, updater(store.getState().value));
    pendingUpdaters.push(updater);
    store.setState({ value });
    return synchronize();
  }

  function clear(): Promise<void> {
    return enqueue(async () => {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(`${keyPrefix}/`));
      for (const key of keys) {
        await storage.removeItem(key);
        health.clearFailure(key);
      }
      pendingUpdaters.length = 0;
      publishValue(defaultValue);
    });
  }

  return { store, getValue: () => store.getState().value, load, synchronize, update, clear };
}
