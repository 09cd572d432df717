// The rules of Janson's "Tibetan Calendar Mathematics" over common denominators, so that every
// step is an exact integer. Values exceed 32 bits: bitwise operators would truncate them.
import { createCalendar, createMonth, type Calendar, type Month } from "./calendar";

type Variant = {
  epochYear: number;
  epochDay: number;
  /** In 11312ths of a day. */
  meanDateAtEpoch: number;
  /** In 4824ths of a turn. */
  meanSunAtEpoch: number;
  /** In 3528ths of a turn. */
  moonAnomalyAtEpoch: number;
  intercalationOffset: number;
  /** Which of two months with the same number is the leap month. */
  leap: "first" | "second";
};

export const PHUGPA: Variant = {
  epochYear: 806,
  epochDay: 2015501,
  meanDateAtEpoch: 9566,
  meanSunAtEpoch: 4458,
  moonAnomalyAtEpoch: 475,
  intercalationOffset: 123,
  leap: "first",
};

export const TOGS_BUYANT: Variant = {
  epochYear: 1747,
  epochDay: 2359237,
  meanDateAtEpoch: 10412,
  meanSunAtEpoch: 4764,
  moonAnomalyAtEpoch: 3046,
  intercalationOffset: 172,
  leap: "first",
};

export const BHUTANESE: Variant = {
  epochYear: 1754,
  epochDay: 2361807,
  meanDateAtEpoch: 832,
  meanSunAtEpoch: 72,
  moonAnomalyAtEpoch: 408,
  intercalationOffset: 191,
  leap: "second",
};

const MOON_TABLE = [
  0, 5, 10, 15, 19, 22, 24, 25, 24, 22, 19, 15, 10, 5, 0, -5, -10, -15, -19, -22, -24, -25, -24,
  -22, -19, -15, -10, -5, 0,
];
const SUN_TABLE = [0, 6, 10, 11, 10, 6, 0, -6, -10, -11, -10, -6, 0];

/** Interpolates between entries that are `step` apart. The result is scaled by `step`. */
function interpolateTable(table: number[], step: number, position: number): number {
  const remainder = position % step;
  const index = (position - remainder) / step;
  return (step - remainder) * table[index]! + remainder * table[index + 1]!;
}

export function createTibetanCalendar(variant: Variant): Calendar {
  const { epochYear, epochDay, meanDateAtEpoch, meanSunAtEpoch, moonAnomalyAtEpoch } = variant;

  /** Returns the civil day on which lunar `day` (1 to 30) of `lunation` ends. */
  function getEndDay(lunation: number, day: number): number {
    const meanDate = 334050 * lunation + (11135 * day + meanDateAtEpoch);
    const moonAnomaly = (253 * lunation + 126 * day + moonAnomalyAtEpoch) % 3528;
    const sunAnomaly = (390 * lunation + 13 * day + meanSunAtEpoch - 1206) % 4824;
    const moonEquation = interpolateTable(MOON_TABLE, 126, moonAnomaly);
    const sunEquation = interpolateTable(SUN_TABLE, 402, sunAnomaly);
    const correction = 13534 * moonEquation - 4242 * sunEquation;
    return epochDay + Math.floor((9045 * meanDate + correction) / 102317040);
  }

  /** Counts months from 1 at the epoch year. Both lunations of a doubled month get one count. */
  function getMonthCount(lunation: number): number {
    return Math.floor((65 * lunation + variant.intercalationOffset + 66) / 67);
  }

  function computeMonth(lunation: number, year: number, number: number): Month {
    const pairedLunation = variant.leap === "first" ? lunation + 1 : lunation - 1;
    const isLeap = getMonthCount(lunation) === getMonthCount(pairedLunation);
    // Day 30 of the previous month, since day 0 of this one is not quite the same instant.
    const firstDay = getEndDay(lunation - 1, 30) + 1;
    const days: number[] = [];
    let julianDay = firstDay;
    for (let day = 1; day <= 30; day++) {
      // No iteration for a skipped number, and two for a doubled one.
      for (const endDay = getEndDay(lunation, day); julianDay <= endDay; julianDay++)
        days.push(day);
    }
    return createMonth({ year, number, isLeap }, firstDay, days);
  }

  return createCalendar((year) => {
    const elapsedMonths = 12 * (year - epochYear);
    const months: Month[] = [];
    // The search starts a few months before the year does.
    for (let lunation = Math.floor((67 * (elapsedMonths - 8)) / 65); ; lunation++) {
      const number = getMonthCount(lunation) - elapsedMonths;
      if (number > 12) return months;
      if (number >= 1) months.push(computeMonth(lunation, year, number));
    }
  });
}
