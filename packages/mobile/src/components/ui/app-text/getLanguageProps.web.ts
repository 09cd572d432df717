import { getDirection } from "@/i18n/scripts";

export function getLanguageProps(languageTag: string) {
  return { lang: languageTag, dir: getDirection(languageTag) };
}

/** `lang` is inherited, and react-native-web builds an Intl.Locale for each element that sets it. */
export function getAppLanguageProps(languageTag: string) {
  return { dir: getDirection(languageTag) };
}
