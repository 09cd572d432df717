import { useCalendars } from "expo-localization";

/** Returns 0 for Sunday through 6 for Saturday. expo-localization counts Sunday as 1. */
export function useFirstWeekday(): number {
  return (useCalendars()[0].firstWeekday ?? 1) - 1;
}
