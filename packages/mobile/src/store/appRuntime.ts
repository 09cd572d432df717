import type { Services } from "@/services/services";

import { createPracticeLog } from "./practice-log/practiceLog";
import { createPracticeRecorder } from "./practice-log/practiceRecorder";
import { SETTINGS_DOCUMENT } from "./settings";
import { createStorageHealth } from "./storageHealth";
import {
  createStoredDocument,
  type DocumentDefinition,
  type StoredDocument,
} from "./storedDocument";

/** The services and shared state of one running app. */
export type AppRuntime = ReturnType<typeof createAppRuntime>;

export function createAppRuntime(services: Services) {
  const storageHealth = createStorageHealth();
  const practiceLog = createPracticeLog(services.storage, storageHealth);
  const recorder = createPracticeRecorder(services.storage, practiceLog, storageHealth);
  const documentsByKey = new Map<string, Pick<StoredDocument<unknown>, "synchronize">>();

  /** Returns the one instance of a document. The first call starts loading it. */
  function getDocument<Value>(definition: DocumentDefinition<Value>): StoredDocument<Value> {
    if (!documentsByKey.has(definition.keyPrefix)) {
      const document = createStoredDocument(definition, services.storage, storageHealth);
      documentsByKey.set(definition.keyPrefix, document);
      void document.load();
    }
    return documentsByKey.get(definition.keyPrefix) as StoredDocument<Value>;
  }

  /** Reads every loaded record again, to include writes from another browser tab. */
  async function reloadRecords(): Promise<void> {
    const documentLoads = Array.from(documentsByKey.values(), ({ synchronize }) => synchronize());
    await Promise.all([...documentLoads, practiceLog.reloadTotals()]);
  }

  const settings = getDocument(SETTINGS_DOCUMENT);
  return { services, storageHealth, practiceLog, recorder, settings, getDocument, reloadRecords };
}

/** Returns a getter that builds one instance for each runtime, on first use. */
export function defineRuntimeSingleton<Instance>(
  createInstance: (runtime: AppRuntime) => Instance,
) {
  const instances = new WeakMap<AppRuntime, Instance>();
  return (runtime: AppRuntime): Instance => {
    const instance = instances.get(runtime) ?? createInstance(runtime);
    instances.set(runtime, instance);
    return instance;
  };
}
