import { expect, test } from "vitest";

import { formatReference } from "@/lib/texts/formatReference";

import { createFakeTextFiles } from "../../../../../test/fakes/fakeTextFiles";
import { TEXT_SPELLINGS, TRANSLATED_TERMS } from "../../data/searchSynonyms";
import { buildSearchIndex } from "../../store/searchIndex";
import { findByReference } from "./findByReference";
import { searchTexts } from "./searchTexts";

const index = await buildSearchIndex(createFakeTextFiles(), "en");

function listLocations(query: string): string[] {
  return searchTexts(index, query).map(({ record: { entry, passage } }) =>
    passage ? `${entry.id}:${passage.number}` : entry.id,
  );
}

test("metta finds the sutta, the chant and the Pali lines", () => {
  expect(listLocations("metta")).toEqual(
    expect.arrayContaining(["snp1.8", "metta-chant", "metta-chant:8"]),
  );
});

test.each([
  "mettā",
  "METTA",
  "METTĀ",
  "metta\u0304",
  "  metta ",
  "ｍｅｔｔａ",
  "“metta”",
  "Metta.",
])("%j finds the same as metta", (query) => {
  expect(listLocations(query)).toEqual(listLocations("metta"));
});

test.each([
  ["dhp 183", "dhp-14:183"],
  ["183", "dhp-14:183"],
  ["verse 183", "dhp-14:183"],
  ["Dhp183", "dhp-14:183"],
  ["Dhammapada 423", "dhp-26:423"],
  ["dhp. ๑๘๓", "dhp-14:183"],
  ["Dhp 58–59", "dhp-04:58"],
  ["mn118", "mn118"],
  ["MN 10", "mn10"],
  ["mn 118:17", "mn118:17"],
  ["mn10.20", "mn10:18"],
  ["sn 56,11", "sn56.11"],
  ["Snp 1.8", "snp1.8"],
])("the reference %j is the first result", (query, expected) => {
  expect(listLocations(query)[0]).toBe(expected);
});

test.each(["dhp 0", "dhp 424", "mn 11", "mn 118:99", "sn 56"])(
  "%j is not a known reference",
  (query) => {
    expect(findByReference(index, query)).toBeUndefined();
  },
);

test("the copied reference of the last passage of each chapter and sutta leads back to it", () => {
  const mismatches = index.filter(
    (record) =>
      record.passage?.number === record.entry.lastNumber &&
      !record.entry.families &&
      findByReference(index, formatReference(record.entry, record.passage.number)) !== record,
  );
  expect(mismatches).toEqual([]);
});

test.each([
  ["metta sutta", "snp1.8"],
  ["metta sutra", "snp1.8"],
  ["heart sutra", "heart-sutra"],
  ["stilled by hatred", "dhp-01:5"],
  ["色即是空", "heart-sutra:2"],
  ["ཨོཾ་མ་ཎི", "om-mani-padme-hum:1"],
  ["นะโม ตัสสะ", "homage:1"],
])("the best match for %j is %s", (query, expected) => {
  expect(listLocations(query)[0]).toBe(expected);
});

test("a Sanskrit term also finds its Pali spelling", () => {
  expect(listLocations("Nirvana")).toEqual(
    expect.arrayContaining(["heart-sutra:6", ...listLocations("nibbana")]),
  );
});

test("a straight apostrophe matches a typographic one", () => {
  expect(listLocations("Jeta's Grove")).toContain("snp2.4:1");
});

test.each(["ตสสะ", "ཨ་མ་ཎ"])("%j, which omits vowel marks, finds nothing", (query) => {
  expect(listLocations(query)).toEqual([]);
});

test.each(["", "   ", ".*", "m.tta", "[a-z]", "((", "\\", "a{2}"])(
  "%j is not a pattern",
  (query) => {
    expect(listLocations(query)).toEqual([]);
  },
);

test.each([
  ["anapanasati", "mn118"],
  ["Sigalovada Sutta", "dn31"],
  ["anicca", "dhp-20:277"],
  ["karma", "dhp-22:307"],
])("the well-known term %j finds %s", (query, expected) => {
  expect(listLocations(query)).toContain(expected);
});

test("every synonym is a word in the texts", () => {
  const synonyms = [...TEXT_SPELLINGS.values(), ...TRANSLATED_TERMS.values()];
  expect(synonyms.filter((synonym) => listLocations(synonym).length === 0)).toEqual([]);
});
