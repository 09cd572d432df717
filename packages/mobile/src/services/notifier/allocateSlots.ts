import type { ScheduledNotification } from "./scheduledNotification";

/** iOS silently drops pending notifications beyond this count. */
const SLOT_COUNT = 64;

/** The id of the last reminder, which asks the user to open the app. */
export const RENEWAL_ID = "renewal";

/** Returns the notifications that get a slot: the pinned ones, then the nearest. */
export function allocateSlots(candidates: ScheduledNotification[]): ScheduledNotification[] {
  const candidatesById = new Map(candidates.map((candidate) => [candidate.id, candidate]));
  const ranked = [...candidatesById.values()].sort(
    (a, b) => Number(b.isPinned) - Number(a.isPinned) || a.fireAtMs - b.fireAtMs,
  );
  const allocated = ranked.slice(0, SLOT_COUNT);
  const firstDroppedReminder = ranked
    .slice(SLOT_COUNT)
    .find(({ source }) => source === "reminders");
  if (!firstDroppedReminder) return allocated;

  // The renewal fires instead of the first dropped reminder, so none is missed without notice.
  const { fireAtMs } = firstDroppedReminder;
  return allocated.map((item) => (item.id === RENEWAL_ID ? { ...item, fireAtMs } : item));
}
