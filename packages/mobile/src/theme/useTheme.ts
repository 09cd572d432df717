import { createContext, use } from "react";

import { type Theme, THEMES } from "./tokens";

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
  return use(ThemeContext);
}
