import { expect, test } from "vitest";

import { i18n } from "./i18n";

function translate(language, message, value) {
  i18n.addResource(language, "translation", "message", message);
  return i18n.getFixedT(language)("message", { value });
}

test.each([
  ["en", "108,000"],
  ["de", "108.000"],
  ["my", "၁၀၈,၀၀၀"],
  ["ne", "१,०८,०००"],
  ["dz", "1,08,000"],
])("a number in a message has the digits and groups of %s", (language, expected) => {
  expect(translate(language, "{{value, number}}", 108_000)).toBe(expected);
});

test("a year in a message has the language's digits and no group separator", () => {
  expect(translate("my", "{{value, digits}}", 2570)).toBe("၂၅၇၀");
});
