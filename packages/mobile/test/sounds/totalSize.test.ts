import { readdirSync, statSync } from "node:fs";
import { join } from "node:path";

import { expect, it } from "vitest";

import { SOUNDS_DIRECTORY } from "./soundFiles";

it("keeps all audio together under 25 MB", () => {
  const paths = readdirSync(SOUNDS_DIRECTORY, { recursive: true, encoding: "utf8" });
  const totalBytes = paths.reduce(
    (sum, path) => sum + statSync(join(SOUNDS_DIRECTORY, path)).size,
    0,
  );
  expect(totalBytes).toBeLessThan(25_000_000);
});
