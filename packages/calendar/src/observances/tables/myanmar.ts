import { getMyanmarNewYearDay } from "../../engines/burmese";
import { defineLunarDay, type YearlyRule } from "../dateRules";
import type { ObservanceTable } from "../tableTypes";
import { createUposathaRows, RAINS_RETREAT } from "./theravada";

const findNewYearDay: YearlyRule = (_calendar, year) => ({ julianDay: getMyanmarNewYearDay(year) });

export const MYANMAR = {
  monthlyKind: "uposatha",
  monthlyDays: createUposathaRows({ native: "ဥပုသ်" }),
  defaultSets: ["four-uposathas"],
  festivals: [
    {
      id: "new-year",
      name: "myanmar-new-year",
      about: "songkran",
      rule: findNewYearDay,
      native: "နှစ်ဆန်းတစ်ရက်နေ့",
    },
    { id: "vesak", rule: defineLunarDay(2, 15), native: "ကဆုန်လပြည့်နေ့" },
    { id: "mahasamaya-day", rule: defineLunarDay(3, 15), native: "နယုန်လပြည့်နေ့" },
    {
      id: "asalha-puja",
      name: "dhammacakka-day",
      rule: defineLunarDay(4, 15),
      native: "ဝါဆိုလပြည့်နေ့",
    },
    { id: "rains-start", rule: defineLunarDay(4, 16) },
    { id: "metta-day", rule: defineLunarDay(5, 15), native: "ဝါခေါင်လပြည့်နေ့" },
    { id: "rains-end", name: "thadingyut", rule: defineLunarDay(7, 15), native: "သီတင်းကျွတ်လပြည့်နေ့" },
    { id: "kathina", rule: defineLunarDay(7, 16), native: "ကထိန်" },
    { id: "tazaungdaing", rule: defineLunarDay(8, 15), native: "တန်ဆောင်တိုင်" },
    { id: "tabaung", rule: defineLunarDay(12, 15), native: "တပေါင်းလပြည့်နေ့" },
  ],
  retreats: [RAINS_RETREAT],
} as const satisfies ObservanceTable;
