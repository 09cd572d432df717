import { isIsoDate } from "@pinegate/calendar/civilDate";
import * as v from "valibot";

import type { IsoMonth } from "@/lib/isoMonth";
import { PRACTICE_TYPES } from "@/lib/practice/practiceSession";
import type { TotalsByDate } from "@/lib/practice/practiceTotals";
import type { KeyValueStorage } from "@/services/storage/keyValueStorage";
import { readValidated } from "@/services/storage/readValidated";

const totalsByDateSchema = v.record(
  v.custom<string>(isIsoDate),
  v.object({
    byType: v.record(
      v.picklist(PRACTICE_TYPES),
      v.object({ sessionCount: v.number(), count: v.number(), durationSec: v.number() }),
    ),
    countByPhraseId: v.record(v.string(), v.number()),
  }),
);

function getCacheKey(month: IsoMonth): string {
  return `days/v1/${month}`;
}

/** Caches each month's daily totals. An absent entry is rebuilt from the month's shards. */
export function createTotalsCache(storage: KeyValueStorage) {
  async function readMonth(month: IsoMonth): Promise<TotalsByDate | null> {
    const result = await readValidated(storage, getCacheKey(month), totalsByDateSchema);
    return result.status === "valid" ? result.value : null;
  }

  async function writeMonth(month: IsoMonth, totalsByDate: TotalsByDate): Promise<void> {
    if (Object.keys(totalsByDate).length === 0) return;
    // A failed cache write loses nothing, so it does not fail the save that caused it.
    await storage.setItem(getCacheKey(month), JSON.stringify(totalsByDate)).catch(() => undefined);
  }

  function invalidateMonth(month: IsoMonth): Promise<void> {
    return storage.removeItem(getCacheKey(month));
  }

  return { readMonth, writeMonth, invalidateMonth };
}
