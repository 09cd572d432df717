import { getTradition, type LunarStyle, type TraditionId } from "../traditions";
import type { DateStyle } from "./dateStyle";
import { BURMESE_STYLE } from "./styles/burmese";
import { SIMPLIFIED_CHINESE_STYLE, TRADITIONAL_CHINESE_STYLE } from "./styles/chinese";
import { JAPANESE_STYLE } from "./styles/japanese";
import { KHMER_STYLE } from "./styles/khmer";
import { KOREAN_STYLE } from "./styles/korean";
import { LAO_STYLE } from "./styles/lao";
import { MONGOLIAN_STYLE } from "./styles/mongolian";
import { SINHALA_STYLE } from "./styles/sinhala";
import { THAI_STYLE } from "./styles/thai";
import { BHUTANESE_STYLE, TIBETAN_STYLE } from "./styles/tibetan";
import { VIETNAMESE_STYLE } from "./styles/vietnamese";

const DATE_STYLES: Record<LunarStyle, DateStyle> = {
  thai: THAI_STYLE,
  lao: LAO_STYLE,
  khmer: KHMER_STYLE,
  burmese: BURMESE_STYLE,
  sinhala: SINHALA_STYLE,
  chinese: SIMPLIFIED_CHINESE_STYLE,
  korean: KOREAN_STYLE,
  vietnamese: VIETNAMESE_STYLE,
  japanese: JAPANESE_STYLE,
  tibetan: TIBETAN_STYLE,
  mongolian: MONGOLIAN_STYLE,
  bhutanese: BHUTANESE_STYLE,
};

export function getDateStyle(traditionId: TraditionId): DateStyle {
  const usesTraditionalCharacters = traditionId === "taiwan" || traditionId === "hong-kong-macau";
  if (usesTraditionalCharacters) return TRADITIONAL_CHINESE_STYLE;
  return DATE_STYLES[getTradition(traditionId).lunarStyle];
}
