import { addDays, getWeekday, type IsoDate } from "@pinegate/calendar/civilDate";

import { getFirstDate, getIsoMonth, type IsoMonth } from "./isoMonth";

/** `firstWeekday` is 0 for Sunday through 6 for Saturday. */
export function getWeekDates(date: IsoDate, firstWeekday: number): IsoDate[] {
  const weekStart = addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
  return Array.from({ length: 7 }, (_, dayIndex) => addDays(weekStart, dayIndex));
}

/** Returns rows of seven cells. A cell outside `month` is null. */
export function buildMonthWeeks(month: IsoMonth, firstWeekday: number): (IsoDate | null)[][] {
  const weeks = Array.from({ length: 6 }, (_, weekIndex) =>
    getWeekDates(addDays(getFirstDate(month), weekIndex * 7), firstWeekday).map((date) =>
      getIsoMonth(date) === month ? date : null,
    ),
  );
  return weeks.filter((week) => week.some((date) => date !== null));
}
