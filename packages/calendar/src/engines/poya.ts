// Sri Lanka's government gazettes its Poya days. These rules are fitted to the gazetted lists.
import { findElongationTime, getElongation, getSiderealSign } from "../astronomy/elongation";
import { estimateLunation } from "../astronomy/newMoon";
import { fromJulianDay, getJulianDay, toJulianDay } from "../julianDay";
import { createRange } from "../math";
import { memoize } from "../memoize";
import { GAZETTED_POYAS, POSTPONED_VESAK_YEARS } from "../proclamations";
import { createCalendar, createMonth, type Calendar, type Month, type MonthName } from "./calendar";

const POYA_TITHIS = [8, 15, 23, 30];
const DEGREES_PER_TITHI = 12;
/** 18:00 at UTC+5:30, in days after the noon UT that a Julian day number denotes. */
const CUTOFF_DAYS = 0.5 / 24;
const BAK = 1;
const POSON = 3;
const NIKINI = 5;

/** A Poya is the first civil day whose cut-off comes after its tithi (lunar day) opens. */
function getPoyaDay(lunation: number, tithi: number): number {
  const tithiStartTime = findElongationTime(lunation, (tithi - 1) * DEGREES_PER_TITHI);
  const calculatedDay = Math.ceil(tithiStartTime - CUTOFF_DAYS);
  const gazettedDate = GAZETTED_POYAS[fromJulianDay(calculatedDay)];
  return gazettedDate ? toJulianDay(gazettedDate) : calculatedDay;
}

/** An ordinary day takes the tithi at its cut-off, kept strictly between the adjacent Poyas. */
function computeDayNumbers(lunation: number, firstDay: number): number[] {
  const days: number[] = [];
  let previousPoyaTithi = 0;
  for (const poyaTithi of POYA_TITHIS) {
    const poyaDay = getPoyaDay(lunation, poyaTithi);
    for (let julianDay = firstDay + days.length; julianDay < poyaDay; julianDay++) {
      const degrees = getElongation(julianDay + CUTOFF_DAYS) - 360 * lunation;
      const tithi = Math.floor(degrees / DEGREES_PER_TITHI) + 1;
      days.push(Math.min(Math.max(tithi, previousPoyaTithi + 1), poyaTithi - 1));
    }
    days.push(poyaTithi);
    previousPoyaTithi = poyaTithi;
  }
  return days;
}

/** The Sun's sign at the opening new moon names a lunation. */
const getSolarMonthNumber = memoize(
  (lunation: number) => ((getSiderealSign(findElongationTime(lunation, 0)) + 1) % 12) + 1,
);

/** The first of two lunations in one sign is the leap month, called Adhi. */
function isCalculatedAdhi(lunation: number): boolean {
  return getSolarMonthNumber(lunation) === getSolarMonthNumber(lunation + 1);
}

/** Returns whether the Adhi status of `lunation` moves to the previous lunation. */
function isAdhiAdvanced(lunation: number, year: number): boolean {
  if (!isCalculatedAdhi(lunation)) return false;
  const number = getSolarMonthNumber(lunation);
  return number === NIKINI || (number === POSON && POSTPONED_VESAK_YEARS.includes(year));
}

function getMonthName(lunation: number, year: number): MonthName {
  const number = getSolarMonthNumber(lunation);
  if (isAdhiAdvanced(lunation, year)) return { year, number: number - 1, isLeap: false };
  return { year, number, isLeap: isCalculatedAdhi(lunation) || isAdhiAdvanced(lunation + 1, year) };
}

function findFirstLunation(year: number): number {
  let lunation = estimateLunation(getJulianDay(year, 3, 1));
  while (getSolarMonthNumber(lunation) !== BAK) lunation++;
  return lunation;
}

function computeMonths(year: number): Month[] {
  return createRange(findFirstLunation(year), findFirstLunation(year + 1) - 1).map((lunation) => {
    const firstDay = getPoyaDay(lunation - 1, 30) + 1;
    return createMonth(
      getMonthName(lunation, year),
      firstDay,
      computeDayNumbers(lunation, firstDay),
    );
  });
}

export function createPoyaCalendar(): Calendar {
  return createCalendar(computeMonths);
}
