import { getElongation } from "./astronomy/elongation";
import type { IsoDate } from "./civilDate";
import { toJulianDay } from "./julianDay";
import { mod } from "./math";

/**
 * Returns the real Moon's phase at 12:00 UTC: 0 is new and 0.5 is full. A counted calendar's
 * full-moon day can be a day or two from it.
 */
export function getMoonPhase(date: IsoDate): number {
  return mod(getElongation(toJulianDay(date)), 360) / 360;
}
