import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "./palettes";

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 32 } as const;
export const RADIUS = { small: 10, field: 14, card: 20, sheet: 28, pill: 999 } as const;
export const CONTROL_SIZE = { regular: 44, large: 54 } as const;
export const CONTENT_WIDTH = { regular: 640, wide: 1100 } as const;
export const PRESSED_TRANSFORM = [{ scale: 0.97 }];

export type Theme = {
  scheme: "light" | "dark";
  colors: Palette;
  shadows: { card: string; floating: string };
};

export const THEMES: Record<Theme["scheme"], Theme> = {
  light: {
    scheme: "light",
    colors: LIGHT_PALETTE,
    shadows: {
      card: "0 2px 8px rgba(60, 48, 20, 0.07)",
      floating: "0 6px 18px rgba(30, 30, 20, 0.16)",
    },
  },
  dark: {
    scheme: "dark",
    colors: DARK_PALETTE,
    shadows: { card: "0 2px 8px rgba(0, 0, 0, 0.4)", floating: "0 6px 18px rgba(0, 0, 0, 0.5)" },
  },
};
