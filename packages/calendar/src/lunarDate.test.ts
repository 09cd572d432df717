import { describe, expect, it } from "vitest";

import { formatMonthAndDay } from "../test/helpers";
import { lunarDate } from "./lunarDate";
import { clampToSupportedRange, isSupportedDate } from "./supportedRange";
import type { TraditionId } from "./traditions";

describe("lunarDate", () => {
  it.each([
    ["china", "2027-02-06", 2027],
    ["korea", "2027-02-07", 2027],
    ["china", "2030-02-03", 2030],
    ["vietnam", "2030-02-02", 2030],
    ["thailand", "2026-12-10", 2027],
    ["myanmar", "2027-04-07", 2027],
    ["tibet", "2030-03-05", 2030],
    ["mongolia", "2030-02-03", 2030],
  ] as const)("starts the year of %s on %s", (traditionId, date, year) => {
    expect(lunarDate(traditionId, date)).toEqual({ year, month: 1, leapMonth: false, day: 1 });
  });

  it.each([
    ["2023-07-03", "L4/15"],
    ["2026-05-01", "L2/15"],
    ["2029-03-29", "L1/15"],
    ["2034-07-01", "L4/15"],
    ["2039-10-01", "L7/15"],
  ])("converts Sri Lanka's Adhi Poya of %s to %s", (date, expected) => {
    expect(formatMonthAndDay("sri-lanka", date)).toBe(expected);
  });

  it.each(["nepal", "constructor", ""])("rejects the tradition %j", (traditionId) => {
    expect(() => lunarDate(traditionId as TraditionId, "2027-01-07")).toThrow(
      "traditionId must be one of",
    );
  });

  it.each(["1999-12-31", "2051-01-01"])("rejects %s and names the supported range", (date) => {
    expect(() => lunarDate("china", date)).toThrow("2000-01-01 to 2050-12-31");
  });
});

describe("the supported range", () => {
  it.each([
    ["1999-12-31", false],
    ["2000-01-01", true],
    ["2027-02-30", false],
    ["2050-12-31", true],
    ["2051-01-01", false],
  ])("includes %s: %s", (date, expected) => {
    expect(isSupportedDate(date)).toBe(expected);
  });

  it("clamps only dates outside it", () => {
    const clampedDates = ["1999-12-31", "2027-01-07", "2051-01-01"].map(clampToSupportedRange);
    expect(clampedDates).toEqual(["2000-01-01", "2027-01-07", "2050-12-31"]);
  });
});
