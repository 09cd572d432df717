import { expect, test } from "vitest";

import { matchLanguage } from "./matchLanguage";

test.each([
  ["zh-HK", "zh-Hant"],
  ["zh-TW", "zh-Hant"],
  ["zh-Hant-US", "zh-Hant"],
  ["yue-HK", "zh-Hant"],
  ["zh-Hans-HK", "zh-Hans"],
  ["zh-SG", "zh-Hans"],
  ["zh", "zh-Hans"],
  ["pt-BR", "pt"],
  ["tl-PH", "fil"],
  ["iw_IL", "he"],
  ["in-ID", "id"],
  ["th-TH-u-ca-buddhist", "th"],
  ["is-IS", "en"],
])("maps %s to %s", (languageTag, expected) => {
  expect(matchLanguage([languageTag])).toBe(expected);
});

test("skips unsupported preferences", () => {
  expect(matchLanguage(["ca-ES", "es-ES", "en-GB"])).toBe("es");
});
