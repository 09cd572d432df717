import { expect, test } from "vitest";

import type { Passage } from "@/lib/texts/textItem";

import { getDefaultChineseReading, listOriginalLines } from "./originalLines";

const passage: Passage = {
  number: 1,
  kind: "verse",
  lines: ["Buddha"],
  original: {
    "zh-Hant": ["佛"],
    "zh-Latn": ["fó"],
    ko: ["불"],
    "ko-Latn": ["bul"],
    "ja-Latn": ["butsu"],
    vi: ["Phật"],
  },
};

test.each([
  ["zh", ["佛", "fó"]],
  ["ko", ["불", "bul"]],
  ["ja", ["佛", "butsu"]],
  ["vi", ["Phật"]],
  ["none", []],
] as const)("the %s reading shows %j", (chineseReading, expected) => {
  const lines = listOriginalLines(passage, 0, { paliScript: "latin", chineseReading });
  expect(lines.map(({ text }) => text)).toEqual(expected);
});

test.each([
  ["japan", "mahayana", "ja"],
  ["thailand", "mahayana", "none"],
  ["thailand", "chanting", "zh"],
] as const)("the default reading for %s in %s is %s", (traditionId, collectionId, expected) => {
  expect(getDefaultChineseReading(traditionId, collectionId)).toBe(expected);
});
