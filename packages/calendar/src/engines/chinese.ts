// The Chinese calendar, which Korea, Japan and Vietnam compute at their own meridians.
import { estimateLunation, getNewMoonTime } from "../astronomy/newMoon";
import { getSolarLongitude } from "../astronomy/solarLongitude";
import { getJulianDay } from "../julianDay";
import { memoize } from "../memoize";
import {
  createCalendar,
  createMonth,
  getConsecutiveDays,
  type Calendar,
  type Month,
} from "./calendar";

/** Terrestrial Time runs about 69 seconds ahead of clocks. */
const DELTA_T_DAYS = 69 / 86400;
const WINTER_SOLSTICE_SECTOR = 9;

/** Returns the Sun's 30-degree sector, 0 to 11, at the local midnight that opens `julianDay`. */
export function getSolarSector(julianDay: number, utcOffsetHours: number): number {
  return Math.floor(getSolarLongitude(julianDay - 0.5 - utcOffsetHours / 24 + DELTA_T_DAYS) / 30);
}

export function createChineseCalendar(utcOffsetHours: number): Calendar {
  const getFirstDay = memoize((lunation: number) =>
    Math.floor(getNewMoonTime(lunation) - DELTA_T_DAYS + 0.5 + utcOffsetHours / 24),
  );
  const getStartSector = memoize((lunation: number) =>
    getSolarSector(getFirstDay(lunation), utcOffsetHours),
  );

  /** Returns the lunation that contains the December solstice, which is always month 11. */
  function findSolsticeLunation(year: number): number {
    let lunation = estimateLunation(getJulianDay(year, 12, 31));
    while (getStartSector(lunation) >= WINTER_SOLSTICE_SECTOR) lunation--;
    return lunation;
  }

  /** In a run of 13 lunations, the first in which the Sun stays in one sector is the leap month. */
  function findLeapLunation(firstLunation: number): number {
    let lunation = firstLunation;
    while (getStartSector(lunation) !== getStartSector(lunation + 1)) lunation++;
    return lunation;
  }

  /** Returns the months from month 11 of `endYear` - 1 up to, but without, month 11 of `endYear`. */
  const getSolsticeRun = memoize((endYear: number) => {
    const start = findSolsticeLunation(endYear - 1);
    const end = findSolsticeLunation(endYear);
    const leapLunation = end - start === 13 ? findLeapLunation(start) : null;
    const months: Month[] = [];
    let year = endYear - 1;
    let number = 10;
    for (let lunation = start; lunation < end; lunation++) {
      const isLeap = lunation === leapLunation;
      if (!isLeap) number = (number % 12) + 1;
      if (number === 1) year = endYear;
      const firstDay = getFirstDay(lunation);
      const days = getConsecutiveDays(getFirstDay(lunation + 1) - firstDay);
      months.push(createMonth({ year, number, isLeap }, firstDay, days));
    }
    return months;
  });

  return createCalendar((year) =>
    [...getSolsticeRun(year), ...getSolsticeRun(year + 1)].filter((month) => month.year === year),
  );
}
