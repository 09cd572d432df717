export type BackupErrorKind =
  | "tooLarge"
  | "truncated"
  | "unrelated"
  | "newerVersion"
  | "fileUnreadable"
  | "storageUnreadable"
  | "incompleteExport"
  | "meditating"
  | "full"
  | "unwritable";

export class BackupError extends Error {
  readonly kind: BackupErrorKind;
  /** The line of the file at fault, from 1. */
  readonly lineNumber: number | null;

  constructor(kind: BackupErrorKind, lineNumber: number | null = null) {
    super(`Backup operation failed with kind "${kind}"`);
    this.kind = kind;
    this.lineNumber = lineNumber;
  }
}
