// Dates on which an authority departed from the arithmetic. Each entry names its source.
import type { IsoDate } from "./civilDate";

/** Proclaimed Gregorian dates of one festival, by year. */
export type ProclaimedDates = Record<number, { month: number; day: number }>;

/** Gazetted full-moon Poyas, by calculated date. */
export const GAZETTED_POYAS: Record<IsoDate, IsoDate> = {
  // Unduvap Poya, from the list of gazetted Poyas in vacanza/holidays.
  "2015-12-25": "2015-12-24",
  // Esala Poya, from the same list. The lunar day opens within a minute of the 18:00 cut-off.
  "2024-07-21": "2024-07-20",
};

/** Sri Lankan years whose Adhi month comes one lunation early, which postpones Vesak. */
export const POSTPONED_VESAK_YEARS = [
  // Gazette 2485/14 moved Vesak from 1 May to 30 May.
  2026,
];

/** The range that Sri Lanka's gazetted Poya lists cover. Dates outside it are provisional. */
export const GAZETTED_POYA_RANGE = { from: "2003-01-01", to: "2027-12-31" };

export const LAST_PUBLISHED_MALAYSIAN_YEAR = 2026;

export const MALAYSIAN_WESAK_DATES: ProclaimedDates = {
  // The federal holiday, reported in https://github.com/vacanza/holidays/issues/3139.
  2026: { month: 5, day: 31 },
};

/** Bhutan's announced holidays, as listed in vacanza/holidays. */
export const BHUTANESE_NYILO_DATES: ProclaimedDates = {
  2019: { month: 1, day: 3 },
  2022: { month: 1, day: 1 },
};

/** Postponed for COVID-19: http://news.bbsi.co.kr/news/articleView.html?idxno=981175. */
export const KOREAN_SUMMER_RETREAT_START_DATES: ProclaimedDates = { 2020: { month: 6, day: 6 } };
export const KOREAN_SUMMER_RETREAT_END_DATES: ProclaimedDates = { 2020: { month: 9, day: 2 } };

/** Days added to the full moon of Second Waso, by Myanmar year. */
export const WASO_FULL_MOON_OFFSETS: Record<number, number> = {
  // 2015, from the exception table of yan9a/mmcal.
  1377: 1,
};

/** Whether a Thai year has a leap day, for each year in which that differs from the formula. */
export const THAI_LEAP_DAY_OVERRIDES: Record<number, boolean> = {};

/**
 * The Thai almanac table in vacanza/holidays places the leap days of 2030 and 2041 and the leap
 * month of 2042 later than the formula does, so these dates may be announced earlier.
 */
export const THAI_DISPUTED_RANGES = [
  { from: "2030-06-29", to: "2032-07-07" },
  { from: "2041-06-27", to: "2043-07-06" },
];
