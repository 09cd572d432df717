import { markProvisional, onLunarDay } from "../dateRules";
import type { ObservanceTable } from "../tableTypes";
import { isLeapDayDisputed } from "./thailand";
import { createUposathaRows, onSolarNewYear, RAINS_RETREAT } from "./theravada";

// The government announces the days each year.
const onPiMai = markProvisional(onSolarNewYear);

export const LAOS = {
  monthlyKind: "uposatha",
  monthlyDays: createUposathaRows({ name: "van-sin", native: "ວັນສິນ" }),
  defaultSets: ["four-uposathas"],
  festivals: [
    { id: "magha-puja", rule: onLunarDay(3, 15), native: "ບຸນມາຂະບູຊາ" },
    { id: "new-year", name: "pi-mai", about: "songkran", rule: onPiMai, native: "ບຸນປີໃໝ່" },
    { id: "vesak", rule: onLunarDay(6, 15), native: "ບຸນວິສາຂະບູຊາ" },
    { id: "asalha-puja", rule: onLunarDay(8, 15, "last") },
    { id: "rains-start", rule: onLunarDay(8, 15, "last"), native: "ບຸນເຂົ້າພັນສາ" },
    { id: "khao-padap-din", rule: onLunarDay(9, 29), native: "ບຸນຫໍ່ເຂົ້າປະດັບດິນ" },
    { id: "khao-salak", rule: onLunarDay(10, 15), native: "ບຸນຫໍ່ເຂົ້າສະຫຼາກ" },
    { id: "rains-end", rule: onLunarDay(11, 15), native: "ບຸນອອກພັນສາ" },
    { id: "boat-racing", rule: onLunarDay(11, 16), native: "ບຸນຊ່ວງເຮືອ" },
    { id: "kathina", rule: onLunarDay(11, 16), native: "ບຸນກະຖິນ" },
    { id: "that-luang", rule: onLunarDay(12, 15), native: "ບຸນທາດຫລວງ" },
  ],
  retreats: [RAINS_RETREAT],
  isProvisionalDate: isLeapDayDisputed,
} as const satisfies ObservanceTable;
