import { expect, test } from "vitest";

import { createFakeTextFiles } from "../../../test/fakes/fakeTextFiles";
import { loadCatalogue, loadText } from "./textLibrary";

const germanEntry = { id: "dhp-01", collectionId: "dhammapada", order: 1, language: "de" };
const germanFiles = {
  "de/catalogue.json": [germanEntry],
  "de/dhammapada/dhp-01.json": { title: "Paare" },
};

test("listing the texts loads only the catalogue", async () => {
  const files = createFakeTextFiles();
  await loadCatalogue(files, "en");
  expect(files.loadedPaths).toEqual(["en/catalogue.json"]);
});

test("a partial translation falls back to English text by text", async () => {
  const catalogue = await loadCatalogue(createFakeTextFiles(germanFiles), "de");
  expect(catalogue.slice(0, 2)).toMatchObject([germanEntry, { id: "dhp-02", language: "en" }]);
});

test("a translated entry loads from its language's directory", async () => {
  const files = createFakeTextFiles(germanFiles);
  const [entry] = await loadCatalogue(files, "de");
  expect(await loadText(files, entry!)).toEqual({ title: "Paare" });
});
