// Wrong dates that users of other programs reported. The last column is the report on GitHub.
import { describe, expect, it } from "vitest";

import { formatNativeDate, getMoonPhase } from "../src";
import { findObservance, formatMonthAndDay } from "./helpers";

describe("dates reported wrong elsewhere", () => {
  it.each([
    ["cambodia", "2026-06-29", "8/15", "danhhong/khmer_lunar_date#3"],
    ["cambodia", "2021-06-10", "8/1", "ThyrithSor/momentkh#7"],
    ["china", "2025-04-27", "3/30", "lvgl/lvgl#9783"],
    ["china", "2033-12-22", "L11/1", "6tail/lunar-go#5"],
    ["china", "2033-08-25", "8/1", "ytliu0/ChineseCalendar#5"],
    ["china", "2020-05-23", "L4/1", "jinchenma94/bazi-skill#25"],
    ["vietnam", "2019-04-14", "3/10", "holidays/definitions#150"],
    ["china", "2034-01-01", "L11/11", "hungtcs/traditional-chinese-calendar-database#27"],
    ["china", "2027-02-09", "1/4", "huanghaibin-dev/CalendarView#853"],
  ] as const)("%s converts %s to %s (%s)", (traditionId, date, expected, _report) => {
    expect(formatMonthAndDay(traditionId, date)).toBe(expected);
  });

  it.each([
    ["cambodia", "new-year", "2026-04-14", "HELMAB/chhankitek#30"],
    ["cambodia", "new-year", "2032-04-13", "ThyrithSor/momentkh#11"],
    ["sri-lanka", "vesak", "2026-05-30", "Dilshan-H/srilanka-holidays#69"],
    ["korea", "buddha-birthday", "2023-05-27", "workalendar/workalendar#749"],
    ["korea", "buddha-birthday", "2025-05-05", "vacanza/holidays#2310"],
    ["hong-kong-macau", "buddha-birthday", "2025-05-05", "vacanza/holidays#2310"],
    ["singapore-malaysia", "vesak-malaysia", "2026-05-31", "vacanza/holidays#3139"],
    ["singapore-malaysia", "vesak", "2023-06-02", "commenthol/date-holidays#387 and #397"],
    ["bhutan", "day-of-offering", "2031-01-23", "vacanza/holidays#3330"],
  ] as const)("%s starts %s on %s (%s)", (traditionId, id, date, _report) => {
    expect(findObservance(traditionId, id, Number(date.slice(0, 4))).date).toBe(date);
  });

  it.each([
    ["cambodia", "2026-06-29", "ខែបឋមាសាឍ", "danhhong/khmer_lunar_date#3"],
    ["cambodia", "2020-11-16", "ព.ស. ២៥៦៤", "ThyrithSor/momentkh#8"],
    ["myanmar", "2022-04-20", "သာသနာနှစ် ၂၅၆၅", "yan9a/mmcal#9"],
    ["myanmar", "2018-03-17", "၁၃၇၉ ခု နှောင်းတန်ခူးလဆန်း ၁ ရက်", "chanmratekoko/mmcalendar#1"],
    ["myanmar", "2023-07-01", "ပဝါဆို", "chanmratekoko/mmcalendar#4"],
    ["myanmar", "2023-08-01", "ဒုဝါဆို", "chanmratekoko/mmcalendar#4"],
  ] as const)("%s formats %s with %s (%s)", (traditionId, date, expected, _report) => {
    expect(formatNativeDate(traditionId, date).full).toContain(expected);
  });

  it("keeps a gazetted Poya that precedes the true full moon (spatie/holidays#136)", () => {
    expect(getMoonPhase("2016-04-21")).toBeLessThan(0.48);
    expect(findObservance("sri-lanka", "bak-poya", 2016).date).toBe("2016-04-21");
  });
});
