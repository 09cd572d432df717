// Validates every text under assets/texts and writes each language's catalogue.json.
import { writeFileSync } from "node:fs";
import path from "node:path";

import { LANGUAGE_NAMES } from "../../src/i18n/languages";
import { buildCatalogue, listSubdirectories, TEXTS_DIRECTORY } from "./buildCatalogue";

for (const language of listSubdirectories(TEXTS_DIRECTORY)) {
  if (!(language in LANGUAGE_NAMES)) {
    throw new Error(`Directory "${language}" is not a language code in src/i18n/languages.ts`);
  }
  const languageDirectory = path.join(TEXTS_DIRECTORY, language);
  const catalogue = buildCatalogue(languageDirectory);
  writeFileSync(path.join(languageDirectory, "catalogue.json"), JSON.stringify(catalogue, null, 2));
  console.log(`${language}: ${catalogue.length} texts`);
}
