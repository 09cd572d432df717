import {
  STATUS_INTERVAL_MS,
  type AudioDriver,
  type PlaybackStatus,
  type Player,
  type StatusListener,
} from "./audioDriver";
import type { AudioModeManager } from "./audioModeManager";
import { RHYTHM_LOOP_SEC } from "./mixRhythm";

// The system can pause a player without a status event, so extrapolation is bounded.
const MAX_EXTRAPOLATION_MS = 2 * STATUS_INTERVAL_MS;

export type Rhythm = {
  /**
   * Total seconds played, or null before the first strike. Strike k (from 0) is at k × 60 / bpm.
   * Monotonic, and makes no native call, so it can run on every frame.
   */
  getPositionSec: () => number | null;
  stop: () => void;
};

export function startRhythm(
  driver: AudioDriver,
  modeManager: AudioModeManager,
  bpm: number,
  onStatus?: StatusListener,
): Rhythm {
  const releaseLease = modeManager.acquireLease("instrument");
  let player: Player | null = null;
  let isStopped = false;
  let loopCount = 0;
  let lastStatus: PlaybackStatus = { state: "loading", positionSec: 0 };
  let lastStatusAtMs = 0;
  let positionSec: number | null = null;

  function updatePosition(): number | null {
    if (isStopped || lastStatus.state !== "playing") return positionSec;
    const extrapolatedSec = Math.min(Date.now() - lastStatusAtMs, MAX_EXTRAPOLATION_MS) / 1000;
    const reportedSec = loopCount * RHYTHM_LOOP_SEC + lastStatus.positionSec;
    positionSec = Math.max(positionSec ?? 0, reportedSec + extrapolatedSec);
    return positionSec;
  }

  function handleStatus(status: PlaybackStatus): void {
    if (status.positionSec < lastStatus.positionSec - RHYTHM_LOOP_SEC / 2) loopCount += 1;
    lastStatus = status;
    lastStatusAtMs = Date.now();
    const totalSec = updatePosition() ?? 0;
    onStatus?.({ state: status.state, positionSec: totalSec });
  }

  async function startPlayback(): Promise<void> {
    await modeManager.synchronizeMode();
    player = await driver.createRhythmPlayer(bpm, handleStatus);
    if (isStopped) player.release();
    else player.play();
  }

  startPlayback().catch(() => handleStatus({ state: "failed", positionSec: 0 }));

  return {
    getPositionSec: updatePosition,
    stop() {
      if (isStopped) return;
      updatePosition();
      isStopped = true;
      player?.release();
      releaseLease();
    },
  };
}
