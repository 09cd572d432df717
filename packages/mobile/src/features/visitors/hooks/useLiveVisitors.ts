import { useEffect } from "react";
import { useStore } from "zustand";

import { useRuntime, useServices } from "@/hooks/useRuntime";
import { useSetting } from "@/hooks/useSetting";
import type { ZoneId } from "@/lib/zones";

import { getPresenceMonitor } from "../store/presenceMonitor";

/** The number of other visitors, or null when live visitors are off or not connected. */
export function useLiveCount(): number | null {
  const isEnabled = useSetting("liveVisitors");
  const liveCount = useStore(getPresenceMonitor(useRuntime()).store, (state) => state.liveCount);
  return isEnabled ? liveCount : null;
}

export function useHeartbeats(zone: ZoneId, isTempleVisible: boolean): void {
  const { presence } = useServices();
  const monitor = getPresenceMonitor(useRuntime());
  const isEnabled = useSetting("liveVisitors");

  useEffect(() => {
    if (presence && isEnabled && isTempleVisible) return monitor.startHeartbeats(presence, zone);
  }, [monitor, presence, isEnabled, isTempleVisible, zone]);
}
