import * as v from "valibot";

import { createIntegerSchema } from "@/lib/createIntegerSchema";
import { BELL_SOUNDS, STRIKE_COUNTS } from "@/services/audio/sounds";

import type { DocumentDefinition } from "./storedDocument";

export const SETTLE_SEC_RANGE = { min: 0, max: 300 };
export const DURATION_MIN_RANGE = { min: 1, max: 240 };
export const INTERVAL_MIN_RANGE = { min: 0, max: 60 };
export const MAX_PRESET_NAME_LENGTH = 40;

export const timerConfigSchema = v.object({
  settleSec: createIntegerSchema(SETTLE_SEC_RANGE),
  /** null is a sit with no set end. */
  durationMin: v.nullable(createIntegerSchema(DURATION_MIN_RANGE)),
  startBell: v.boolean(),
  /** 0 disables interval bells. */
  intervalMin: createIntegerSchema(INTERVAL_MIN_RANGE),
  endBell: v.boolean(),
  endStrikeCount: v.optional(v.picklist(STRIKE_COUNTS), 1),
  sound: v.picklist(BELL_SOUNDS),
});

export const timerPresetSchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  name: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_PRESET_NAME_LENGTH)),
  ...timerConfigSchema.entries,
});

export type TimerConfig = v.InferOutput<typeof timerConfigSchema>;
export type TimerPreset = v.InferOutput<typeof timerPresetSchema>;

export const TIMER_PRESETS_DOCUMENT: DocumentDefinition<TimerPreset[]> = {
  keyPrefix: "timerPresets/v1",
  schema: v.array(timerPresetSchema),
  defaultValue: [],
};
