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
  const { updateFrame, setClock } = useVisit();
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
    setClock(new Date());
    const interval = setInterval(() => setClock(new Date()), CLOCK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [setClock, isVisible]);
}
