import { getDirection } from "@/i18n/scripts";

export function getLanguageProps(languageTag: string) {
  return { lang: languageTag, dir: getDirection(languageTag) };
}

/** For an element whose ancestor sets `lang`. react-native-web builds an Intl.Locale for each one. */
export function getInheritedLanguageProps(languageTag: string) {
  return { dir: getDirection(languageTag) };
}
