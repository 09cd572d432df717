import { readFileSync } from "node:fs";

import { describe, expect, test } from "vitest";

import { flattenMessages } from "../../test/support/flattenMessages";
import { LANGUAGE_CODES } from "./languages";
import { getScript } from "./scripts";

const PLACEHOLDER_PATTERN = /\{\{.*?\}\}/g;
const PROPER_NAME_PATTERN =
  /Pinegate|Insight Timer|Meditation Assistant|SuttaCentral|Mahāsaṅgīti|\.ics/g;
const CYRILLIC_LANGUAGES = ["mn", "ru", "uk"];

function readCatalogue(language) {
  const json = readFileSync(
    new URL(`./locales/${language}/messages.json`, import.meta.url),
    "utf8",
  );
  return new Map(flattenMessages(JSON.parse(json)));
}

const ENGLISH = readCatalogue("en");

function listPlaceholders(text = "") {
  return (text.match(PLACEHOLDER_PATTERN) ?? []).sort().join();
}

function isEnglish(language, key, text) {
  const prose = text.replace(PLACEHOLDER_PATTERN, "").replace(PROPER_NAME_PATTERN, "");
  if (getScript(language) !== "latin" || CYRILLIC_LANGUAGES.includes(language))
    return /[a-z]{3}/.test(prose);
  // Names such as "Magha Puja" are the same in many languages, but have no lower-case word.
  return text === ENGLISH.get(key) && /\p{L} [a-z]{2}/u.test(prose);
}

// Hermes has no Intl.PluralRules, so i18next would apply English plurals to every language.
test("no message uses i18next's plural placeholder", () => {
  expect([...ENGLISH].filter(([, text]) => /\{\{count\b/.test(text))).toEqual([]);
});

describe.each(LANGUAGE_CODES)("the %s catalogue", (language) => {
  const entries = [...readCatalogue(language)];

  test("has every key", () => {
    const keys = entries.filter(([, text]) => text.trim()).map(([key]) => key);
    expect(keys.sort()).toEqual([...ENGLISH.keys()].sort());
  });

  test("has the English placeholders", () => {
    expect(
      entries.filter(
        ([key, text]) => listPlaceholders(text) !== listPlaceholders(ENGLISH.get(key)),
      ),
    ).toEqual([]);
  });
});

test.each(LANGUAGE_CODES.slice(1))("the %s catalogue has no English left", (language) => {
  expect(
    [...readCatalogue(language)].filter(([key, text]) => isEnglish(language, key, text)),
  ).toEqual([]);
});
