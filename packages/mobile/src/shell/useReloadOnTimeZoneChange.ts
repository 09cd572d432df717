import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";
import { useEffect } from "react";

import { useIsForeground } from "@/hooks/useIsForeground";
import { useRuntime } from "@/hooks/useRuntime";
import { canReloadApp } from "@/store/canReloadApp";

const LAUNCH_TIME_ZONE = getCalendars()[0].timeZone;

/**
 * Hermes caches the UTC offset and React Native never resets that cache, so `Date` stays in the
 * launch time zone until a reload. Waiting for a return to the foreground interrupts no gesture.
 */
export function useReloadOnTimeZoneChange(): void {
  const runtime = useRuntime();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground || getCalendars()[0].timeZone === LAUNCH_TIME_ZONE) return;
    if (canReloadApp(runtime)) void reloadAppAsync("The time zone changed");
  }, [runtime, isForeground]);
}
