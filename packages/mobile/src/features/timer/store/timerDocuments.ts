import * as v from "valibot";

import type { DocumentDefinition } from "@/store/storedDocument";
import { timerConfigSchema, type TimerConfig } from "@/store/timerPresets";

import type { Sit } from "../lib/sit";

const DEFAULT_CONFIG: TimerConfig = {
  settleSec: 10,
  durationMin: 20,
  startBell: true,
  intervalMin: 0,
  endBell: true,
  endStrikeCount: 3,
  sound: "bowl",
};

const timerSetupSchema = v.object({
  config: v.fallback(timerConfigSchema, DEFAULT_CONFIG),
  /** null selects the platform's default. */
  keepScreenOn: v.fallback(v.nullable(v.boolean()), null),
  keepOtherAudio: v.fallback(v.boolean(), false),
});

export const TIMER_SETUP_DOCUMENT: DocumentDefinition<v.InferOutput<typeof timerSetupSchema>> = {
  keyPrefix: "timerSetup/v1",
  schema: timerSetupSchema,
  defaultValue: v.parse(timerSetupSchema, {}),
};

export const ACTIVE_SIT_DOCUMENT: DocumentDefinition<Sit | null> = {
  keyPrefix: "activeSit/v1",
  schema: v.nullable(
    v.object({
      id: v.string(),
      config: timerConfigSchema,
      bellDelivery: v.picklist(["playlist", "notifications"]),
      localDate: v.pipe(v.string(), v.isoDate()),
      startedAtMs: v.number(),
      originMs: v.number(),
      pausedAtMs: v.nullable(v.number()),
      endedAtMs: v.nullable(v.number()),
    }),
  ),
  defaultValue: null,
};
