import type { LanguageCode } from "../src/i18n/languages";

export type DateStyle = "full" | "long" | "dayMonth" | "monthYear";

/** Lists are pipe-separated, from January and from Sunday. */
type DateFormatOverride = {
  digits?: string;
  months?: string;
  narrowWeekdays?: string;
  patterns?: Partial<Record<DateStyle, string>>;
  time12?: string;
};

const MONTH_NUMBERS = "1|2|3|4|5|6|7|8|9|10|11|12";
const SPACED_HAN_WEEKDAY = { patterns: { full: "{year}年{month}月{day}日 {weekday}" } };

/** Where CLDR is ambiguous beside a lunar date, or terser than printed calendars. */
export const DATE_FORMAT_OVERRIDES: Partial<Record<LanguageCode, DateFormatOverride>> = {
  // CLDR gives Gregorian months the names of the lunar months, such as Vesak for May.
  si: {
    months: "ජනවාරි|පෙබරවාරි|මාර්තු|අප්‍රේල්|මැයි|ජූනි|ජූලි|අගෝස්තු|සැප්තැම්බර්|ඔක්තෝබර්|නොවැම්බර්|දෙසැම්බර්",
  },
  fil: { narrowWeekdays: "L|L|M|M|H|B|S" },
  my: {
    narrowWeekdays: "နွေ|လာ|ဂါ|ဟူး|တေး|ကြာ|နေ",
    patterns: {
      full: "{year} ခုနှစ် {month}လ {day} ရက်၊ {weekday}နေ့",
      long: "{year} ခုနှစ် {month}လ {day} ရက်",
      dayMonth: "{month}လ {day} ရက်",
      monthYear: "{year} {month}လ",
    },
  },
  km: {
    narrowWeekdays: "អា|ច|អ|ពុ|ព្រ|សុ|ស",
    patterns: { full: "ថ្ងៃ{weekday} ទី{day} ខែ{month} ឆ្នាំ{year}" },
  },
  lo: { patterns: { full: "{weekday} ທີ {day} {month} {year}" } },
  // Without ཕྱི or སྤྱི, a month reads as a month of the lunar calendar.
  bo: {
    months: MONTH_NUMBERS,
    patterns: {
      full: "ཕྱི་ལོ་{year} ཟླ་{month} ཚེས་{day} {weekday}",
      long: "ཕྱི་ལོ་{year} ཟླ་{month} ཚེས་{day}",
      dayMonth: "ཕྱི་ཟླ་{month} ཚེས་{day}",
      monthYear: "ཕྱི་ལོ་{year} ཟླ་{month}",
    },
    time12: "{dayPeriod} {hour}:{minute}",
  },
  dz: {
    // Tibetan digits are kept for the lunar day, which shares each calendar cell.
    digits: "0123456789",
    months: MONTH_NUMBERS,
    narrowWeekdays: "ཟླ|མིར|ལྷག|ཕུར|སངས|སྤེན|ཉི",
    patterns: {
      full: "སྤྱི་ལོ་{year} ཟླ་{month} ཚེས་{day} {weekday}",
      long: "སྤྱི་ལོ་{year} ཟླ་{month} ཚེས་{day}",
      dayMonth: "སྤྱི་ཟླ་{month} ཚེས་{day}",
      monthYear: "སྤྱི་ལོ་{year} ཟླ་{month}",
    },
    time12: "{dayPeriod} {hour}:{minute}",
  },
  mn: {
    months: MONTH_NUMBERS,
    patterns: {
      full: "{year} оны {month}-р сарын {day}, {weekday} гараг",
      long: "{year} оны {month}-р сарын {day}",
      dayMonth: "{month}-р сарын {day}",
      monthYear: "{year} оны {month}-р сар",
    },
  },
  "zh-Hans": SPACED_HAN_WEEKDAY,
  "zh-Hant": SPACED_HAN_WEEKDAY,
  ja: SPACED_HAN_WEEKDAY,
  ru: { narrowWeekdays: "вс|пн|вт|ср|чт|пт|сб", patterns: { monthYear: "{month} {year}" } },
  uk: { narrowWeekdays: "нд|пн|вт|ср|чт|пт|сб", patterns: { monthYear: "{month} {year}" } },
};
