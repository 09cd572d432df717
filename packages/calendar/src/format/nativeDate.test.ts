import { describe, expect, it } from "vitest";

import { addDays } from "../civilDate";
import { formatNativeDate, formatNativeMonths, getNativeLanguageTag } from "./nativeDate";

describe("formatNativeDate", () => {
  it.each([
    ["thailand", "2027-01-07", "แรม ๑๔", "แรม ๑๔ ค่ำ เดือนอ้าย ปีมะเมีย พ.ศ. ๒๕๗๐"],
    ["thailand", "2026-07-29", "ขึ้น ๑๕", "ขึ้น ๑๕ ค่ำ เดือนแปดหลัง ปีมะเมีย พ.ศ. ๒๕๖๙"],
    ["laos", "2027-01-07", "ແຮມ ໑໔", "ແຮມ ໑໔ ຄ່ຳ ເດືອນອ້າຍ ພ.ສ. ໒໕໗໐"],
    ["cambodia", "2027-01-07", "១៤រោច", "១៤រោច ខែមិគសិរ ឆ្នាំមមី អដ្ឋស័ក ព.ស. ២៥៧០"],
    ["myanmar", "2027-01-07", "လကွယ်", "သာသနာနှစ် ၂၅၇၀၊ ၁၃၈၈ ခု နတ်တော်လကွယ်"],
    ["myanmar", "2027-04-10", "လဆန်း ၄", "သာသနာနှစ် ၂၅၇၀၊ ၁၃၈၈ ခု နှောင်းတန်ခူးလဆန်း ၄ ရက်"],
    ["sri-lanka", "2027-01-22", "පුර 15", "බු.ව. 2570 දුරුතු පුර පසළොස්වක පෝය දිනය"],
    ["china", "2027-05-13", "初八", "佛历2571年 农历丁未年四月初八"],
    ["china", "2027-05-26", "廿一", "佛历2571年 农历丁未年四月廿一"],
    ["taiwan", "2025-07-25", "閏六月", "佛曆2569年 農曆乙巳年閏六月初一"],
    ["korea", "2027-05-13", "4.8", "불기 2571년 정미년 음력 4월 8일"],
    ["korea", "2025-07-25", "윤6.1", "불기 2569년 을사년 음력 윤6월 1일"],
    ["vietnam", "2027-05-13", "8", "mùng 8 tháng Tư năm Đinh Mùi, PL. 2570"],
    ["japan", "2027-05-13", "4/8", "令和9年 丁未 旧暦4月8日"],
    ["tibet", "2027-06-18", "༡༥", "བོད་ལོ་༢༡༥༤ མེ་མོ་ལུག་ལོ ཟླ་༤ ཚེས་༡༥"],
    ["bhutan", "2027-05-20", "༡༥", "མེ་མོ་ལུག་ལོ ཟླ་༤ ཚེས་༡༥"],
    ["mongolia", "2027-05-20", "15", "XVII жарны гал хонин жил, зуны тэргүүн сарын шинийн 15"],
  ] as const)("formats %s %s", (traditionId, date, cell, full) => {
    expect(formatNativeDate(traditionId, date)).toEqual({ cell, full });
  });

  it.each([
    ["thailand", "ปีมะแม", "2027-04-07"],
    ["cambodia", "ឆ្នាំមមី", "2026-04-14"],
    ["cambodia", "អដ្ឋស័ក", "2026-04-16"],
    ["cambodia", "២៥៧០", "2026-05-02"],
    ["myanmar", "၁၃၈၉", "2027-04-17"],
    ["china", "丁未", "2027-02-06"],
    ["vietnam", "PL. 2571", "2027-05-21"],
    ["japan", "令和元年", "2019-05-01"],
  ] as const)("changes the year label of %s to %s on %s", (traditionId, label, date) => {
    expect(formatNativeDate(traditionId, addDays(date, -1)).full).not.toContain(label);
    expect(formatNativeDate(traditionId, date).full).toContain(label);
  });
});

describe("formatNativeMonths", () => {
  it.each([
    ["2027-05-01", "三月 – 四月"],
    ["2027-05-06", "四月"],
  ])("names the months from %s to the end of May", (from, expected) => {
    expect(formatNativeMonths("china", from, "2027-05-31")).toBe(expected);
  });
});

describe("getNativeLanguageTag", () => {
  it("distinguishes the two Chinese scripts", () => {
    expect(getNativeLanguageTag("singapore-malaysia")).toBe("zh-Hans");
    expect(getNativeLanguageTag("hong-kong-macau")).toBe("zh-Hant");
  });
});
