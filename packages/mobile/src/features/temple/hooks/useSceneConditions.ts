import { getMoonPhase } from "@pinegate/calendar";
import { useEffect } from "react";

import { useSetting } from "@/hooks/useSetting";
import { useToday } from "@/hooks/useToday";

import { getObservancesOn } from "../lib/observanceLookup";
import { useIsMotionReduced } from "./useIsMotionReduced";
import { useVisit } from "./useVisit";

const CLOCK_INTERVAL_MS = 5000;

/** Copies the clock, the calendar and the settings into the frame state. */
export function useSceneConditions(isVisible: boolean, liveVisitorCount: number): void {
  const { updateFrame } = useVisit();
  const today = useToday();
  const traditionId = useSetting("traditionId");
  const hasResidents = useSetting("residentVisitors");
  const isMotionReduced = useIsMotionReduced();

  useEffect(() => {
    updateFrame({ hasResidents, liveVisitorCount, isMotionReduced });
  }, [updateFrame, hasResidents, liveVisitorCount, isMotionReduced]);

  useEffect(() => {
    const isFestival = getObservancesOn(traditionId, today).some(({ kind }) => kind === "festival");
    updateFrame({ isFestival, moonPhase: getMoonPhase(today) });
  }, [updateFrame, traditionId, today]);

  useEffect(() => {
    if (!isVisible) return;
    function updateLocalHour(): void {
      const now = new Date();
      updateFrame({ localHour: now.getHours() + now.getMinutes() / 60 + now.getSeconds() / 3600 });
    }
    updateLocalHour();
    const interval = setInterval(updateLocalHour, CLOCK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [updateFrame, isVisible]);
}
