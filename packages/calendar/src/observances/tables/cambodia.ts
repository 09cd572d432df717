import { defineLunarDay } from "../dateRules";
import type { ObservanceTable } from "../tableTypes";
import { createUposathaRows, findSolarNewYear, RAINS_RETREAT } from "./theravada";

export const CAMBODIA = {
  monthlyKind: "uposatha",
  monthlyDays: createUposathaRows({ name: "thngai-sel", native: "ថ្ងៃសីល" }),
  defaultSets: ["four-uposathas"],
  festivals: [
    { id: "magha-puja", rule: defineLunarDay(3, 15), native: "មាឃបូជា" },
    {
      id: "new-year",
      name: "khmer-new-year",
      about: "songkran",
      rule: findSolarNewYear,
      native: "ចូលឆ្នាំថ្មី",
    },
    { id: "vesak", rule: defineLunarDay(6, 15), native: "វិសាខបូជា" },
    { id: "royal-ploughing", rule: defineLunarDay(6, 19), native: "ច្រត់ព្រះនង្គ័ល" },
    { id: "asalha-puja", rule: defineLunarDay(8, 15, "last"), native: "អាសាឡ្ហបូជា" },
    { id: "rains-start", rule: defineLunarDay(8, 16, "last"), native: "ចូលវស្សា" },
    { id: "kan-ben", rule: defineLunarDay(10, 16), native: "កាន់បិណ្ឌ" },
    { id: "pchum-ben", rule: defineLunarDay(10, 30), native: "ភ្ជុំបិណ្ឌ" },
    { id: "rains-end", rule: defineLunarDay(11, 15), native: "ចេញវស្សា" },
    { id: "kathina", rule: defineLunarDay(11, 16), native: "កឋិន" },
    { id: "water-festival", rule: defineLunarDay(12, 15), native: "បុណ្យអុំទូក" },
  ],
  retreats: [RAINS_RETREAT],
} as const satisfies ObservanceTable;
