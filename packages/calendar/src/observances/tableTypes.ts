import type { IsoDate } from "../civilDate";
import type { Calendar } from "../engines/calendar";
import type { DateRule } from "./dateRules";

/** The sets of days that a user can pick for reminders. */
export const DAY_SET_IDS = [
  "festivals",
  "new-and-full-moon",
  "four-uposathas",
  "four-fast-days",
  "six-fast-days",
  "ten-fast-days",
  "main-monthly-days",
  "other-monthly-days",
  "precept-days",
  "offering-days",
] as const;

export type DaySetId = (typeof DAY_SET_IDS)[number];

export type ObservanceRow = {
  id: string;
  /** Keys under `observances` in the string catalogue. Both default to `id`. */
  name?: string;
  about?: string;
  native?: string;
};

type FestivalRow = ObservanceRow & { rule: DateRule };

type MonthlyRow = ObservanceRow & {
  /** The day's number. A negative one counts from the month's end, so -1 is its last day. */
  day: number;
  /** Restricts the row to months of this length. */
  monthLength?: 29 | 30;
  sets: readonly DaySetId[];
};

export type RetreatRow = {
  id: "rains" | "summer" | "winter" | "rohatsu";
  /** Ids of the festivals on the retreat's first and last days. */
  startId: string;
  endId: string;
};

export type ObservanceTable = {
  monthlyKind: "uposatha" | "fast";
  monthlyDays: readonly MonthlyRow[];
  /** Defaults to the tradition's lunar calendar. */
  monthlyCalendar?: Calendar;
  /** The monthly sets that reminders start with. */
  defaultSets: readonly DaySetId[];
  festivals: readonly FestivalRow[];
  retreats: readonly RetreatRow[];
  /** Marks every observance of a date as provisional. */
  isProvisionalDate?: (date: IsoDate) => boolean;
  convertNativeName?: (name: string) => string;
};
