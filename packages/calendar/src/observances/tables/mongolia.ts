import { onLunarDay, onRegularDay } from "../dateRules";
import type { ObservanceTable } from "../tableTypes";
import { onFirstDayOfYear, TIBET } from "./tibet";

export const MONGOLIA = {
  ...TIBET,
  defaultSets: ["precept-days"],
  festivals: [
    { id: "tsagaan-sar", rule: onFirstDayOfYear, native: "Цагаан сар" },
    { id: "chotrul-duchen", rule: onRegularDay(1, 15) },
    {
      id: "saga-dawa-duchen",
      name: "ikh-duichen",
      rule: onRegularDay(4, 15),
      native: "Бурхан багшийн Их дүйчэн өдөр",
    },
    { id: "chokhor-duchen", rule: onRegularDay(6, 4) },
    { id: "summer-retreat-start", rule: onRegularDay(6, 16) },
    { id: "summer-retreat-end", rule: onRegularDay(7, 30) },
    { id: "lhabab-duchen", rule: onRegularDay(9, 22) },
    { id: "ganden-ngamchoe", rule: onRegularDay(10, 25), native: "Зулын 25" },
    { id: "bituun", rule: onLunarDay(12, -1, "last"), native: "Битүүн" },
  ],
} as const satisfies ObservanceTable;
