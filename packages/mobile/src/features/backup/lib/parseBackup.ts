import * as v from "valibot";

import type { ProgressListener } from "@/lib/progress";

import { BackupError } from "./backupError";
import { backupHeaderSchema, backupSchema, RECORD_SCHEMAS } from "./backupSchema";
import { forEachBatch } from "./forEachBatch";
import type { ParsedFile, SkippedEntry } from "./parsedFile";
import { buildRecords, type RecordByKind, type RecordKind } from "./records";
import { BACKUP_FORMAT, BACKUP_VERSION } from "./serializeBackup";

function hasBackupSignature(text: string): boolean {
  return text.includes(`"${BACKUP_FORMAT}"`) || `{"format":"${BACKUP_FORMAT}"`.startsWith(text);
}

function parseEnvelope(text: string) {
  const json = v.safeParse(v.pipe(v.string(), v.parseJson()), text).output;
  if (!v.is(backupHeaderSchema, json)) {
    throw new BackupError(hasBackupSignature(text) ? "truncated" : "unrelated");
  }
  if (json.version > BACKUP_VERSION) throw new BackupError("newerVersion");
  const result = v.safeParse(backupSchema, json);
  if (!result.success) throw new BackupError("truncated");
  return result.output;
}

export async function parseBackup(
  text: string,
  onProgress?: ProgressListener,
): Promise<ParsedFile> {
  const backup = parseEnvelope(text);
  const skippedEntries: SkippedEntry[] = [];

  async function parseRecords<Kind extends RecordKind>(kind: Kind) {
    const recordsById = new Map<string, RecordByKind[Kind]>();
    let position = 0;

    function addRecord(input: unknown): void {
      position += 1;
      const schema: v.GenericSchema<unknown, RecordByKind[Kind]> = RECORD_SCHEMAS[kind];
      const result = v.safeParse(schema, input);
      if (!result.success) {
        const value = JSON.stringify(input);
        skippedEntries.push({ position, reason: { kind: "invalidValue", column: kind, value } });
      } else if (recordsById.has(result.output.id)) {
        skippedEntries.push({ position, reason: { kind: "duplicate" } });
      } else {
        recordsById.set(result.output.id, result.output);
      }
    }

    const listener = kind === "sessions" ? onProgress : undefined;
    await forEachBatch(backup[kind], (batch) => batch.forEach(addRecord), listener);
    return [...recordsById.values()];
  }

  return {
    format: "backup",
    records: await buildRecords(parseRecords),
    preferences: { settings: backup.settings, reminderSettings: backup.reminderSettings },
    skippedEntries,
    choices: {},
    warning: backup.isComplete ? null : "incomplete",
  };
}
