import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

export function withTemporaryDirectory<Result>(callback: (directory: string) => Result): Result {
  const directory = mkdtempSync(join(tmpdir(), "pinegate-sounds-"));
  try {
    return callback(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
