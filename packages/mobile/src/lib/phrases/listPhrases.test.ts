import { TRADITION_IDS } from "@pinegate/calendar";
import { expect, it } from "vitest";

import { BUNDLED_PHRASES } from "./bundledPhrases";
import { listPhrases } from "./listPhrases";

const UNICODE_SCRIPTS: Record<string, string> = {
  Hans: "Han",
  Hant: "Han",
  Jpan: "Han",
  Kore: "Hangul",
};

it.each(TRADITION_IDS)("offers %s at least five phrases of its own", (traditionId) => {
  const phrases = listPhrases(traditionId, []).filter(({ category }) => category === "tradition");
  expect(phrases.length).toBeGreaterThanOrEqual(5);
});

it("writes each form wholly in the script of its language", () => {
  for (const { language, text } of Object.values(BUNDLED_PHRASES).flat()) {
    const script = new Intl.Locale(language).maximize().script!;
    expect(text).toMatch(new RegExp(`^[\\p{Script=${UNICODE_SCRIPTS[script] ?? script}} ]+$`, "u"));
  }
});

it.each([
  ["korea", "나무아미타불"],
  ["china", "南无阿弥陀佛"],
  ["japan", "南無阿弥陀仏"],
  ["thailand", "南無阿彌陀佛"],
] as const)("resolves one id to its form for %s", (traditionId, expectedText) => {
  expect(listPhrases(traditionId, []).find(({ id }) => id === "amitabha")?.text).toBe(expectedText);
});

it("tags a custom phrase with the language of its script", () => {
  const [phrase] = listPhrases("korea", [{ id: "a", text: "ཨོཾ་ཨཱཿཧཱུྃ", isDeleted: false }]);
  expect(phrase).toMatchObject({ category: "custom", language: "bo" });
});
