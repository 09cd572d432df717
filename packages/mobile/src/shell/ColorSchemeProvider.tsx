import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactNode, useEffect } from "react";
import { useColorScheme } from "react-native";

import { useSetting } from "@/hooks/useSetting";
import { THEMES } from "@/theme/tokens";
import { ThemeContext } from "@/theme/useTheme";

export function ColorSchemeProvider({ children }: { children: ReactNode }) {
  const preference = useSetting("theme");
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const theme = THEMES[preference === "system" ? systemScheme : preference];

  useEffect(() => void setBackgroundColorAsync(theme.colors.page), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === "dark" ? "light" : "dark"} />
      {children}
    </ThemeContext>
  );
}
