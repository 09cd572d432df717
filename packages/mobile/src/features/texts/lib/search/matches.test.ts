import * as fc from "fast-check";
import { expect, test } from "vitest";

import { foldText, parseTerms } from "./foldText";
import { buildSnippet, splitByMatches } from "./matches";

function markMatches(text: string, query: string): string {
  const segments = splitByMatches(text, parseTerms(query));
  return segments.map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text)).join("");
}

test.each([
  ["On Mettā and mettā", "metta", "On [Mettā] and [mettā]"],
  ["Karaṇīyamettasutta", "metta", "Karaṇīya[metta]sutta"],
  ["the heart of the art", "art", "the heart of the [art]"],
  ["the end of the path", "the path", "the end of [the path]"],
  ["mindful of the body", "body mind mindful", "[mind][ful] of the [body]"],
])("%j with the query %j is marked as %j", (text, query, expected) => {
  expect(markMatches(text, query)).toBe(expected);
});

test("folding keeps the length of every character", () => {
  const characters = Array.from({ length: 0x10000 }, (_, code) => String.fromCharCode(code));
  expect(characters.filter((character) => foldText(character).length !== 1)).toEqual([]);
});

test("the segments always join to the original text", () => {
  const property = fc.property(fc.string(), fc.string({ maxLength: 3 }), (text, query) => {
    const segments = splitByMatches(text, parseTerms(query));
    expect(segments.map((segment) => segment.text).join("")).toBe(text);
  });
  fc.assert(property, { seed: 1 });
});

test("a snippet of a long passage has whole words around the match", () => {
  const text = `${"before ".repeat(100)}needle ${"after ".repeat(100)}`;
  expect(buildSnippet(text, ["needle"])).toMatch(/^… (before ){5,7}needle (after ){15,20}…$/);
});
