import { isIsoDate } from "@pinegate/calendar/civilDate";
import * as v from "valibot";

import { getIsoMonth } from "@/lib/isoMonth";
import type { PracticeSession } from "@/lib/practice/practiceSession";
import type { KeyValueStorage } from "@/services/storage/keyValueStorage";
import { readValidated } from "@/services/storage/readValidated";

import type { PracticeLog } from "./practiceLog";

export const MOVE_KEY_PREFIX = "move/v1/";

const moveSchema = v.object({
  id: v.string(),
  fromDate: v.custom<string>(isIsoDate),
  toDate: v.custom<string>(isIsoDate),
});

/** A move between months writes two shards, so it is journalled for the next launch to complete. */
export function createSessionMover(storage: KeyValueStorage, log: PracticeLog) {
  /** Saves an edit of `original`. Rejects if storage fails. */
  async function replaceSession(original: PracticeSession, edited: PracticeSession): Promise<void> {
    const move = { id: edited.id, fromDate: original.localDate, toDate: edited.localDate };
    if (getIsoMonth(move.fromDate) === getIsoMonth(move.toDate)) return log.saveSessions([edited]);

    const key = MOVE_KEY_PREFIX + move.id;
    await storage.setItem(key, JSON.stringify(move));
    await log.saveSessions([edited]);
    await log.deleteSessions([original]);
    await storage.removeItem(key);
  }

  /** Deletes the old copy only if the new one is stored. */
  async function recoverMove(key: string): Promise<void> {
    const result = await readValidated(storage, key, moveSchema);
    if (result.status !== "valid") return;
    const { id, fromDate, toDate } = result.value;
    const destinationSessions = await log.readMonth(getIsoMonth(toDate));
    if (destinationSessions.some((session) => session.id === id))
      await log.deleteSessions([{ id, localDate: fromDate }]);
    await storage.removeItem(key);
  }

  return { replaceSession, recoverMove };
}
