import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";
import { useEffect } from "react";
import { Platform } from "react-native";

import { useIsForeground } from "@/hooks/useIsForeground";
import { useRuntime } from "@/hooks/useRuntime";
import { canReloadApp } from "@/store/canReloadApp";

const LAUNCH_TIME_ZONE = getCalendars()[0].timeZone;

/**
 * Hermes caches the UTC offset and React Native never resets that cache, so `Date` stays in the
 * launch time zone until a reload. A browser's `Date` follows the system.
 */
function hasStaleTimeZone(): boolean {
  return Platform.OS !== "web" && getCalendars()[0].timeZone !== LAUNCH_TIME_ZONE;
}

/** Reloads on the first return to the foreground that loses nothing, which interrupts no gesture. */
export function useReloadOnTimeZoneChange(): void {
  const runtime = useRuntime();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground || !hasStaleTimeZone()) return;
    if (canReloadApp(runtime)) void reloadAppAsync("The time zone changed");
  }, [runtime, isForeground]);
}
