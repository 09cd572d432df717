import { getDurationMin, getMeditatedSec, getPositionSec, type Sit } from "./sit";

export type SitReading = {
  label: "settling" | "remaining" | "elapsed" | "paused";
  valueSec: number;
};

function getRunningReading(sit: Sit, nowMs: number): SitReading {
  const { config } = sit;
  const settlingSec = config.settleSec - Math.floor(getPositionSec(sit, nowMs));
  if (settlingSec > 0) return { label: "settling", valueSec: settlingSec };

  const meditatedSec = getMeditatedSec(sit, nowMs);
  if (config.durationMin === null) return { label: "elapsed", valueSec: meditatedSec };
  return { label: "remaining", valueSec: getDurationMin(config) * 60 - meditatedSec };
}

/** Returns the time that the screen shows, and what it measures. */
export function getSitReading(sit: Sit, nowMs: number): SitReading {
  const reading = getRunningReading(sit, nowMs);
  return sit.pausedAtMs === null ? reading : { ...reading, label: "paused" };
}
