import type { ProgressListener } from "@/lib/progress";

import { BackupError } from "./backupError";
import { parseCsv } from "./csv/parseCsv";
import { parseBackup } from "./parseBackup";
import type { ParsedFile, ParseOptions } from "./parsedFile";

/** Identifies the format from the content. Rejects with a `BackupError` if the file is unusable. */
export async function parseFile(
  text: string,
  options: ParseOptions,
  onProgress?: ProgressListener,
): Promise<ParsedFile> {
  // `trimStart` also removes a byte-order mark.
  const content = text.trimStart();
  if (content === "") throw new BackupError("truncated");
  if (content.startsWith("{")) return parseBackup(content, onProgress);
  return parseCsv(text, options, onProgress);
}
