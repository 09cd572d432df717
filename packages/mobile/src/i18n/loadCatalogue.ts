import { i18n } from "./i18n";
import type { LanguageCode } from "./languages";
import ENGLISH_MESSAGES from "./locales/en/messages.json";

// In "lazy" mode a catalogue is evaluated on first use, and is a separate download in a browser.
const catalogues = require.context("./locales", true, /^\.\/(?!en\/).*messages\.json$/, "lazy");

// English is in the main bundle, so that the app starts even when that download fails.
i18n.addResourceBundle("en", "translation", ENGLISH_MESSAGES);

export async function loadCatalogue(language: LanguageCode): Promise<void> {
  if (i18n.hasResourceBundle(language, "translation")) return;
  const catalogue = await catalogues<Promise<{ default: object }>>(`./${language}/messages.json`);
  i18n.addResourceBundle(language, "translation", catalogue.default);
}
