import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { buildSync } from "esbuild";

/**
 * Bundles `entryUrl`, runs it with `node --jitless` (an interpreter, like Hermes) and parses its
 * standard output as JSON.
 */
export function runJitless<Result>(entryUrl: URL, args: string[] = []): Result {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), "pinegate-bench-"));
  const outfile = path.join(outputDirectory, "entry.mjs");
  try {
    buildSync({
      entryPoints: [fileURLToPath(entryUrl)],
      outfile,
      bundle: true,
      platform: "node",
      format: "esm",
      logLevel: "error",
    });
    const output = execFileSync(process.execPath, ["--jitless", "--expose-gc", outfile, ...args], {
      encoding: "utf8",
    });
    return JSON.parse(output) as Result;
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
