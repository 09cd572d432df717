import { execFileSync } from "node:child_process";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { buildSync } from "esbuild";

import { withTemporaryDirectory } from "./withTemporaryDirectory";

/**
 * Bundles `entryUrl`, runs it with `node --jitless` (an interpreter, like Hermes) and parses its
 * standard output as JSON.
 */
export function runJitless<Result>(entryUrl: URL, args: string[] = []): Result {
  return withTemporaryDirectory((outputDirectory) => {
    const outfile = path.join(outputDirectory, "entry.mjs");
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
  });
}
