import { getLunarDate } from "@dqcai/vn-lunar";
import { CalendarBhutanese, CalendarMongolian, CalendarTibetan } from "@hnw/date-tibetan";
import { MoonPhase } from "astronomy-engine";
import korLunar from "kor-lunar";
import { Solar } from "lunar-typescript";
import { describe, expect, it } from "vitest";

import { getMoonPhase, lunarDate, type LunarDate, type TraditionId } from "../src";
import { parseIsoDate, type DateParts } from "../src/civilDate";
import { ALL_DATES } from "./helpers";

function findDifferingDates(
  traditionId: TraditionId,
  convert: (date: DateParts) => Omit<LunarDate, "year">,
): string[] {
  return ALL_DATES.filter((date) => {
    const { month, leapMonth, day } = lunarDate(traditionId, date);
    const expected = convert(parseIsoDate(date));
    return month !== expected.month || leapMonth !== expected.leapMonth || day !== expected.day;
  });
}

describe("every supported day", () => {
  it("agrees with lunar-typescript for China", () => {
    const differingDates = findDifferingDates("china", ({ year, month, day }) => {
      const lunar = Solar.fromYmd(year, month, day).getLunar();
      return {
        month: Math.abs(lunar.getMonth()),
        leapMonth: lunar.getMonth() < 0,
        day: lunar.getDay(),
      };
    });
    expect(differingDates).toEqual([]);
  });

  it("agrees with kor-lunar for Korea", () => {
    const differingDates = findDifferingDates("korea", ({ year, month, day }) => {
      const lunar = korLunar.toLunar(year, month, day);
      return { ...lunar, leapMonth: lunar.isLeapMonth };
    });
    expect(differingDates).toEqual([]);
  });

  it("agrees with vn-lunar for Vietnam", () => {
    const differingDates = findDifferingDates("vietnam", ({ year, month, day }) => {
      const lunar = getLunarDate(day, month, year);
      return { month: lunar.month, leapMonth: Boolean(lunar.leap), day: lunar.day };
    });
    expect(differingDates).toEqual([]);
  });

  it.each([
    ["tibet", CalendarTibetan, []],
    ["mongolia", CalendarMongolian, []],
    // The peer opens a month at its day 0 rather than at the previous month's day 30.
    ["bhutan", CalendarBhutanese, ["2020-04-23"]],
  ] as const)("agrees with date-tibetan for %s", (traditionId, PeerCalendar, expected) => {
    const differingDates = findDifferingDates(traditionId, ({ year, month, day }) =>
      new PeerCalendar().fromGregorian(year, month, day),
    );
    expect(differingDates).toEqual(expected);
  });

  it("has a moon phase within 0.05 degrees of astronomy-engine", () => {
    const errors = ALL_DATES.map((date) => {
      const error = Math.abs(getMoonPhase(date) * 360 - MoonPhase(new Date(`${date}T12:00Z`)));
      return Math.min(error, 360 - error);
    });
    expect(Math.max(...errors)).toBeLessThan(0.05);
  });
});
