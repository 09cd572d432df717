import type { PickedFile } from "@/services/files/files";

import type { ParsedFile } from "./parsedFile";
import { hasRecords, type Preferences, type Records } from "./records";
import type { SessionSummary } from "./summarizeSessions";

/** `preferences` is null if restoring them would change nothing. */
export type ImportPreview = Omit<ParsedFile, "records"> & {
  file: PickedFile;
  newRecords: Records;
  /** Covers the sessions of `newRecords`. */
  summary: SessionSummary;
  existingSessionCount: number;
  shouldRestorePreferences: boolean;
};

export function getPreferencesToRestore(preview: ImportPreview): Preferences | null {
  return preview.shouldRestorePreferences ? preview.preferences : null;
}

export function hasChanges(preview: ImportPreview): boolean {
  return hasRecords(preview.newRecords) || getPreferencesToRestore(preview) !== null;
}

export function getTitleKey(preview: ImportPreview) {
  return hasChanges(preview) ? "backup.preview.title" : "backup.preview.nothingNew";
}
