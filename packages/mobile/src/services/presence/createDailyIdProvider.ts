import { getLocalDate } from "@pinegate/calendar/civilDate";
import * as v from "valibot";

import type { KeyValueStorage } from "../storage/keyValueStorage";
import { readValidated } from "../storage/readValidated";

const STORAGE_KEY = "presence-id/v1";
const dailyIdSchema = v.object({ date: v.string(), id: v.pipe(v.string(), v.uuid()) });

/** The id is stored so that a restarted app does not count its previous run as another visitor. */
export function createDailyIdProvider(storage: KeyValueStorage, createId: () => string) {
  return async function getDailyId(): Promise<string> {
    const date = getLocalDate(Date.now());
    const stored = await readValidated(storage, STORAGE_KEY, dailyIdSchema);
    if (stored.status === "valid" && stored.value.date === date) return stored.value.id;

    const id = createId();
    await storage.setItem(STORAGE_KEY, JSON.stringify({ date, id }));
    return id;
  };
}
