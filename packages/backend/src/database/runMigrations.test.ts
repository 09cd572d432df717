import { readdirSync } from "node:fs";
import path from "node:path";

import { expect, onTestFinished, test } from "vitest";

import { createScratchDatabase } from "../../test/createScratchDatabase";
import { runMigrations } from "./runMigrations";

test("concurrent instances apply each migration exactly once", async () => {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  const fileNames = readdirSync(new URL("../../migrations", import.meta.url));

  const appliedNames = await Promise.all(
    Array.from({ length: 5 }, () => runMigrations(database.url)),
  );

  expect(appliedNames.flat()).toEqual(fileNames.map((name) => path.basename(name, ".sql")));
});
