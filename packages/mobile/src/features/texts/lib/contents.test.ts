import { expect, test } from "vitest";

import { loadCatalogue } from "@/services/text-files/textLibrary";

import { createFakeTextFiles } from "../../../../test/fakes/fakeTextFiles";
import { findEntryToContinue, listContents, sortByFamily } from "./contents";

const catalogue = await loadCatalogue(createFakeTextFiles(), "en");

test.each([
  ["theravada", "homage"],
  ["east-asian", "sutra-opening-verse"],
  ["tibetan", "tibetan-refuge"],
] as const)("the chants for the %s family start with %s", (family, expectedId) => {
  const chants = listContents(sortByFamily(catalogue, family), "chanting");
  expect(chants).toHaveLength(14);
  expect(chants[0]?.id).toBe(expectedId);
});

test.each([
  ["dhp-03", false, "dhp-03"],
  ["dhp-03", true, "dhp-04"],
  ["dhp-26", true, undefined],
  ["unknown", false, undefined],
])("after %s with isAtEnd %s, reading continues with %s", (textItemId, isAtEnd, expectedId) => {
  const position = { textItemId, isAtEnd, passageNumber: 0, fraction: 0 };
  expect(findEntryToContinue(catalogue, [position])?.id).toBe(expectedId);
});

test("a chant does not replace the text to continue", () => {
  const positions = ["homage", "mn10"].map((textItemId) => ({ textItemId, isAtEnd: false }));
  expect(findEntryToContinue(catalogue, positions)?.id).toBe("mn10");
});
