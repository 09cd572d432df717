import { addDays, type IsoDate, toDayNumber } from "@pinegate/calendar/civilDate";

import { clamp } from "@/lib/clamp";
import type { PracticeTotals, TotalsByDate } from "@/lib/practice/practiceTotals";
import type { Accumulation } from "@/store/accumulations";

const AVERAGE_WINDOW_DAYS = 30;
const MAX_FORECAST_DAYS = 100 * 365;

export type AccumulationProgress = {
  count: number;
  remainingCount: number;
  dailyAverage: number;
  /** null when the target is reached, or recent practice is too little for a forecast. */
  finishDate: IsoDate | null;
};

function getDayCount(totals: PracticeTotals | undefined, phraseId: string | null): number {
  return (phraseId === null ? totals?.byType.bow?.count : totals?.countByPhraseId[phraseId]) ?? 0;
}

export function computeProgress(
  { phraseId, targetCount, openingCount, startDate }: Accumulation,
  totalsByDate: TotalsByDate,
  today: IsoDate,
): AccumulationProgress {
  // Today joins the average once it has a count, so that the forecast does not slip each morning.
  const windowEnd = getDayCount(totalsByDate[today], phraseId) > 0 ? today : addDays(today, -1);
  const elapsedDayCount = toDayNumber(windowEnd) - toDayNumber(startDate) + 1;
  const windowDayCount = clamp(elapsedDayCount, 1, AVERAGE_WINDOW_DAYS);
  const windowStart = addDays(windowEnd, 1 - windowDayCount);

  let count = openingCount;
  let windowCount = 0;
  for (const [date, totals] of Object.entries(totalsByDate)) {
    if (date < startDate) continue;
    const dayCount = getDayCount(totals, phraseId);
    count += dayCount;
    if (date >= windowStart && date <= windowEnd) windowCount += dayCount;
  }

  const remainingCount = Math.max(0, targetCount - count);
  const remainingDayCount = Math.ceil((remainingCount * windowDayCount) / windowCount);
  const hasForecast = remainingCount > 0 && remainingDayCount <= MAX_FORECAST_DAYS;
  return {
    count,
    remainingCount,
    dailyAverage: windowCount / windowDayCount,
    finishDate: hasForecast ? addDays(windowEnd, remainingDayCount) : null,
  };
}
