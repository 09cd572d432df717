import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { createNumberFormatters } from "./createNumberFormatters";
import type { LanguageCode } from "./languages";

/** For text outside React, such as notifications. Components use `useTranslation`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  // Every catalogue is complete, so only the one in use is loaded.
  fallbackLng: false,
  resources: {},
  // React renders strings as text, so HTML escaping would corrupt them.
  interpolation: { escapeValue: false },
});

// `{{total, number}}` has group separators and `{{year, digits}}` has none.
i18n.services.formatter?.addCached(
  "number",
  (language) => createNumberFormatters(language as LanguageCode).formatNumber,
);
i18n.services.formatter?.addCached(
  "digits",
  (language) => createNumberFormatters(language as LanguageCode).formatDigits,
);
