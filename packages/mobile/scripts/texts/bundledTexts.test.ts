import { readFileSync } from "node:fs";
import path from "node:path";

import { describe, expect, test } from "vitest";

import {
  buildCatalogue,
  listSubdirectories,
  readTextItems,
  TEXTS_DIRECTORY,
} from "./buildCatalogue";

// The number of each sutta's last paragraph in the Mahāsaṅgīti edition.
const LAST_PARAGRAPH_NUMBERS = {
  "an11.15": 2,
  "an3.65": 53,
  "an5.57": 16,
  "an8.41": 10,
  dn31: 35,
  mn10: 47,
  mn118: 43,
  mn131: 11,
  mn61: 18,
  "sn12.2": 15,
  "sn22.59": 12,
  "sn35.28": 2,
  "sn36.6": 6,
  "sn45.8": 10,
  "sn56.11": 14,
  "snp1.6": 26,
  "snp1.8": 10,
  "snp2.1": 18,
  "snp2.4": 13,
  "ud1.10": 16,
};
// That edition prints MN 10's paragraphs 18–23 as one, and 26–28 as one.
const JOINED_PARAGRAPH_NUMBERS: Record<string, number[]> = { mn10: [19, 20, 21, 22, 23, 27, 28] };

const englishTexts = readTextItems(path.join(TEXTS_DIRECTORY, "en"));

function listCollection(collectionId: string) {
  return englishTexts.filter((text) => text.collectionId === collectionId);
}

function listNumbers(lastNumber: number): number[] {
  return Array.from({ length: lastNumber }, (_, index) => index + 1);
}

describe("the Dhammapada", () => {
  const chapters = listCollection("dhammapada");
  const verses = chapters.flatMap(({ body }) => body);

  test("has 26 chapters with distinct titles", () => {
    expect(chapters.map(({ order }) => order)).toEqual(listNumbers(26));
    expect(new Set(chapters.map(({ title }) => title)).size).toBe(26);
  });

  test("has verses 1 to 423 in order", () => {
    expect(verses.map(({ number }) => number)).toEqual(listNumbers(423));
  });

  test("has no two verses with the same words", () => {
    expect(new Set(verses.map(({ lines }) => lines.join(" "))).size).toBe(423);
  });

  test("is set as verse throughout", () => {
    expect(verses.filter(({ kind, lines }) => kind !== "verse" || lines.length < 2)).toEqual([]);
  });
});

test.each(Object.entries(LAST_PARAGRAPH_NUMBERS))("%s has every paragraph", (id, lastNumber) => {
  const sutta = listCollection("suttas").find((text) => text.id === id);
  const expected = listNumbers(lastNumber).filter(
    (number) => !JOINED_PARAGRAPH_NUMBERS[id]?.includes(number),
  );
  expect(sutta?.body.map(({ number }) => number)).toEqual(expected);
});

test("each of the 20 suttas has an introduction", () => {
  expect(listCollection("suttas").filter(({ introduction }) => introduction)).toHaveLength(20);
});

test("every chanted passage has its traditional words", () => {
  const chants = [...listCollection("chanting"), ...listCollection("mahayana")];
  expect(chants.filter(({ body }) => body.some(({ original }) => !original))).toEqual([]);
});

test.each(listSubdirectories(TEXTS_DIRECTORY))(
  "%s/catalogue.json equals the output of `npm run texts`",
  (language) => {
    const directory = path.join(TEXTS_DIRECTORY, language);
    const catalogue = JSON.parse(readFileSync(path.join(directory, "catalogue.json"), "utf8"));
    expect(catalogue).toEqual(buildCatalogue(directory));
  },
);
