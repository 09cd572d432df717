import { toAsciiDigits } from "@/lib/parseInteger";

import DATE_FORMATS from "./dateFormats.json";
import type { LanguageCode } from "./languages";

export function hasWesternDigits(languageTag: string): boolean {
  return DATE_FORMATS[languageTag as LanguageCode]?.digits.startsWith("0") ?? true;
}

/** Engines disagree on a language's digits, so Intl supplies only the separators. */
export function createNumberFormatters(language: LanguageCode) {
  const { digits } = DATE_FORMATS[language];
  const numberFormat = new Intl.NumberFormat(language);
  const percentFormat = new Intl.NumberFormat(language, { style: "percent" });

  function localizeDigits(text: string): string {
    return toAsciiDigits(text).replace(/\d/g, (digit) => digits.charAt(Number(digit)));
  }

  return {
    /** Writes no group separators. */
    formatDigits: (value: number, minLength = 1) =>
      localizeDigits(String(value).padStart(minLength, "0")),
    formatNumber: (value: number) => localizeDigits(numberFormat.format(value)),
    formatPercent: (fraction: number) => localizeDigits(percentFormat.format(fraction)),
  };
}
