import { listBells } from "./bells";
import { getMeditatedSec, getPositionSec, type Sit } from "./sit";

/** More markers than this would merge into a line. */
const MAX_MARKER_COUNT = 40;
const OPEN_ENDED_TURN_SEC = 3600;

export type RingProgress = { fraction: number; markerFractions: number[] };

/** The ring empties during settling, then fills once, or once an hour if the sit has no set end. */
export function getRingProgress(sit: Sit, nowMs: number): RingProgress {
  const { settleSec, durationMin } = sit.config;
  const positionSec = getPositionSec(sit, nowMs);
  if (positionSec < settleSec)
    return { fraction: 1 - positionSec / settleSec, markerFractions: [] };

  const meditatedSec = getMeditatedSec(sit, nowMs);
  if (durationMin === null)
    return { fraction: (meditatedSec / OPEN_ENDED_TURN_SEC) % 1, markerFractions: [] };

  const durationSec = durationMin * 60;
  const markerFractions = listBells(sit.config)
    .filter((bell) => bell.kind === "interval")
    .map((bell) => (bell.positionSec - settleSec) / durationSec);
  return {
    fraction: meditatedSec / durationSec,
    markerFractions: markerFractions.length > MAX_MARKER_COUNT ? [] : markerFractions,
  };
}
