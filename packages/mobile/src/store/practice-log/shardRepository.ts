import * as v from "valibot";

import { groupBy } from "@/lib/groupBy";
import type { IsoMonth } from "@/lib/isoMonth";
import type { KeyValueStorage } from "@/services/storage/keyValueStorage";
import { readValidated } from "@/services/storage/readValidated";

import type { StorageHealth } from "../storageHealth";
import { decodeSession, encodeSession, sessionRowSchema } from "./sessionRows";
import type { MonthShards, Shard } from "./shardPlanning";

const SHARD_KEY_PATTERN = /^log\/v1\/(\d{4}-\d{2})\/(\d+)$/;
const shardSchema = v.array(sessionRowSchema);

export type ShardLocation = { key: string; month: IsoMonth; index: number };
export type MonthReadResult = MonthShards & { hasUnreadableShard: boolean };

/** Reads and writes the authoritative records, under `log/v1/YYYY-MM/<index>`. */
export function createShardRepository(
  storage: KeyValueStorage,
  health: StorageHealth,
  retryMonth: (month: IsoMonth) => Promise<unknown>,
) {
  async function listLocationsByMonth(): Promise<Map<IsoMonth, ShardLocation[]>> {
    const locations = (await storage.getAllKeys()).flatMap((key) => {
      const [, month, index] = SHARD_KEY_PATTERN.exec(key) ?? [];
      return month ? [{ key, month, index: Number(index) }] : [];
    });
    locations.sort((left, right) => left.index - right.index);
    return groupBy(locations, ({ month }) => month);
  }

  async function readShards(locations: ShardLocation[] = []): Promise<MonthReadResult> {
    const monthResult: MonthReadResult = { shards: [], nextIndex: 0, hasUnreadableShard: false };
    for (const { key, month, index } of locations) {
      const result = await readValidated(storage, key, shardSchema);
      monthResult.nextIndex = index + 1;
      if (result.status === "valid") {
        monthResult.shards.push({ index, sessions: result.value.map(decodeSession) });
        health.clearFailure(key);
      } else if (result.status !== "missing") {
        monthResult.hasUnreadableShard ||= result.status === "unreadable";
        health.reportFailure({ key, kind: result.status, retry: () => retryMonth(month) });
      }
    }
    return monthResult;
  }

  async function writeShard(month: IsoMonth, { index, sessions }: Shard): Promise<void> {
    const key = `log/v1/${month}/${index}`;
    if (sessions.length === 0) await storage.removeItem(key);
    else
      await storage.setItem(key, JSON.stringify(v.parse(shardSchema, sessions.map(encodeSession))));
    health.clearFailure(key);
  }

  return { listLocationsByMonth, readShards, writeShard };
}
