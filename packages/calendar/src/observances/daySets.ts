import type { TraditionId } from "../traditions";
import { getTable } from "./getTable";
import { DAY_SET_IDS, type DaySetId } from "./tableTypes";

type DaySet = { id: DaySetId; nameKey: `lunar.daySets.${DaySetId}`; isDefault: boolean };

/** Returns the sets of days that the tradition offers for reminders. Sets may overlap. */
export function getDaySets(traditionId: TraditionId): DaySet[] {
  const { monthlyDays, defaultSets } = getTable(traditionId);
  const offeredIds = ["festivals", ...monthlyDays.flatMap((row) => row.sets)];
  return DAY_SET_IDS.filter((id) => offeredIds.includes(id)).map((id) => ({
    id,
    nameKey: `lunar.daySets.${id}`,
    isDefault: id === "festivals" || defaultSets.includes(id),
  }));
}
