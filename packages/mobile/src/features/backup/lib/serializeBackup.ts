import type { ProgressListener } from "@/lib/progress";
import { encodeSession } from "@/store/practice-log/sessionRows";

import { forEachBatch } from "./forEachBatch";
import type { Snapshot } from "./records";

export const BACKUP_FORMAT = "pinegate-backup";
export const BACKUP_VERSION = 1;

// Sessions are the stored tuples with no whitespace, so a backup is no larger than the database.
async function writeBackup(
  { records: { sessions, ...lists }, preferences, isComplete }: Snapshot,
  writeChunk: (chunk: string) => void,
  onProgress?: ProgressListener,
): Promise<void> {
  // `format` is first, so that a truncated backup can be told from an unrelated file.
  const header = { format: BACKUP_FORMAT, version: BACKUP_VERSION, isComplete };
  const unclosedObject = JSON.stringify({ ...header, ...preferences, ...lists }).slice(0, -1);
  writeChunk(`${unclosedObject},"sessions":[`);
  let separator = "";
  await forEachBatch(
    sessions,
    (batch) => {
      writeChunk(separator + JSON.stringify(batch.map(encodeSession)).slice(1, -1));
      separator = ",";
    },
    onProgress,
  );
  writeChunk("]}");
}

export async function serializeBackup(snapshot: Snapshot, onProgress?: ProgressListener) {
  const chunks: string[] = [];
  await writeBackup(snapshot, (chunk) => chunks.push(chunk), onProgress);
  return chunks.join("");
}

export async function measureBackupBytes(snapshot: Snapshot, onProgress?: ProgressListener) {
  const encoder = new TextEncoder();
  let byteCount = 0;
  await writeBackup(snapshot, (chunk) => (byteCount += encoder.encode(chunk).length), onProgress);
  return byteCount;
}
