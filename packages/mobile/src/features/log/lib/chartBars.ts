import type { IsoDate } from "@pinegate/calendar/civilDate";

import { PRACTICE_TYPES, type PracticeType } from "@/lib/practice/practiceSession";
import type { TotalsByDate } from "@/lib/practice/practiceTotals";

/** `time` stacks the seconds of every type. The others show one type's count. */
export const CHART_METRICS = ["time", "bow", "mala", "moktak"] as const;
export type ChartMetric = (typeof CHART_METRICS)[number];

export type ChartBar = {
  date: IsoDate;
  total: number;
  segments: { type: PracticeType; value: number }[];
};

export function buildChartBars(
  dates: IsoDate[],
  totalsByDate: TotalsByDate,
  metric: ChartMetric,
): ChartBar[] {
  const types = metric === "time" ? PRACTICE_TYPES : [metric];
  const field = metric === "time" ? "durationSec" : "count";
  return dates.map((date) => {
    const segments = types
      .map((type) => ({ type, value: totalsByDate[date]?.byType[type]?.[field] ?? 0 }))
      .filter(({ value }) => value > 0);
    return { date, segments, total: segments.reduce((sum, { value }) => sum + value, 0) };
  });
}

/** The first metric that has a bar. Counts entered without minutes leave `time` empty. */
export function getDefaultMetric(dates: IsoDate[], totalsByDate: TotalsByDate): ChartMetric {
  const hasBars = (metric: ChartMetric) =>
    buildChartBars(dates, totalsByDate, metric).some(({ total }) => total > 0);
  return CHART_METRICS.find(hasBars) ?? "time";
}
