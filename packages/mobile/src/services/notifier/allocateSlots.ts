import type { ScheduledNotification } from "./scheduledNotification";

/** iOS silently drops pending notifications beyond this count. */
export const SLOT_COUNT = 64;

/** Returns the notifications that get a slot: the pinned ones, then the nearest. */
export function allocateSlots(candidates: ScheduledNotification[]): ScheduledNotification[] {
  const candidatesById = new Map(candidates.map((candidate) => [candidate.id, candidate]));
  return [...candidatesById.values()]
    .sort((a, b) => Number(b.isPinned) - Number(a.isPinned) || a.fireAtMs - b.fireAtMs)
    .slice(0, SLOT_COUNT);
}
