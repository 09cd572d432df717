import { scaleProgress, type ProgressListener } from "@/lib/progress";
import type { AppRuntime } from "@/store/appRuntime";
import { REMINDER_SETTINGS_DOCUMENT } from "@/store/reminderSettings";
import { SETTINGS_DOCUMENT } from "@/store/settings";

import {
  LIST_KINDS,
  type ListKind,
  type Preferences,
  type RecordByKind,
  type Records,
} from "../lib/records";
import { readSnapshotForMerge } from "./readSnapshot";
import { LIST_DOCUMENTS, updateDocument } from "./recordDocuments";

export type ImportTransaction = ReturnType<typeof createImportTransaction>;

function excludeById<Item extends { id: string }>(items: Item[], excluded: Item[]): Item[] {
  const excludedIds = new Set(excluded.map(({ id }) => id));
  return items.filter(({ id }) => !excludedIds.has(id));
}

/** Reverts only the fields that still have their `applied` value, so later changes survive. */
function revertFields<Value extends object>(
  current: Value,
  applied: Partial<Value>,
  previous: Value,
): Value {
  const reverted = { ...current };
  for (const field of Object.keys(applied) as (keyof Value)[]) {
    const isUnchanged = JSON.stringify(current[field]) === JSON.stringify(applied[field]);
    if (isUnchanged) reverted[field] = previous[field];
  }
  return reverted;
}

/** Adds `records`, none of which is stored yet, and can remove exactly those again. */
export function createImportTransaction(
  runtime: AppRuntime,
  records: Records,
  preferences: Preferences | null,
) {
  const previousSettings = runtime.settings.getValue();
  const previousReminderSettings = runtime.getDocument(REMINDER_SETTINGS_DOCUMENT).getValue();

  async function addItems<Kind extends ListKind>(kind: Kind, items: RecordByKind[Kind][]) {
    if (items.length === 0) return;
    await updateDocument<RecordByKind[Kind][]>(runtime, LIST_DOCUMENTS[kind], (stored) => [
      ...stored,
      ...excludeById(items, stored),
    ]);
  }

  async function removeItems<Kind extends ListKind>(kind: Kind, items: RecordByKind[Kind][]) {
    if (items.length === 0) return;
    await updateDocument<RecordByKind[Kind][]>(runtime, LIST_DOCUMENTS[kind], (stored) =>
      excludeById(stored, items),
    );
  }

  async function applyPreferences({ settings, reminderSettings }: Preferences): Promise<void> {
    await updateDocument(runtime, REMINDER_SETTINGS_DOCUMENT, () => reminderSettings);
    await updateDocument(runtime, SETTINGS_DOCUMENT, () => ({ ...settings, hasOnboarded: true }));
  }

  async function revertPreferences({ settings, reminderSettings }: Preferences): Promise<void> {
    await Promise.all([
      updateDocument(runtime, REMINDER_SETTINGS_DOCUMENT, (current) =>
        revertFields(current, reminderSettings, previousReminderSettings),
      ),
      updateDocument(runtime, SETTINGS_DOCUMENT, (current) =>
        revertFields(current, settings, previousSettings),
      ),
    ]);
  }

  /** Attempts every step even if another fails, so that no failed write stays pending. */
  async function rollBack(): Promise<void> {
    await Promise.allSettled([
      runtime.practiceLog.deleteSessions(records.sessions),
      ...LIST_KINDS.map((kind) => removeItems(kind, records[kind])),
      preferences && revertPreferences(preferences),
    ]);
  }

  // Preferences are last here and in `undo`, because a change of text direction reloads the app.
  async function commit(onProgress?: ProgressListener): Promise<void> {
    try {
      for (const kind of LIST_KINDS) await addItems(kind, records[kind]);
      await runtime.practiceLog.saveSessions(records.sessions, onProgress);
      if (preferences) await applyPreferences(preferences);
    } catch (error) {
      await rollBack();
      throw error;
    }
  }

  /** Keeps an imported phrase that a remaining session or accumulation refers to. */
  async function undo(onProgress?: ProgressListener): Promise<void> {
    const stored = await readSnapshotForMerge(runtime, scaleProgress(onProgress, 0, 0.4));
    const remainingRecords = [
      ...excludeById(stored.records.sessions, records.sessions),
      ...excludeById(stored.records.accumulations, records.accumulations),
    ];
    const usedPhraseIds = new Set(remainingRecords.map(({ phraseId }) => phraseId));
    const customPhrases = records.customPhrases.filter(({ id }) => !usedPhraseIds.has(id));
    const removedLists = { ...records, customPhrases };

    // The stored copies are deleted, because an edit can have moved a session to another month.
    const importedIds = new Set(records.sessions.map(({ id }) => id));
    const sessions = stored.records.sessions.filter(({ id }) => importedIds.has(id));
    await runtime.practiceLog.deleteSessions(sessions, scaleProgress(onProgress, 0.4, 1));
    for (const kind of LIST_KINDS) await removeItems(kind, removedLists[kind]);
    if (preferences) await revertPreferences(preferences);
  }

  return { records, commit, undo };
}
