import { getLocalDate } from "@pinegate/calendar/civilDate";

// Loaded on demand, which keeps the parsers out of the browser's first download.
import { listPhrases } from "@/lib/phrases/listPhrases";
import { scaleProgress, type ProgressListener } from "@/lib/progress";
import type { PickedFile, TextFile } from "@/services/files/files";
import type { AppRuntime } from "@/store/appRuntime";

import { BackupError } from "../lib/backupError";
import { serializeCsv } from "../lib/csv/serializeCsv";
import { findNewRecords } from "../lib/findNewRecords";
import type { ImportPreview } from "../lib/importPreview";
import { MAX_FILE_BYTES, type ParseChoices } from "../lib/parsedFile";
import { parseFile } from "../lib/parseFile";
import { buildRecords, type Snapshot } from "../lib/records";
import { measureBackupBytes, serializeBackup } from "../lib/serializeBackup";
import { summarizeSessions } from "../lib/summarizeSessions";
import { readSnapshot, readSnapshotForMerge } from "./readSnapshot";

export type ExportFormat = "backup" | "csv";

function listStoredPhrases({ preferences, records }: Snapshot) {
  return listPhrases(preferences.settings.traditionId, records.customPhrases);
}

export async function buildExportFile(
  runtime: AppRuntime,
  format: ExportFormat,
  onProgress?: ProgressListener,
): Promise<TextFile & { isComplete: boolean }> {
  const snapshot = await readSnapshot(runtime, scaleProgress(onProgress, 0, 0.5));
  const { records, isComplete } = snapshot;
  const onSerializeProgress = scaleProgress(onProgress, 0.5, 1);
  const today = getLocalDate(Date.now());
  if (format === "csv") {
    const text = await serializeCsv(
      records.sessions,
      listStoredPhrases(snapshot),
      onSerializeProgress,
    );
    return { name: `pinegate-log-${today}.csv`, mimeType: "text/csv", text, isComplete };
  }
  const text = await serializeBackup(snapshot, onSerializeProgress);
  return { name: `pinegate-backup-${today}.json`, mimeType: "application/json", text, isComplete };
}

async function readFileText(file: PickedFile): Promise<string> {
  if (file.sizeBytes > MAX_FILE_BYTES) throw new BackupError("tooLarge");
  try {
    return await file.readText();
  } catch {
    throw new BackupError("fileUnreadable");
  }
}

/** Computes what importing `file` would add. Writes nothing. */
export async function buildImportPreview(
  runtime: AppRuntime,
  file: PickedFile,
  choices: ParseChoices,
  onProgress?: ProgressListener,
): Promise<ImportPreview> {
  const text = await readFileText(file);
  const stored = await readSnapshotForMerge(runtime, scaleProgress(onProgress, 0, 0.1));
  const { dayEndHour } = stored.preferences.settings;
  const options = { choices, dayEndHour, phrases: listStoredPhrases(stored) };
  const { records, ...parsedFile } = await parseFile(
    text,
    options,
    scaleProgress(onProgress, 0.1, 0.9),
  );
  const newRecords = await findNewRecords(records, stored.records);

  // iOS and browsers have no fixed quota, so this keeps every log small enough to be restored.
  const mergedRecords = await buildRecords(async (kind) =>
    stored.records[kind].concat(newRecords[kind]),
  );
  const backupBytes = await measureBackupBytes(
    { ...stored, records: mergedRecords },
    scaleProgress(onProgress, 0.9, 1),
  );
  if (backupBytes > MAX_FILE_BYTES) throw new BackupError("full");

  const { hasOnboarded } = runtime.settings.getValue();
  const hasSamePreferences =
    JSON.stringify(parsedFile.preferences) === JSON.stringify(stored.preferences);
  return {
    ...parsedFile,
    file,
    newRecords,
    summary: summarizeSessions(newRecords.sessions),
    existingSessionCount: records.sessions.length - newRecords.sessions.length,
    preferences: hasOnboarded && hasSamePreferences ? null : parsedFile.preferences,
    shouldRestorePreferences: !hasOnboarded || stored.records.sessions.length === 0,
  };
}
