import { createContext, use } from "react";

import type { LanguageCode } from "./languages";

export const LanguageContext = createContext<LanguageCode>("en");

/** The language whose catalogue is loaded and shown. */
export function useLanguage(): LanguageCode {
  return use(LanguageContext);
}
