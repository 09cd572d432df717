export function getLanguageProps(languageTag: string) {
  return {
    accessibilityLanguage: languageTag,
    lineBreakStrategyIOS: "hangul-word",
    // Android ignores the soft hyphens in long German words unless hyphenation is on.
    android_hyphenationFrequency: languageTag === "de" ? "normal" : "none",
  } as const;
}

export const getInheritedLanguageProps = getLanguageProps;
