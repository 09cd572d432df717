import { readdirSync, readFileSync } from "node:fs";
import { gzipSync } from "node:zlib";

import { expect, test } from "vitest";

const OUTPUT_DIRECTORY = new URL("../../dist/", import.meta.url);
const SCRIPT_DIRECTORY = new URL("_expo/static/js/web/", OUTPUT_DIRECTORY);

test("the page's scripts and the temple's are at most 1 MB gzipped", () => {
  const html = readFileSync(new URL("index.html", OUTPUT_DIRECTORY), "utf8");
  const fileNames = readdirSync(SCRIPT_DIRECTORY);
  const byteCount = [
    ...fileNames.filter((name) => html.includes(name)),
    fileNames.find((name) => name.startsWith("createTempleScene")),
  ].reduce((sum, name) => sum + gzipSync(readFileSync(new URL(name, SCRIPT_DIRECTORY))).length, 0);
  expect(byteCount).toBeLessThanOrEqual(1_000_000);
});
