import * as fc from "fast-check";
import { afterEach, describe, expect, it, vi } from "vitest";

import {
  formatNativeDate,
  getTradition,
  lunarDate,
  observancesBetween,
  TRADITION_IDS,
  type LunarDate,
  type TraditionId,
} from "../src";
import { addDays, toDayNumber } from "../src/civilDate";
import { createRange } from "../src/math";
import { ALL_DATES, listAllObservances } from "./helpers";

const SEED = 2570;

function groupValues<Value>(values: Value[], getKey: (value: Value) => unknown): Value[][] {
  const groups = new Map<unknown, Value[]>();
  for (const value of values) {
    const key = getKey(value);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key)!.push(value);
  }
  return [...groups.values()];
}

function listDifferences(values: number[]): number[] {
  return values.slice(1).map((value, index) => value - values[index]!);
}

/** Converts every supported day, and drops the partial month at each end. */
function listWholeMonths(traditionId: TraditionId): LunarDate[][] {
  const dates = ALL_DATES.map((date) => lunarDate(traditionId, date));
  return groupValues(dates, (date) => `${date.year} ${date.month} ${date.leapMonth}`).slice(1, -1);
}

describe.each(TRADITION_IDS)("%s, over every supported day", (traditionId) => {
  const months = listWholeMonths(traditionId);
  const observances = listAllObservances(traditionId);
  const countsTithis =
    getTradition(traditionId).family === "tibetan" || traditionId === "sri-lanka";

  it("has months of 29 or 30 days", () => {
    expect(new Set(months.map((days) => days.length))).toEqual(new Set([29, 30]));
  });

  it("advances the day number by one, apart from skipped and doubled tithis", () => {
    const steps = months.flatMap((days) => listDifferences([0, ...days.map(({ day }) => day)]));
    expect(new Set(steps)).toEqual(new Set(countsTithis ? [0, 1, 2] : [1]));
  });

  it("has regular months 1 to 12 in order and at most one leap month in each year", () => {
    const years = groupValues(
      months.map((days) => days[0]!),
      ({ year }) => year,
    );
    for (const year of years.slice(1, -1)) {
      const regularMonths = year.filter(({ leapMonth }) => !leapMonth).map(({ month }) => month);
      expect(regularMonths).toEqual(createRange(1, 12));
      expect(year.length).toBeLessThanOrEqual(13);
    }
  });

  it("lists observances in date order", () => {
    const dates = observances.map(({ date }) => date);
    expect(dates).toEqual(dates.toSorted());
  });

  it("lists an id at most once on a date", () => {
    const keys = new Set(observances.map(({ date, id }) => `${date} ${id}`));
    expect(keys.size).toBe(observances.length);
  });

  it("repeats each yearly festival after 12 or 13 lunations", () => {
    const festivals = observances.filter(
      ({ id, daySetIds }) => daySetIds.includes("festivals") && id !== "adhi-poya",
    );
    for (const occurrences of groupValues(festivals, ({ id }) => id)) {
      const intervals = listDifferences(occurrences.map(({ date }) => toDayNumber(date)));
      expect(intervals.length).toBeGreaterThanOrEqual(49);
      expect(
        intervals.filter((days) => days < 352 || days > 386),
        occurrences[0]!.id,
      ).toEqual([]);
    }
  });

  it("formats a native date with a cell label of at most 9 code units", () => {
    const invalidDates = ALL_DATES.filter((date) => {
      const { cell, full } = formatNativeDate(traditionId, date);
      return cell.length === 0 || cell.length > 9 || /undefined|NaN/.test(full);
    });
    expect(invalidDates).toEqual([]);
  });

  it("returns for any subrange exactly the observances inside it", () => {
    const fromIndex = fc.integer({ min: 0, max: ALL_DATES.length - 61 });
    fc.assert(
      fc.property(fromIndex, fc.nat(60), (index, dayCount) => {
        const from = ALL_DATES[index]!;
        const to = addDays(from, dayCount);
        const expected = observances.filter(({ date }) => date >= from && date <= to);
        expect(observancesBetween(traditionId, from, to)).toEqual(expected);
      }),
      { seed: SEED },
    );
  });
});

describe("the device's time zone", () => {
  afterEach(() => {
    vi.unstubAllEnvs();
  });

  async function computeYear(timeZone: string) {
    vi.stubEnv("TZ", timeZone);
    vi.resetModules();
    const calendar = await import("../src");
    return TRADITION_IDS.map((id) => [
      calendar.formatNativeDate(id, "2027-01-01"),
      calendar.observancesBetween(id, "2027-01-01", "2027-12-31"),
    ]);
  }

  it.each(["America/Los_Angeles", "Pacific/Kiritimati"])(
    "changes no date in %s",
    async (timeZone) => {
      const expected = await computeYear("UTC");
      const actual = await computeYear(timeZone);
      expect(new Date(2027, 0, 1).getTimezoneOffset()).not.toBe(0);
      expect(actual).toEqual(expected);
    },
  );
});
