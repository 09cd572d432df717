import { getLocalDate, type IsoDate } from "@pinegate/calendar/civilDate";
import { useSyncExternalStore } from "react";

import { getPracticeDate } from "@/lib/practice/practiceSession";

import { subscribeToClock } from "./subscribeToClock";
import { useSetting } from "./useSetting";

/** The civil date, which changes at midnight. */
export function useToday(): IsoDate {
  return useSyncExternalStore(subscribeToClock, () => getLocalDate(Date.now()));
}

/** The date that practice counts for, which changes at the `dayEndHour` setting. */
export function usePracticeDate(): IsoDate {
  const dayEndHour = useSetting("dayEndHour");
  return useSyncExternalStore(subscribeToClock, () => getPracticeDate(Date.now(), dayEndHour));
}

/** Changes with the device's time zone and with daylight saving time. */
export function useTimezoneOffset(): number {
  return useSyncExternalStore(subscribeToClock, () => new Date().getTimezoneOffset());
}
