import { expect, test } from "vitest";

import type { Passage } from "@/lib/texts/textItem";

import { getInitialAnchor } from "./getInitialAnchor";

const saved = { textItemId: "mn10", passageNumber: 12, fraction: 0.4, isAtEnd: false };
const target: Passage = { number: 3, kind: "prose", lines: [`${"word ".repeat(600)}needle`] };

test("a text opens at its saved position", () => {
  expect(getInitialAnchor({ terms: [], saved })).toEqual({ passageNumber: 12, fraction: 0.4 });
});

test("a finished text opens at its start", () => {
  const anchor = getInitialAnchor({ terms: [], saved: { ...saved, isAtEnd: true } });
  expect(anchor).toEqual({ passageNumber: 0, fraction: 0 });
});

test("a link overrides the saved position", () => {
  expect(getInitialAnchor({ target, terms: [], saved })).toEqual({ passageNumber: 3, fraction: 0 });
});

test("a long passage opens shortly before the search match", () => {
  expect(getInitialAnchor({ target, terms: ["needle"] }).fraction).toBeCloseTo(0.92, 2);
});
