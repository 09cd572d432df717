import { TRADITION_IDS } from "@pinegate/calendar/traditions";
import * as v from "valibot";

import { LANGUAGE_CODES } from "@/i18n/languages";
import { createIntegerSchema } from "@/lib/createIntegerSchema";
import { DEFAULT_VERSE_SOURCE_ID } from "@/lib/texts/selectDailyExcerpt";

import type { DocumentDefinition } from "./storedDocument";

export const THEME_PREFERENCES = ["system", "light", "dark"] as const;
export const BOW_GOALS = [3, 21, 108, 1080] as const;
export const MALA_GOALS = [108, 54, 27, 21, 1080] as const;
export const MOKTAK_BPM_RANGE = { min: 30, max: 180 };
export const BOW_PACE_SEC_RANGE = { min: 3, max: 20 };
export const DAY_END_HOURS = [0, 1, 2, 3, 4] as const;
export const READER_FONT_SIZE_RANGE = { min: 14, max: 30 };
export const PALI_SCRIPTS = [
  "latin",
  "thai",
  "lao",
  "khmer",
  "myanmar",
  "sinhala",
  "devanagari",
] as const;
export const CHINESE_READINGS = ["zh", "ko", "ja", "vi", "none"] as const;

// Each field has its own fallback, so a missing or invalid field does not reset the others.
export const settingsSchema = v.object({
  hasOnboarded: v.fallback(v.boolean(), false),
  traditionId: v.fallback(v.picklist(TRADITION_IDS), "korea"),
  /** null follows the device's language. */
  locale: v.fallback(v.nullable(v.picklist(LANGUAGE_CODES)), null),
  theme: v.fallback(v.picklist(THEME_PREFERENCES), "system"),
  chantingOn: v.fallback(v.boolean(), true),
  chantingVolume: v.fallback(v.pipe(v.number(), v.minValue(0), v.maxValue(1)), 0.7),
  backgroundAudio: v.fallback(v.boolean(), false),
  liveVisitors: v.fallback(v.boolean(), false),
  residentVisitors: v.fallback(v.boolean(), true),
  bowGoal: v.fallback(v.picklist(BOW_GOALS), 108),
  bowPaceSec: v.fallback(createIntegerSchema(BOW_PACE_SEC_RANGE), 6),
  /** null is an unlimited mala. */
  malaGoal: v.fallback(v.nullable(v.picklist(MALA_GOALS)), 108),
  /** null selects the first phrase of the user's tradition. */
  malaPhraseId: v.fallback(v.nullable(v.string()), null),
  malaSoundOn: v.fallback(v.boolean(), true),
  moktakBpm: v.fallback(createIntegerSchema(MOKTAK_BPM_RANGE), 72),
  showStreak: v.fallback(v.boolean(), true),
  dayEndHour: v.fallback(v.picklist(DAY_END_HOURS), 0),
  readerFontSize: v.fallback(createIntegerSchema(READER_FONT_SIZE_RANGE), 17),
  showVerseNumbers: v.fallback(v.boolean(), true),
  /** null follows the language. */
  paliScript: v.fallback(v.nullable(v.picklist(PALI_SCRIPTS)), null),
  /** The pronunciation of Chinese chants. null follows the tradition. */
  chineseReading: v.fallback(v.nullable(v.picklist(CHINESE_READINGS)), null),
  /** The id of the text or collection that supplies the verse of the day. */
  verseSourceId: v.fallback(v.string(), DEFAULT_VERSE_SOURCE_ID),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const SETTINGS_DOCUMENT: DocumentDefinition<Settings> = {
  keyPrefix: "settings/v1",
  schema: settingsSchema,
  defaultValue: v.parse(settingsSchema, {}),
};
