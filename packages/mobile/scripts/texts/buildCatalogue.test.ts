import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { expect, onTestFinished, test } from "vitest";

import { buildCatalogue } from "./buildCatalogue";

const passage = { number: 1, kind: "verse", lines: ["Verehrung dem Erhabenen."] };
const text = {
  id: "homage",
  collectionId: "chanting",
  order: 1,
  title: "Verehrung",
  originalTitle: "Namakāra",
  reference: "Khp 1",
  translationNote: "Test",
  body: [passage],
};

function createLanguageDirectory(fileContent: string): string {
  const root = mkdtempSync(path.join(tmpdir(), "pinegate-texts-"));
  onTestFinished(() => rmSync(root, { recursive: true }));
  mkdirSync(path.join(root, "de/chanting"), { recursive: true });
  writeFileSync(path.join(root, "de/chanting/homage.json"), fileContent);
  return path.join(root, "de");
}

test("an entry takes its language from the directory", () => {
  const catalogue = buildCatalogue(createLanguageDirectory(JSON.stringify(text)));
  expect(catalogue).toMatchObject([{ id: "homage", language: "de", excerptCount: 1 }]);
});

test("a file with a byte order mark is accepted", () => {
  expect(buildCatalogue(createLanguageDirectory(`\uFEFF${JSON.stringify(text)}`))).toHaveLength(1);
});

test("a syntax error names the file", () => {
  expect(() => buildCatalogue(createLanguageDirectory("{"))).toThrow(/homage\.json is invalid/);
});

test.each([
  ["a misspelt field", { introdution: "x" }, /introdution/],
  ["an id that differs from the file name", { id: "other" }, /must be at chanting.other\.json/],
  ["a repeated number", { body: [passage, passage] }, /greater than the previous/],
  ["unpaired lines", { body: [{ ...passage, original: { pi: ["a", "b"] } }] }, /same length/],
])("%s is rejected", (_name, changes, expectedMessage) => {
  const directory = createLanguageDirectory(JSON.stringify({ ...text, ...changes }));
  expect(() => buildCatalogue(directory)).toThrow(expectedMessage);
});
