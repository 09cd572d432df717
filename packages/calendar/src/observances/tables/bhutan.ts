import { getDaysInMonth } from "../../civilDate";
import { getJulianDay } from "../../julianDay";
import { BHUTANESE_NYILO_DATES } from "../../proclamations";
import {
  applyProclamations,
  markProvisional,
  onGregorianDay,
  onLunarDay,
  onRegularDay,
  spanDays,
  type YearlyRule,
} from "../dateRules";
import type { ObservanceTable } from "../tableTypes";
import { onFirstDayOfYear, TIBET } from "./tibet";

// Both solar holidays are announced each year. These rules describe the recent announcements.
const onNyilo = applyProclamations(markProvisional(onGregorianDay(1, 2)), BHUTANESE_NYILO_DATES);
const onBlessedRainyDay: YearlyRule = (_calendar, year) => {
  const precedesLeapYear = getDaysInMonth(year + 1, 2) === 29;
  return { julianDay: getJulianDay(year, 9, precedesLeapYear ? 24 : 23), provisional: true };
};

export const BHUTAN = {
  ...TIBET,
  festivals: [
    { id: "nyilo", rule: onNyilo },
    { id: "losar", rule: onFirstDayOfYear, native: "ལོ་གསར" },
    { id: "chotrul-duchen", rule: onRegularDay(1, 15), native: "ཆོ་འཕྲུལ་དུས་ཆེན" },
    { id: "zhabdrung-kuchoe", rule: onRegularDay(3, 10), native: "ཞབས་དྲུང་སྐུ་མཆོད" },
    { id: "saga-dawa-duchen", rule: onRegularDay(4, 15), native: "ས་ག་ཟླ་བ་དུས་ཆེན" },
    { id: "guru-rinpoche-birthday", rule: onRegularDay(5, 10), native: "གུ་རུ་རིན་པོ་ཆེའི་འཁྲུངས་སྐར" },
    { id: "chokhor-duchen", rule: onRegularDay(6, 4), native: "ཆོས་འཁོར་དུས་ཆེན" },
    { id: "summer-retreat-start", rule: onRegularDay(6, 16), native: "དབྱར་གནས" },
    { id: "summer-retreat-end", rule: onRegularDay(7, 30) },
    { id: "blessed-rainy-day", rule: onBlessedRainyDay },
    // Thimphu's two festivals are often announced a day off the rule.
    { id: "thimphu-drubchen", rule: markProvisional(onLunarDay(8, 6)) },
    { id: "thimphu-tshechu", rule: markProvisional(spanDays(onLunarDay(8, 10), 3)) },
    { id: "lhabab-duchen", rule: onRegularDay(9, 22), native: "ལྷ་བབས་དུས་ཆེན" },
    { id: "day-of-offering", rule: onRegularDay(12, 1) },
  ],
} as const satisfies ObservanceTable;
