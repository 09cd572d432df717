import { StyleSheet, type TextStyle } from "react-native";

import { hasWesternDigits } from "@/i18n/createNumberFormatters";
import { getScalableTextSize } from "@/theme/fontScale";
import { getFontSize, getFontStyle, getLineHeight, type TextVariant } from "@/theme/typography";

const registeredStyles = new Map<string, TextStyle>();

function buildTextStyle(variant: TextVariant, languageTag: string, fontSize: number): TextStyle {
  const isNumeric = variant === "display" || variant === "figure";
  // Western digits keep the compact Latin metrics in any script. Burmese digits have descenders.
  const metricsTag = isNumeric && hasWesternDigits(languageTag) ? "en" : languageTag;
  return {
    ...getFontStyle(variant, metricsTag),
    ...getScalableTextSize(fontSize, getLineHeight(variant, metricsTag, fontSize)),
    ...(isNumeric && { fontVariant: ["tabular-nums"] }),
  };
}

/** A registered style is compiled once, whereas an inline one is processed on every render. */
export function getTextStyle(
  variant: TextVariant,
  languageTag: string,
  fontSize = getFontSize(variant, languageTag),
): TextStyle {
  const roundedSize = Math.floor(fontSize * 2) / 2;
  const key = `${variant} ${languageTag} ${roundedSize}`;
  const style =
    registeredStyles.get(key) ??
    StyleSheet.create({ text: buildTextStyle(variant, languageTag, roundedSize) }).text;
  registeredStyles.set(key, style);
  return style;
}
