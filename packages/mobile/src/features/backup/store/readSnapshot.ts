import type { ProgressListener } from "@/lib/progress";
import type { AppRuntime } from "@/store/appRuntime";
import { REMINDER_SETTINGS_DOCUMENT } from "@/store/reminderSettings";
import { SETTINGS_DOCUMENT } from "@/store/settings";
import type { DocumentDefinition } from "@/store/storedDocument";

import { BackupError } from "../lib/backupError";
import type { Snapshot } from "../lib/records";
import { LIST_DOCUMENTS } from "./recordDocuments";

/** Reads everything that can be read. `hasReadError` reports an I/O error, which a retry may clear. */
export async function readSnapshot(
  runtime: AppRuntime,
  onProgress?: ProgressListener,
): Promise<Snapshot & { hasReadError: boolean }> {
  const log = await runtime.practiceLog.readAllSessions(onProgress);
  let hasReadError = log.hasUnreadableShard;

  async function readDocument<Value>(definition: DocumentDefinition<Value>): Promise<Value> {
    const document = runtime.getDocument(definition);
    await document.synchronize();
    hasReadError ||= !document.store.getState().isLoaded;
    return document.getValue();
  }

  const records = {
    sessions: log.sessions,
    accumulations: await readDocument(LIST_DOCUMENTS.accumulations),
    customPhrases: await readDocument(LIST_DOCUMENTS.customPhrases),
    timerPresets: await readDocument(LIST_DOCUMENTS.timerPresets),
    bookmarks: await readDocument(LIST_DOCUMENTS.bookmarks),
  };
  const { hasOnboarded, ...settings } = await readDocument(SETTINGS_DOCUMENT);
  const preferences = {
    settings,
    reminderSettings: await readDocument(REMINDER_SETTINGS_DOCUMENT),
  };
  const isComplete = !hasReadError && log.skippedShardCount === 0;
  return { records, preferences, isComplete, hasReadError };
}

/**
 * Rejects after an I/O error, because records that were not read would be taken for missing.
 * Corrupt records are allowed: restoring a backup is how they are recovered.
 */
export async function readSnapshotForMerge(
  runtime: AppRuntime,
  onProgress?: ProgressListener,
): Promise<Snapshot> {
  const snapshot = await readSnapshot(runtime, onProgress);
  if (snapshot.hasReadError) throw new BackupError("storageUnreadable");
  return snapshot;
}
