import { ACCUMULATIONS_DOCUMENT } from "@/store/accumulations";
import type { AppRuntime } from "@/store/appRuntime";
import { BOOKMARKS_DOCUMENT } from "@/store/bookmarks";
import { CUSTOM_PHRASES_DOCUMENT } from "@/store/customPhrases";
import type { DocumentDefinition } from "@/store/storedDocument";
import { TIMER_PRESETS_DOCUMENT } from "@/store/timerPresets";

import { BackupError } from "../lib/backupError";
import type { ListKind, RecordByKind } from "../lib/records";

export const LIST_DOCUMENTS: { [Kind in ListKind]: DocumentDefinition<RecordByKind[Kind][]> } = {
  accumulations: ACCUMULATIONS_DOCUMENT,
  customPhrases: CUSTOM_PHRASES_DOCUMENT,
  timerPresets: TIMER_PRESETS_DOCUMENT,
  bookmarks: BOOKMARKS_DOCUMENT,
};

/** Like `StoredDocument.update`, but rejects if the update is not stored. */
export async function updateDocument<Value>(
  runtime: AppRuntime,
  definition: DocumentDefinition<Value>,
  updater: (current: Value) => Value,
): Promise<void> {
  if (await runtime.getDocument(definition).update(updater)) return;
  const isFull = runtime.storageHealth.store
    .getState()
    .failures.some(({ kind }) => kind === "full");
  throw new BackupError(isFull ? "full" : "unwritable");
}
