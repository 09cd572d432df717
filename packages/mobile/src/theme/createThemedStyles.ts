import { StyleSheet, type TextStyle } from "react-native";

import { type Theme, THEMES } from "./tokens";
import { useTheme } from "./useTheme";

/** Builds one StyleSheet for each theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends Record<string, TextStyle>>(
  buildStyles: (theme: Theme) => Styles,
): () => Readonly<Styles> {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(THEMES.light)),
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
  };
  return function useThemedStyles() {
    return styleSheets[useTheme().scheme];
  };
}
