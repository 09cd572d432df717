export const MIN_LOGGED_MEDITATION_SEC = 60;

export type MeditationResult = {
  durationSec: number;
  outcome: "logged" | "tooShort" | "saveFailed";
};
