export type WriteFailureKind = "full" | "unwritable";

// The messages of IndexedDB, `limitRowSize`, SQLite on Android and NSFileManager on iOS.
const STORAGE_FULL_PATTERN = /QuotaExceeded|SQLITE_FULL|disk is full|No space left/i;

export function classifyWriteError(error: unknown): WriteFailureKind {
  return STORAGE_FULL_PATTERN.test(String(error)) ? "full" : "unwritable";
}
