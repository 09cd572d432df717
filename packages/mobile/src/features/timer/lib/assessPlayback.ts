import { findCurrentBell, type Bell } from "./bells";

const DRIFT_TOLERANCE_SEC = 0.5;
const MAX_AUDIBLE_DRIFT_SEC = 2;
const CLAIM_WINDOW_SEC = 10;
/** A seek this close to a bell could skip its strike. */
const MIN_SEEK_LEAD_SEC = 2;

export type PlaybackAssessment = {
  volume: "mute" | "unmute" | "keep";
  shouldSeek: boolean;
  /** The bell that the playlist is about to ring, whose notification must be cancelled. */
  bellToClaim: Bell | null;
};

/** Compares a playing playlist at `playerSec` with the sit's clock at `clockSec`. */
export function assessPlayback(
  bells: readonly Bell[],
  clockSec: number,
  playerSec: number,
): PlaybackAssessment {
  const driftSec = Math.abs(playerSec - clockSec);
  if (driftSec > MAX_AUDIBLE_DRIFT_SEC)
    return { volume: "mute", shouldSeek: true, bellToClaim: null };

  const bell = findCurrentBell(bells, clockSec);
  const latestSec = Math.max(clockSec, playerSec);
  // A muted playlist stays muted through a bell that a notification is ringing.
  if (!bell || bell.positionSec <= latestSec)
    return { volume: "keep", shouldSeek: false, bellToClaim: null };

  const leadSec = bell.positionSec - latestSec;
  return {
    volume: "unmute",
    shouldSeek: driftSec > DRIFT_TOLERANCE_SEC && leadSec > MIN_SEEK_LEAD_SEC,
    bellToClaim: leadSec <= CLAIM_WINDOW_SEC ? bell : null,
  };
}
