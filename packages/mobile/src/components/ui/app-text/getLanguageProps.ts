export function getLanguageProps(languageTag: string) {
  return { accessibilityLanguage: languageTag };
}
