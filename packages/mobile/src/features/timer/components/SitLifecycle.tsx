import { useEffect, useSyncExternalStore } from "react";

import { KeepAwake } from "@/components/keep-awake/KeepAwake";
import { subscribeToClock } from "@/hooks/subscribeToClock";
import { useIsForeground } from "@/hooks/useIsForeground";

import { useSit } from "../hooks/useSit";
import { useTimerSetup } from "../hooks/useTimerSetup";
import { hasPauseExpired } from "../lib/sit";

/** Restores a stored sit and keeps the screen on for it, whichever route is open. */
export function SitLifecycle() {
  const { controller, sit } = useSit();
  const { keepScreenOn } = useTimerSetup();
  const isForeground = useIsForeground();
  const isExpired = useSyncExternalStore(
    subscribeToClock,
    () => sit !== null && hasPauseExpired(sit, Date.now()),
  );

  useEffect(() => {
    if (isForeground || isExpired) void controller.restoreSit();
  }, [controller, isForeground, isExpired]);

  // Browsers release a wake lock when the page is hidden, so it remounts in the foreground.
  return isForeground && keepScreenOn && sit?.pausedAtMs === null ? <KeepAwake /> : null;
}
