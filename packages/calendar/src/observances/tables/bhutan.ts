import { getDaysInMonth } from "../../civilDate";
import { getJulianDay } from "../../julianDay";
import { BHUTANESE_NYILO_DATES } from "../../proclamations";
import {
  applyProclamations,
  markProvisional,
  defineGregorianDay,
  defineLunarDay,
  defineRegularDay,
  spanDays,
  type YearlyRule,
} from "../dateRules";
import type { ObservanceTable } from "../tableTypes";
import { findFirstDayOfYear, TIBET } from "./tibet";

// Both solar holidays are announced each year. These rules describe the recent announcements.
const findNyilo = applyProclamations(
  markProvisional(defineGregorianDay(1, 2)),
  BHUTANESE_NYILO_DATES,
);
const findBlessedRainyDay: YearlyRule = (_calendar, year) => {
  const precedesLeapYear = getDaysInMonth(year + 1, 2) === 29;
  return { julianDay: getJulianDay(year, 9, precedesLeapYear ? 24 : 23), provisional: true };
};

export const BHUTAN = {
  ...TIBET,
  festivals: [
    { id: "nyilo", rule: findNyilo },
    { id: "losar", rule: findFirstDayOfYear, native: "ལོ་གསར" },
    { id: "chotrul-duchen", rule: defineRegularDay(1, 15), native: "ཆོ་འཕྲུལ་དུས་ཆེན" },
    { id: "zhabdrung-kuchoe", rule: defineRegularDay(3, 10), native: "ཞབས་དྲུང་སྐུ་མཆོད" },
    { id: "saga-dawa-duchen", rule: defineRegularDay(4, 15), native: "ས་ག་ཟླ་བ་དུས་ཆེན" },
    { id: "guru-rinpoche-birthday", rule: defineRegularDay(5, 10), native: "གུ་རུ་རིན་པོ་ཆེའི་འཁྲུངས་སྐར" },
    { id: "chokhor-duchen", rule: defineRegularDay(6, 4), native: "ཆོས་འཁོར་དུས་ཆེན" },
    { id: "summer-retreat-start", rule: defineRegularDay(6, 16), native: "དབྱར་གནས" },
    { id: "summer-retreat-end", rule: defineRegularDay(7, 30) },
    { id: "blessed-rainy-day", rule: findBlessedRainyDay },
    // Thimphu's two festivals are often announced a day off the rule.
    { id: "thimphu-drubchen", rule: markProvisional(defineLunarDay(8, 6)) },
    { id: "thimphu-tshechu", rule: markProvisional(spanDays(defineLunarDay(8, 10), 3)) },
    { id: "lhabab-duchen", rule: defineRegularDay(9, 22), native: "ལྷ་བབས་དུས་ཆེན" },
    { id: "day-of-offering", rule: defineRegularDay(12, 1) },
  ],
} as const satisfies ObservanceTable;
