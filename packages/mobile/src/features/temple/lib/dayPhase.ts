import { clamp } from "@/lib/clamp";

export const DAY_PHASES = ["dawn", "day", "dusk", "night"] as const;

export type DayPhase = (typeof DAY_PHASES)[number];

const BLEND_HOURS = 0.5;
const PHASE_HOURS: Record<DayPhase, { start: number; end: number }> = {
  dawn: { start: 5, end: 7 },
  day: { start: 7, end: 17 },
  dusk: { start: 17, end: 19 },
  night: { start: 19, end: 5 },
};

function getBlendProgress(localHour: number, boundaryHour: number): number {
  return clamp((localHour - boundaryHour) / BLEND_HOURS + 0.5, 0, 1);
}

/** Returns the weight of `phase`, 0 to 1. Each blend is centred on its boundary hour. */
export function getPhaseWeight(phase: DayPhase, localHour: number): number {
  const { start, end } = PHASE_HOURS[phase];
  const weightAtMidnight = start > end ? 1 : 0;
  return weightAtMidnight + getBlendProgress(localHour, start) - getBlendProgress(localHour, end);
}

/** Counts the blends completed since midnight, with a fraction. Equal counts give equal light. */
export function countCompletedBlends(localHour: number): number {
  let blendCount = 0;
  for (let index = 0; index < DAY_PHASES.length; index++)
    blendCount += getBlendProgress(localHour, PHASE_HOURS[DAY_PHASES[index]!].start);
  return blendCount;
}
