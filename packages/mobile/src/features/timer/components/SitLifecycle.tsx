import { useEffect } from "react";

import { KeepAwake } from "@/components/keep-awake/KeepAwake";
import { useIsForeground } from "@/hooks/useIsForeground";

import { useSit } from "../hooks/useSit";
import { useTimerSetup } from "../hooks/useTimerSetup";

/** Restores a stored sit and keeps the screen on for it, whichever route is open. */
export function SitLifecycle() {
  const { controller, sit } = useSit();
  const { keepScreenOn } = useTimerSetup();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isForeground) void controller.restoreSit();
  }, [controller, isForeground]);

  // Browsers release a wake lock when the page is hidden, so it remounts in the foreground.
  return isForeground && keepScreenOn && sit?.pausedAtMs === null ? <KeepAwake /> : null;
}
