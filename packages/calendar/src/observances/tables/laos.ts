import { markProvisional, defineLunarDay } from "../dateRules";
import type { ObservanceTable } from "../tableTypes";
import { isLeapDayDisputed } from "./thailand";
import { createUposathaRows, findSolarNewYear, RAINS_RETREAT } from "./theravada";

// The government announces the days each year.
const findPiMai = markProvisional(findSolarNewYear);

export const LAOS = {
  monthlyKind: "uposatha",
  monthlyDays: createUposathaRows({ name: "van-sin", native: "ວັນສິນ" }),
  defaultSets: ["four-uposathas"],
  festivals: [
    { id: "magha-puja", rule: defineLunarDay(3, 15), native: "ບຸນມາຂະບູຊາ" },
    { id: "new-year", name: "pi-mai", about: "songkran", rule: findPiMai, native: "ບຸນປີໃໝ່" },
    { id: "vesak", rule: defineLunarDay(6, 15), native: "ບຸນວິສາຂະບູຊາ" },
    { id: "asalha-puja", rule: defineLunarDay(8, 15, "last") },
    { id: "rains-start", rule: defineLunarDay(8, 15, "last"), native: "ບຸນເຂົ້າພັນສາ" },
    { id: "khao-padap-din", rule: defineLunarDay(9, 29), native: "ບຸນຫໍ່ເຂົ້າປະດັບດິນ" },
    { id: "khao-salak", rule: defineLunarDay(10, 15), native: "ບຸນຫໍ່ເຂົ້າສະຫຼາກ" },
    { id: "rains-end", rule: defineLunarDay(11, 15), native: "ບຸນອອກພັນສາ" },
    { id: "boat-racing", rule: defineLunarDay(11, 16), native: "ບຸນຊ່ວງເຮືອ" },
    { id: "kathina", rule: defineLunarDay(11, 16), native: "ບຸນກະຖິນ" },
    { id: "that-luang", rule: defineLunarDay(12, 15), native: "ບຸນທາດຫລວງ" },
  ],
  retreats: [RAINS_RETREAT],
  isProvisionalDate: isLeapDayDisputed,
} as const satisfies ObservanceTable;
