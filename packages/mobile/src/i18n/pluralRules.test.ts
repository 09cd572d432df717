import { execFileSync } from "node:child_process";

import { expect, test } from "vitest";

// The polyfill installs once for each process, so the Intl of Hermes is simulated in a child.
const SCRIPT = `
  delete Intl.PluralRules;
  delete Intl.Locale;
  const { i18n } = require("./i18n.ts");
  const languages = ["ru", "ar", "zh-Hant"];
  console.log(languages.map((code) => i18n.services.pluralResolver.getSuffix(code, 2)).join());
`;

test("plural categories resolve without Intl.PluralRules and Intl.Locale", () => {
  const output = execFileSync(process.execPath, ["--import", "tsx", "--eval", SCRIPT], {
    cwd: import.meta.dirname,
    encoding: "utf8",
  });
  expect(output.trim()).toBe("_few,_two,_other");
});
