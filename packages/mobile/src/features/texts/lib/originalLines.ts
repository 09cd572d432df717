import type { TraditionId } from "@pinegate/calendar/traditions";

import type { CollectionId, Passage } from "@/lib/texts/textItem";
import type { CHINESE_READINGS } from "@/store/settings";

import {
  PALI_SCRIPT_LANGUAGES,
  type PaliScript,
  transliteratePali,
} from "./pali/transliteratePali";

type ChineseReading = (typeof CHINESE_READINGS)[number];
export type ScriptOptions = { paliScript: PaliScript; chineseReading: ChineseReading };
export type OriginalLine = { language: string; text: string };

const TAGS_BY_READING: Record<ChineseReading, string[]> = {
  none: [],
  zh: ["zh-Hant", "zh-Latn"],
  ko: ["ko", "ko-Latn"],
  ja: ["zh-Hant", "ja-Latn"],
  vi: ["vi"],
};
const READING_TAGS = Object.values(TAGS_BY_READING).flat();

const READINGS_BY_TRADITION: Partial<Record<TraditionId, ChineseReading>> = {
  china: "zh",
  taiwan: "zh",
  "hong-kong-macau": "zh",
  "singapore-malaysia": "zh",
  korea: "ko",
  japan: "ja",
  vietnam: "vi",
};

const PALI_SCRIPTS_BY_LANGUAGE: Record<string, PaliScript> = {
  th: "thai",
  lo: "lao",
  km: "khmer",
  my: "myanmar",
  si: "sinhala",
  hi: "devanagari",
  mr: "devanagari",
  ne: "devanagari",
};

export function getDefaultPaliScript(appLanguage: string): PaliScript {
  return PALI_SCRIPTS_BY_LANGUAGE[appLanguage] ?? "latin";
}

/** Outside East Asia a chant keeps its Chinese words, and a sutra shows only its translation. */
export function getDefaultChineseReading(
  traditionId: TraditionId,
  collectionId: CollectionId,
): ChineseReading {
  return READINGS_BY_TRADITION[traditionId] ?? (collectionId === "chanting" ? "zh" : "none");
}

/** Lists the traditional words to show above the translated line at `lineIndex`. */
export function listOriginalLines(
  { original = {} }: Passage,
  lineIndex: number,
  { paliScript, chineseReading }: ScriptOptions,
): OriginalLine[] {
  return Object.entries(original)
    .filter(([tag]) => !READING_TAGS.includes(tag) || TAGS_BY_READING[chineseReading].includes(tag))
    .map(([tag, lines]) => {
      const text = lines[lineIndex] ?? "";
      if (tag !== "pi") return { language: tag, text };
      return {
        language: PALI_SCRIPT_LANGUAGES[paliScript],
        text: transliteratePali(text, paliScript),
      };
    });
}
