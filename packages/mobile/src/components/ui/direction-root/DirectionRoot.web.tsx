import { type ReactNode, useEffect } from "react";
import { View } from "react-native";

import { useLanguage } from "@/i18n/useLanguage";

import { getLanguageProps } from "../app-text/getLanguageProps";

export function DirectionRoot({ children }: { children: ReactNode }) {
  const language = useLanguage();
  useEffect(() => {
    Object.assign(document.documentElement, getLanguageProps(language));
  }, [language]);
  return (
    <View {...getLanguageProps(language)} style={{ flex: 1 }}>
      {children}
    </View>
  );
}
