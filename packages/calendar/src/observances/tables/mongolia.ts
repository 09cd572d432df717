import { defineLunarDay, defineRegularDay } from "../dateRules";
import type { ObservanceTable } from "../tableTypes";
import { findFirstDayOfYear, TIBET } from "./tibet";

export const MONGOLIA = {
  ...TIBET,
  defaultSets: ["precept-days"],
  festivals: [
    { id: "tsagaan-sar", rule: findFirstDayOfYear, native: "Цагаан сар" },
    { id: "chotrul-duchen", rule: defineRegularDay(1, 15) },
    {
      id: "saga-dawa-duchen",
      name: "ikh-duichen",
      rule: defineRegularDay(4, 15),
      native: "Бурхан багшийн Их дүйчэн өдөр",
    },
    { id: "chokhor-duchen", rule: defineRegularDay(6, 4) },
    { id: "summer-retreat-start", rule: defineRegularDay(6, 16) },
    { id: "summer-retreat-end", rule: defineRegularDay(7, 30) },
    { id: "lhabab-duchen", rule: defineRegularDay(9, 22) },
    { id: "ganden-ngamchoe", rule: defineRegularDay(10, 25), native: "Зулын 25" },
    { id: "bituun", rule: defineLunarDay(12, -1, "last"), native: "Битүүн" },
  ],
} as const satisfies ObservanceTable;
