import { findLeapMonth, markProvisional, defineLunarDay, type YearlyRule } from "../dateRules";
import type { ObservanceTable } from "../tableTypes";
import { SUMMER_RETREAT } from "./china";

const TWO = "new-and-full-moon";
const FOUR = "four-fast-days";
const SIX = "six-fast-days";
const TEN = "ten-fast-days";

/** The sangha announces the retreat's dates in a year with a leap month. */
function defineRetreatDay(month: number, day: number): YearlyRule {
  return markProvisional(
    defineLunarDay(month, day),
    (calendar, year) => findLeapMonth(calendar, year) !== undefined,
  );
}

export const VIETNAM = {
  monthlyKind: "fast",
  monthlyDays: [
    { id: "new-moon", day: 1, sets: [TWO, FOUR, TEN], native: "Mùng một" },
    { id: "fast-day", day: 8, sets: [SIX, TEN], native: "Ngày chay" },
    { id: "fast-day", day: 14, sets: [FOUR, SIX, TEN], native: "Ngày chay" },
    { id: "full-moon", day: 15, sets: [TWO, FOUR, SIX, TEN], native: "Ngày rằm" },
    { id: "fast-day", day: 18, sets: [TEN], native: "Ngày chay" },
    { id: "fast-day", day: 23, sets: [SIX, TEN], native: "Ngày chay" },
    { id: "fast-day", day: 24, sets: [TEN], native: "Ngày chay" },
    { id: "fast-day", day: -3, sets: [TEN], native: "Ngày chay" },
    { id: "fast-day", day: -2, sets: [SIX, TEN], native: "Ngày chay" },
    { id: "fast-day", day: -1, sets: [FOUR, SIX, TEN], native: "Ngày chay" },
  ],
  defaultSets: [TWO],
  festivals: [
    { id: "new-year", name: "tet", rule: defineLunarDay(1, 1), native: "Tết Nguyên Đán" },
    { id: "maitreya-birthday", rule: defineLunarDay(1, 1), native: "Vía Phật Di Lặc" },
    { id: "first-full-moon", rule: defineLunarDay(1, 15), native: "Rằm tháng Giêng" },
    { id: "renunciation-day", rule: defineLunarDay(2, 8), native: "Phật Thích Ca xuất gia" },
    { id: "nirvana-day", rule: defineLunarDay(2, 15), native: "Phật Thích Ca nhập diệt" },
    { id: "guanyin-birthday", rule: defineLunarDay(2, 19), native: "Vía Quán Thế Âm đản sinh" },
    { id: "samantabhadra-birthday", rule: defineLunarDay(2, 21), native: "Vía Phổ Hiền" },
    { id: "manjushri-birthday", rule: defineLunarDay(4, 4), native: "Vía Văn Thù" },
    { id: "buddha-birthday", rule: defineLunarDay(4, 8), native: "Phật đản sinh" },
    { id: "vesak", rule: defineLunarDay(4, 15), native: "Đại lễ Phật Đản" },
    { id: "summer-retreat-start", rule: defineRetreatDay(4, 16), native: "An cư kiết hạ" },
    {
      id: "guanyin-enlightenment",
      rule: defineLunarDay(6, 19),
      native: "Vía Quán Thế Âm thành đạo",
    },
    { id: "mahasthamaprapta-birthday", rule: defineLunarDay(7, 13), native: "Vía Đại Thế Chí" },
    { id: "ullambana", rule: defineLunarDay(7, 15), native: "Lễ Vu Lan" },
    { id: "summer-retreat-end", rule: defineRetreatDay(7, 15), native: "Tự tứ" },
    { id: "ksitigarbha-birthday", rule: defineLunarDay(7, 30), native: "Vía Địa Tạng" },
    { id: "guanyin-renunciation", rule: defineLunarDay(9, 19), native: "Vía Quán Thế Âm xuất gia" },
    { id: "medicine-buddha-birthday", rule: defineLunarDay(9, 30), native: "Vía Phật Dược Sư" },
    { id: "amitabha-birthday", rule: defineLunarDay(11, 17), native: "Vía Phật A Di Đà" },
    { id: "bodhi-day", rule: defineLunarDay(12, 8), native: "Phật Thích Ca thành đạo" },
  ],
  retreats: [SUMMER_RETREAT],
} as const satisfies ObservanceTable;
