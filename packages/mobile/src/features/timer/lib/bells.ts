import { getBellSoundId, type BellSoundId } from "@/services/audio/sounds";
import type { TimerConfig } from "@/store/timerPresets";

import { getDurationMin, getEndPositionSec } from "./sit";

/** Longer than any bell's decay, and shorter than the minimum interval. */
export const BELL_DECAY_SEC = 30;

export type Bell = {
  kind: "start" | "interval" | "end";
  positionSec: number;
  soundId: BellSoundId;
};

export function hasIntervalBells(config: TimerConfig): boolean {
  return config.intervalMin > 0 && config.intervalMin < getDurationMin(config);
}

/** Returns the bells of a sit in order. An interval bell never coincides with the end. */
export function listBells(config: TimerConfig): Bell[] {
  const { settleSec, intervalMin, sound } = config;
  const bells: Bell[] = [];
  if (config.startBell) bells.push({ kind: "start", positionSec: settleSec, soundId: sound });
  if (hasIntervalBells(config)) {
    for (let minute = intervalMin; minute < getDurationMin(config); minute += intervalMin) {
      bells.push({ kind: "interval", positionSec: settleSec + minute * 60, soundId: sound });
    }
  }
  if (config.endBell) {
    const soundId = getBellSoundId(sound, config.endStrikeCount);
    bells.push({ kind: "end", positionSec: getEndPositionSec(config), soundId });
  }
  return bells;
}

/** Returns the bell that is ringing at `positionSec`, or else the next one. */
export function findCurrentBell(bells: readonly Bell[], positionSec: number): Bell | undefined {
  return bells.find((bell) => bell.positionSec + BELL_DECAY_SEC > positionSec);
}
