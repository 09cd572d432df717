import type { TraditionId } from "@pinegate/calendar";
import type { IsoDate } from "@pinegate/calendar/civilDate";

/** Without `traditionId`, Day Detail shows the user's own tradition. */
export function getDayRoute(date: IsoDate, traditionId?: TraditionId): string {
  return traditionId ? `/day/${date}?tradition=${traditionId}` : `/day/${date}`;
}
