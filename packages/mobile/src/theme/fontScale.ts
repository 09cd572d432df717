import { PixelRatio, type TextStyle } from "react-native";

export function getFontScale(): number {
  return PixelRatio.getFontScale();
}

/** Returns a text size that follows the user's preference. Phones apply the scale themselves. */
export function getScalableTextSize(fontSize: number, lineHeight: number): TextStyle {
  return { fontSize, lineHeight };
}
