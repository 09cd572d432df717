import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** Deletes the directory as soon as `callback` returns, so `callback` must be synchronous. */
export function withTemporaryDirectory<Result>(callback: (directory: string) => Result): Result {
  const directory = mkdtempSync(join(tmpdir(), "pinegate-"));
  try {
    return callback(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
