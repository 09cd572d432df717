import { getDirection } from "@/i18n/scripts";

export function getLanguageProps(languageTag: string) {
  return { lang: languageTag, dir: getDirection(languageTag) };
}
