import "./pluralRules";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import type { LanguageCode } from "./languages";
import { ENGLISH_MESSAGES } from "./locales/en";

/** For text outside React, such as notifications. Components use `useTranslation`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  fallbackLng: "en",
  resources: { en: { translation: ENGLISH_MESSAGES } },
  initAsync: false,
  // React renders strings as text, so HTML escaping would corrupt them.
  interpolation: { escapeValue: false },
});

export async function activateLanguage(language: LanguageCode): Promise<void> {
  await i18n.changeLanguage(language);
}
