import { createStore } from "zustand/vanilla";

import { createTaskQueue } from "@/lib/createTaskQueue";
import { groupBy } from "@/lib/groupBy";
import { getIsoMonth, type IsoMonth } from "@/lib/isoMonth";
import type { PracticeSession } from "@/lib/practice/practiceSession";
import { sumSessionsByDate, type TotalsByDate } from "@/lib/practice/practiceTotals";
import type { ProgressListener } from "@/lib/progress";
import type { KeyValueStorage } from "@/services/storage/keyValueStorage";

import type { StorageHealth } from "../storageHealth";
import {
  mergeShards,
  type MonthShards,
  planDeletion,
  planUpsert,
  type Shard,
} from "./shardPlanning";
import { createShardRepository, type MonthReadResult } from "./shardRepository";
import { createTotalsCache } from "./totalsCache";

export type SessionReference = Pick<PracticeSession, "id" | "localDate">;

export type PracticeLog = ReturnType<typeof createPracticeLog>;

const KEY_LIST_FAILURE = "log/v1";

/** The stored practice log. Operations run in sequence, and a failed write rejects. */
export function createPracticeLog(storage: KeyValueStorage, health: StorageHealth) {
  /** `totalsByDate` is null until `loadTotals` completes. `revision` changes on each write. */
  const store = createStore(() => ({ totalsByDate: null as TotalsByDate | null, revision: 0 }));
  const enqueue = createTaskQueue();
  const repository = createShardRepository(storage, health, reloadMonth);
  const totalsCache = createTotalsCache(storage);
  const totalsByMonth = new Map<IsoMonth, TotalsByDate>();
  let hasLoadedTotals = false;

  function publishTotals(): void {
    store.setState(({ revision }) => ({
      totalsByDate: hasLoadedTotals ? Object.assign({}, ...totalsByMonth.values()) : null,
      revision: revision + 1,
    }));
  }

  async function rebuildTotals(month: IsoMonth, { shards, hasUnreadableShard }: MonthReadResult) {
    const totalsByDate = sumSessionsByDate(mergeShards(shards));
    totalsByMonth.set(month, totalsByDate);
    if (!hasUnreadableShard) await totalsCache.writeMonth(month, totalsByDate);
  }

  async function readTotals(): Promise<void> {
    const locationsByMonth = await repository.listLocationsByMonth();
    const monthLoads = Array.from(locationsByMonth, async ([month, locations]) => {
      const cachedTotals = await totalsCache.readMonth(month);
      if (cachedTotals) totalsByMonth.set(month, cachedTotals);
      else await rebuildTotals(month, await repository.readShards(locations));
    });
    await Promise.all(monthLoads);
    for (const month of totalsByMonth.keys()) {
      if (!locationsByMonth.has(month)) totalsByMonth.delete(month);
    }
  }

  function loadTotals(): Promise<void> {
    return enqueue(async () => {
      if (hasLoadedTotals) return;
      try {
        await readTotals();
        hasLoadedTotals = true;
        health.clearFailure(KEY_LIST_FAILURE);
        publishTotals();
      } catch {
        health.reportFailure({ key: KEY_LIST_FAILURE, kind: "unreadable", retry: loadTotals });
      }
    });
  }

  /** Reads loaded totals again, to include writes from another browser tab. */
  async function reloadTotals(): Promise<void> {
    if (!hasLoadedTotals) return;
    // On failure the previous totals stay published.
    await enqueue(readTotals).then(publishTotals, () => undefined);
  }

  async function readMonthShards(month: IsoMonth): Promise<MonthReadResult> {
    return repository.readShards((await repository.listLocationsByMonth()).get(month));
  }

  function reloadMonth(month: IsoMonth): Promise<void> {
    return enqueue(async () => {
      await rebuildTotals(month, await readMonthShards(month));
      publishTotals();
    });
  }

  function readMonth(month: IsoMonth): Promise<PracticeSession[]> {
    return enqueue(async () => mergeShards((await readMonthShards(month)).shards));
  }

  /** `skippedShardCount` is the number of shards that were unreadable or corrupt. */
  function readAllSessions(onProgress?: ProgressListener) {
    return enqueue(async () => {
      const locationsByMonth = await repository.listLocationsByMonth();
      const monthlySessions: PracticeSession[][] = [];
      let skippedShardCount = 0;
      let hasUnreadableShard = false;
      for (const locations of locationsByMonth.values()) {
        const stored = await repository.readShards(locations);
        skippedShardCount += locations.length - stored.shards.length;
        hasUnreadableShard ||= stored.hasUnreadableShard;
        monthlySessions.push(mergeShards(stored.shards));
        onProgress?.(monthlySessions.length / locationsByMonth.size);
      }
      return { sessions: monthlySessions.flat(), skippedShardCount, hasUnreadableShard };
    });
  }

  function modifyMonths<Item extends SessionReference>(
    items: Item[],
    planWrites: (stored: MonthShards, monthItems: Item[]) => Shard[],
    onProgress?: ProgressListener,
  ): Promise<void> {
    return enqueue(async () => {
      const locationsByMonth = await repository.listLocationsByMonth();
      let completedCount = 0;
      for (const [month, monthItems] of groupBy(items, (item) => getIsoMonth(item.localDate))) {
        const stored = await repository.readShards(locationsByMonth.get(month));
        const changedShards = planWrites(stored, monthItems);
        // Invalidating first means that a crash between writes cannot leave stale totals.
        await totalsCache.invalidateMonth(month);
        for (const shard of changedShards) await repository.writeShard(month, shard);

        const shardsByIndex = new Map(
          [...stored.shards, ...changedShards].map((shard) => [shard.index, shard]),
        );
        await rebuildTotals(month, { ...stored, shards: [...shardsByIndex.values()] });
        completedCount += monthItems.length;
        onProgress?.(completedCount / items.length);
      }
    }).finally(publishTotals);
  }

  /** Inserts sessions, or replaces those with the same id in the same month. */
  function saveSessions(sessions: PracticeSession[], onProgress?: ProgressListener) {
    return modifyMonths(sessions, planUpsert, onProgress);
  }

  function deleteSessions(sessions: SessionReference[], onProgress?: ProgressListener) {
    return modifyMonths(sessions, planDeletion, onProgress);
  }

  function deleteAllSessions(): Promise<void> {
    return enqueue(async () => {
      for (const [month, locations] of await repository.listLocationsByMonth()) {
        await totalsCache.invalidateMonth(month);
        for (const { index } of locations)
          await repository.writeShard(month, { index, sessions: [] });
        totalsByMonth.delete(month);
      }
    }).finally(publishTotals);
  }

  return {
    store,
    loadTotals,
    reloadTotals,
    readMonth,
    readAllSessions,
    saveSessions,
    deleteSessions,
    deleteAllSessions,
  };
}
