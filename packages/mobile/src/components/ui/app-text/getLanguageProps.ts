export function getLanguageProps(languageTag: string) {
  return { accessibilityLanguage: languageTag, lineBreakStrategyIOS: "hangul-word" } as const;
}

export const getAppLanguageProps = getLanguageProps;
