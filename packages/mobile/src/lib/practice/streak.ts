import { type IsoDate, toDayNumber } from "@pinegate/calendar/civilDate";

export type Streaks = { current: number; longest: number };

/** The current streak ends today, or yesterday while today has no session. */
export function computeStreaks(practiceDates: IsoDate[], today: IsoDate): Streaks {
  const dayNumbers = new Set(practiceDates.map(toDayNumber));

  function countRunEndingOn(lastDayNumber: number): number {
    let length = 0;
    while (dayNumbers.has(lastDayNumber - length)) length += 1;
    return length;
  }

  let longest = 0;
  for (const dayNumber of dayNumbers) {
    if (!dayNumbers.has(dayNumber + 1)) longest = Math.max(longest, countRunEndingOn(dayNumber));
  }

  const todayNumber = toDayNumber(today);
  const current = countRunEndingOn(dayNumbers.has(todayNumber) ? todayNumber : todayNumber - 1);
  return { current, longest };
}
