import { describe, expect, it } from "vitest";

import { addDays, getWeekday, isIsoDate, toDayNumber } from "./civilDate";

describe("civilDate", () => {
  describe.each([
    "2027-02-29",
    "2028-02-30",
    "2027-04-31",
    "2027-13-01",
    "2027-01-00",
    "2027-1-7",
    "2027-01-07T00:00",
    "",
  ])("the invalid date %j", (date) => {
    it("fails isIsoDate", () => {
      expect(isIsoDate(date)).toBe(false);
    });

    it("makes toDayNumber throw", () => {
      expect(() => toDayNumber(date)).toThrow("date must be a valid YYYY-MM-DD string");
    });
  });

  it.each([
    ["2028-02-28", 1, "2028-02-29"],
    ["2028-02-29", 1, "2028-03-01"],
    ["2027-01-01", -1, "2026-12-31"],
  ])("adds to %s %i days", (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });

  it("returns Thursday for 2027-01-07", () => {
    expect(getWeekday("2027-01-07")).toBe(4);
  });
});
