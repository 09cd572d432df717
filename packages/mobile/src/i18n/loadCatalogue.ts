import { i18n } from "./i18n";
import type { LanguageCode } from "./languages";

// In "lazy" mode a catalogue is evaluated on first use, and is a separate download in a browser.
const catalogues = require.context("./locales", true, /messages\.json$/, "lazy");

export async function loadCatalogue(language: LanguageCode): Promise<void> {
  const catalogue = await catalogues<Promise<{ default: object }>>(`./${language}/messages.json`);
  i18n.addResourceBundle(language, "translation", catalogue.default);
}
