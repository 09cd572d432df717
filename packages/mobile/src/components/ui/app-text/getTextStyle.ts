import type { TextStyle } from "react-native";

import { getScalableTextSize } from "@/theme/fontScale";
import { getFontStyle, getLineHeight, TEXT_VARIANTS, type TextVariant } from "@/theme/typography";

export function getTextStyle(
  variant: TextVariant,
  languageTag: string,
  fontSize: number = TEXT_VARIANTS[variant].size,
): TextStyle {
  const isNumeric = variant === "display" || variant === "figure";
  // Digits never stack, so they keep the compact Latin metrics in every language.
  const metricsTag = isNumeric ? "en" : languageTag;
  return {
    ...getFontStyle(variant, metricsTag),
    ...getScalableTextSize(fontSize, getLineHeight(variant, metricsTag, fontSize)),
    ...(isNumeric && { fontVariant: ["tabular-nums"] }),
  };
}
