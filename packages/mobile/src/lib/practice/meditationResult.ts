import { MS_PER_MINUTE } from "../timeUnits";

export const MIN_LOGGED_MEDITATION_SEC = 60;
/** A longer pause ends a meditation, so that a later day's practice is not added to it. */
export const MAX_PAUSE_MS = 60 * MS_PER_MINUTE;

export type MeditationResult = {
  durationSec: number;
  outcome: "logged" | "tooShort" | "saveFailed";
};
