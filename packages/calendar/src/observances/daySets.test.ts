import { describe, expect, it } from "vitest";

import { lunarDate } from "../lunarDate";
import type { TraditionId } from "../traditions";
import { getDaySets } from "./daySets";
import { observancesBetween } from "./observancesBetween";
import type { DaySetId } from "./tableTypes";

// Lunar months 1 and 2 of 2025, which have the same dates at all three meridians.
const LONG_MONTH = { from: "2025-01-29", to: "2025-02-27" };
const SHORT_MONTH = { from: "2025-02-28", to: "2025-03-28" };

function listLunarDays(
  traditionId: TraditionId,
  setId: DaySetId,
  { from, to }: typeof LONG_MONTH,
): number[] {
  return observancesBetween(traditionId, from, to)
    .filter(({ daySetIds }) => daySetIds.includes(setId))
    .map(({ date }) => lunarDate(traditionId, date).day)
    .filter((day, index, days) => days.indexOf(day) === index);
}

describe.each(["china", "korea", "vietnam"] as const)("the fast days of %s", (traditionId) => {
  it.each([
    ["new-and-full-moon", LONG_MONTH, [1, 15]],
    ["six-fast-days", LONG_MONTH, [8, 14, 15, 23, 29, 30]],
    ["six-fast-days", SHORT_MONTH, [8, 14, 15, 23, 28, 29]],
    ["ten-fast-days", LONG_MONTH, [1, 8, 14, 15, 18, 23, 24, 28, 29, 30]],
    ["ten-fast-days", SHORT_MONTH, [1, 8, 14, 15, 18, 23, 24, 27, 28, 29]],
  ] as const)("has %s in %j", (setId, month, expected) => {
    expect(listLunarDays(traditionId, setId, month)).toEqual(expected);
  });
});

describe("getDaySets", () => {
  it("offers China two, six or ten fast days, with festivals and the two as defaults", () => {
    expect(getDaySets("china").map(({ id, isDefault }) => [id, isDefault])).toEqual([
      ["festivals", true],
      ["new-and-full-moon", true],
      ["six-fast-days", false],
      ["ten-fast-days", false],
    ]);
  });

  it("keeps Japan's main monthly days on Gregorian dates", () => {
    const days = observancesBetween("japan", "2027-06-01", "2027-06-30")
      .filter(({ daySetIds }) => daySetIds.includes("main-monthly-days"))
      .map(({ date }) => Number(date.slice(8)));
    expect(days).toEqual([8, 15, 18, 21, 24, 28]);
  });
});
