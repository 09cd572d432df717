import { MS_PER_DAY } from "@/lib/timeUnits";

const NEWEST_START_MS = Date.UTC(2026, 11, 31, 20);

/** An export with `sessionCount` distinct sessions, spread evenly over `dayCount` days. */
export function buildInsightTimerCsv(sessionCount: number, dayCount = 3650): string {
  const rows = Array.from({ length: sessionCount }, (_, index) => {
    const start = new Date(NEWEST_START_MS - (index * dayCount * MS_PER_DAY) / sessionCount);
    const [year, month, day, time] = start.toISOString().split(/[-T.]/);
    return `${month}/${day}/${year} ${time},0:${5 + (index % 50)}:${index % 60},,Meditation`;
  });
  return ["Started At,Duration,Preset,Activity", ...rows].join("\r\n");
}
