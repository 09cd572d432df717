import { describe, expect, it } from "vitest";

import { findObservance, listIds } from "../../test/helpers";
import { toDayNumber } from "../civilDate";
import { observancesBetween } from "./observancesBetween";

describe("observancesBetween", () => {
  it("includes both ends of the range", () => {
    const dates = observancesBetween("thailand", "2027-01-07", "2027-01-15").map(
      ({ date }) => date,
    );
    expect(dates).toEqual(["2027-01-07", "2027-01-15"]);
  });

  it("lists a date's festivals before its monthly days", () => {
    expect(listIds("thailand", "2027-05-20")).toEqual(["vesak", "uposatha"]);
  });

  it.each([
    ["2027-02-01", "2027-01-01", "from must not be after to"],
    ["2050-12-01", "2051-01-01", "must be in the range"],
    ["7 January", "2027-01-31", "YYYY-MM-DD"],
  ])("rejects the range %s to %s", (from, to, message) => {
    expect(() => observancesBetween("thailand", from, to)).toThrow(message);
  });

  it.each([
    ["thailand", "magha-puja", "2021-02-26"],
    ["laos", "magha-puja", "2021-01-28"],
    ["tibet", "saga-dawa-duchen", "2027-06-18"],
    ["mongolia", "saga-dawa-duchen", "2027-05-20"],
    ["mongolia", "tsagaan-sar", "2025-03-01"],
    ["mongolia", "bituun", "2025-02-28"],
    ["tibet", "losar", "2019-02-05"],
    ["taiwan", "national-buddha-day", "2027-05-09"],
    ["korea", "dongji", "2027-12-22"],
    ["japan", "spring-higan", "2027-03-18"],
    ["singapore-malaysia", "vesak-malaysia", "2023-05-04"],
    ["sri-lanka", "duruthu-poya", "2027-01-22"],
  ] as const)("gives %s %s as definite on %s", (traditionId, id, date) => {
    const observance = findObservance(traditionId, id, Number(date.slice(0, 4)));
    expect(observance).toMatchObject({ date, provisional: false });
  });

  it.each([
    ["sri-lanka", "vesak", "2037-04-29"],
    ["thailand", "vesak", "2031-06-05"],
    ["singapore-malaysia", "vesak-malaysia", "2031-05-06"],
    ["mongolia", "lhabab-duchen", "2027-11-20"],
    ["bhutan", "guru-rinpoche-birthday", "2027-06-13"],
    ["bhutan", "blessed-rainy-day", "2027-09-24"],
  ] as const)("gives %s %s as provisional on %s", (traditionId, id, date) => {
    const observance = findObservance(traditionId, id, Number(date.slice(0, 4)));
    expect(observance).toMatchObject({ date, provisional: true });
  });

  it("marks Malaysia's Vesak provisional in the future years when it may precede Singapore's", () => {
    const years = observancesBetween("singapore-malaysia", "2000-01-01", "2050-12-31")
      .filter(({ id, provisional }) => id === "vesak-malaysia" && provisional)
      .map(({ date }) => date.slice(0, 4));
    expect(years).toEqual(["2031", "2034", "2042", "2045", "2050"]);
  });

  it.each([
    ["sri-lanka", "vesak", 2026, "proclaimed"],
    ["sri-lanka", "unduvap-poya", 2015, "proclaimed"],
    ["singapore-malaysia", "vesak-malaysia", 2026, "proclaimed"],
    ["china", "ksitigarbha-birthday", 2026, "skipped-day"],
    ["tibet", "chotrul-duchen", 2018, "skipped-day"],
    ["tibet", "chokhor-duchen", 2024, "doubled-day"],
    ["thailand", "vesak", 2027, null],
  ] as const)("gives %s %s of %i the adjustment %s", (traditionId, id, year, expected) => {
    expect(findObservance(traditionId, id, year).adjustment).toBe(expected);
  });

  it("keeps Gutor just before Losar when month 12 is doubled", () => {
    const gutorDay = toDayNumber(findObservance("tibet", "gutor", 2038).date);
    const losarDay = toDayNumber(findObservance("tibet", "losar", 2038).date);
    expect([1, 2]).toContain(losarDay - gutorDay);
  });

  describe("Obon, a festival of four days", () => {
    const days = observancesBetween("japan", "2027-08-01", "2027-08-31").filter(
      ({ id }) => id === "obon",
    );

    it("is listed on each day", () => {
      expect(days.map(({ date }) => date)).toEqual([
        "2027-08-13",
        "2027-08-14",
        "2027-08-15",
        "2027-08-16",
      ]);
    });

    it("is a continuation from its second day", () => {
      expect(days.map(({ isContinuation }) => isContinuation)).toEqual([false, true, true, true]);
    });

    it("is in a day set on its first day only", () => {
      expect(days.map(({ daySetIds }) => daySetIds)).toEqual([["festivals"], [], [], []]);
    });
  });

  it.each([
    ["china", "观世音菩萨圣诞"],
    ["taiwan", "觀世音菩薩聖誕"],
  ] as const)("names Guanyin's birthday in the characters of %s", (traditionId, expected) => {
    expect(findObservance(traditionId, "guanyin-birthday", 2027).nativeName).toBe(expected);
  });
});
