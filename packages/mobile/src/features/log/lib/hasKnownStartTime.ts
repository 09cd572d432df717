import { getLocalEpochMs } from "@pinegate/calendar/civilDate";

import type { PracticeSession } from "@/lib/practice/practiceSession";

export const MANUAL_ID_PREFIX = "manual-";

/**
 * Returns false if `startedAt` is a placeholder. CSV rows without a time and manual entries from
 * version 1.0.0 have no id prefix, but start at noon to the millisecond.
 */
export function hasKnownStartTime({ id, startedAt, localDate }: PracticeSession): boolean {
  if (id.startsWith(MANUAL_ID_PREFIX)) return false;
  return Date.parse(startedAt) !== getLocalEpochMs(localDate, 12, 0);
}
