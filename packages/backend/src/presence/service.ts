import type { Pool } from "pg";

import type { Clock } from "../clock";
import { deleteExpiredVisitors, selectChangedVisitors, upsertVisitors } from "./queries";

const VISITOR_TTL_MS = 90_000;
// Keeps each statement well inside the query timeout, also for the backlog after an outage.
const MAX_BATCH_SIZE = 10_000;

type PresenceOptions = { pool: Pool; clock: Clock; maxVisitors: number };

export type PresenceService = ReturnType<typeof createPresenceService>;

/**
 * Answers heartbeats from an in-memory cache of the presence table. The cache holds the ids, not
 * only their count, because excluding the caller requires knowing whether the count includes it.
 */
export function createPresenceService({ pool, clock, maxVisitors }: PresenceOptions) {
  // Both map an install id to the `clock` time of its latest heartbeat.
  const cachedVisitors = new Map<string, number>();
  const pendingWrites = new Map<string, number>();
  let lastSnapshot: string | null = null;

  function hasCapacityFor(installId: string): boolean {
    return cachedVisitors.size < maxVisitors || cachedVisitors.has(installId);
  }

  /** Returns the number of other live visitors. At `maxVisitors`, a new id is not recorded. */
  function recordHeartbeat(rawInstallId: string): number {
    const installId = rawInstallId.toLowerCase();
    if (!hasCapacityFor(installId)) return cachedVisitors.size;
    const nowMs = clock.now();
    cachedVisitors.set(installId, nowMs);
    pendingWrites.set(installId, nowMs);
    return cachedVisitors.size - 1;
  }

  function evictExpiredVisitors(): void {
    const cutoffMs = clock.now() - VISITOR_TTL_MS;
    cachedVisitors.forEach((lastSeenMs, installId) => {
      if (lastSeenMs > cutoffMs) return;
      cachedVisitors.delete(installId);
      pendingWrites.delete(installId);
    });
  }

  /** Returns the ids of the transactions that it committed. */
  async function flushPendingWrites(): Promise<string[]> {
    const transactionIds: string[] = [];
    const writes = [...pendingWrites];
    for (let offset = 0; offset < writes.length; offset += MAX_BATCH_SIZE) {
      const batch = writes.slice(offset, offset + MAX_BATCH_SIZE);
      const nowMs = clock.now();
      const transactionId = await upsertVisitors(
        pool,
        batch.map(([installId, lastSeenMs]) => ({ installId, ageMs: nowMs - lastSeenMs })),
      );
      transactionIds.push(transactionId);
      for (const [installId, lastSeenMs] of batch) {
        // A heartbeat that arrived during the upsert stays pending.
        if (pendingWrites.get(installId) === lastSeenMs) pendingWrites.delete(installId);
      }
    }
    return transactionIds;
  }

  /** Skips the rows of `ownTransactionIds`, which the cache already holds. */
  async function refreshCache(ownTransactionIds: string[]): Promise<void> {
    const queriedAtMs = clock.now();
    const { visitors, snapshot } = await selectChangedVisitors(
      pool,
      lastSnapshot,
      maxVisitors,
      ownTransactionIds,
    );
    for (const { installId, ageMs } of visitors) {
      const lastSeenMs = queriedAtMs - ageMs;
      const isNewer = lastSeenMs > (cachedVisitors.get(installId) ?? -Infinity);
      if (isNewer && hasCapacityFor(installId)) cachedVisitors.set(installId, lastSeenMs);
    }
    lastSnapshot = snapshot;
  }

  /** Rejects when the database is unavailable. Unwritten heartbeats then stay pending. */
  async function syncWithDatabase(): Promise<void> {
    const ownTransactionIds = await flushPendingWrites();
    await deleteExpiredVisitors(pool, VISITOR_TTL_MS);
    await refreshCache(ownTransactionIds);
  }

  return { recordHeartbeat, evictExpiredVisitors, syncWithDatabase };
}
