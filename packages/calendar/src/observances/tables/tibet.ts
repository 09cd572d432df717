import { getItem } from "../../getItem";
import { findLeapMonth, markProvisional, defineLunarDay, type YearlyRule } from "../dateRules";
import type { ObservanceTable } from "../tableTypes";
import { SUMMER_RETREAT } from "./china";

/** The year's first civil day, even if it is numbered 2 or lies in a leap month. */
export const findFirstDayOfYear: YearlyRule = (calendar, year) => ({
  julianDay: getItem(calendar.getMonths(year), 0).firstDay,
});

/** Printed calendars keep a festival in the first of a doubled month, though it is the leap one. */
const defineTibetanDay = (month: number, day: number) => defineLunarDay(month, day, "first");

/** A doubled month 6 stretches the 45-day retreat by a month, so monasteries move one end. */
function defineRetreatDay(month: number, day: number): YearlyRule {
  return markProvisional(
    defineTibetanDay(month, day),
    (calendar, year) => findLeapMonth(calendar, year)?.number === 6,
  );
}

export const TIBET = {
  monthlyKind: "uposatha",
  monthlyDays: [
    {
      id: "medicine-buddha-day",
      name: "tara-day",
      about: "tara-day",
      day: 8,
      sets: ["precept-days"],
    },
    { id: "guru-rinpoche-day", day: 10, sets: ["offering-days"] },
    {
      id: "full-moon",
      about: "tibetan-full-moon",
      day: 15,
      sets: ["precept-days", "new-and-full-moon"],
    },
    { id: "dakini-day", day: 25, sets: ["offering-days"] },
    { id: "protector-day", day: 29, sets: ["offering-days"] },
    {
      id: "new-moon",
      about: "shakyamuni-day",
      day: 30,
      sets: ["precept-days", "new-and-full-moon"],
    },
  ],
  defaultSets: ["precept-days", "offering-days"],
  festivals: [
    { id: "losar", rule: findFirstDayOfYear, native: "ལོ་གསར" },
    { id: "chotrul-duchen", rule: defineTibetanDay(1, 15), native: "ཆོ་འཕྲུལ་དུས་ཆེན" },
    { id: "buddha-birthday", about: "tibetan-buddha-birthday", rule: defineTibetanDay(4, 7) },
    { id: "saga-dawa-duchen", rule: defineTibetanDay(4, 15), native: "ས་ག་ཟླ་བ་དུས་ཆེན" },
    { id: "dzamling-chisang", rule: defineTibetanDay(5, 15), native: "འཛམ་གླིང་སྤྱི་བསང" },
    { id: "chokhor-duchen", rule: defineTibetanDay(6, 4), native: "ཆོས་འཁོར་དུས་ཆེན" },
    { id: "summer-retreat-start", rule: defineRetreatDay(6, 16), native: "དབྱར་གནས" },
    { id: "summer-retreat-end", rule: defineRetreatDay(7, 30) },
    { id: "lhabab-duchen", rule: defineTibetanDay(9, 22), native: "ལྷ་བབས་དུས་ཆེན" },
    { id: "ganden-ngamchoe", rule: defineTibetanDay(10, 25), native: "དགའ་ལྡན་ལྔ་མཆོད" },
    // Gutor closes the year, so it takes the second of a doubled month 12.
    { id: "gutor", rule: defineLunarDay(12, 29, "last"), native: "དགུ་གཏོར" },
  ],
  retreats: [SUMMER_RETREAT],
} as const satisfies ObservanceTable;
