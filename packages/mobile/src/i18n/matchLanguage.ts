import { LANGUAGE_CODES, type LanguageCode } from "./languages";

// Android still reports the withdrawn ISO 639 codes for Hebrew and Indonesian.
const LANGUAGE_ALIASES: Record<string, LanguageCode> = { tl: "fil", iw: "he", in: "id" };
const TRADITIONAL_CHINESE_SUBTAGS = ["hant", "tw", "hk", "mo"];

function matchLanguageTag(languageTag: string): LanguageCode | undefined {
  const [language = "", ...subtags] = languageTag.toLowerCase().split(/[-_]/);
  if (language === "zh" || language === "yue") {
    const isTraditional = subtags.some((subtag) => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag));
    return isTraditional && !subtags.includes("hans") ? "zh-Hant" : "zh-Hans";
  }
  return LANGUAGE_ALIASES[language] ?? LANGUAGE_CODES.find((code) => code === language);
}

/** Returns the first supported language among the device's preferences. */
export function matchLanguage(deviceLanguageTags: string[]): LanguageCode {
  return deviceLanguageTags.map(matchLanguageTag).find((code) => code !== undefined) ?? "en";
}
