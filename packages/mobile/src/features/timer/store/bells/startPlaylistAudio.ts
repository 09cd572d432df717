import { i18n } from "@/i18n/i18n";
import type { MonitoredStatus } from "@/services/audio/createMonitoredPlayer";

import { assessPlayback } from "../../lib/assessPlayback";
import { BELL_DECAY_SEC } from "../../lib/bells";
import { buildPlaylist } from "../../lib/buildPlaylist";
import type { BellAudio, BellAudioOptions } from "./bellAudio";

/** Plays the sit as a native playlist and keeps it aligned with the sit's clock. */
export function startPlaylistAudio({
  audio,
  sit,
  bells,
  notifications,
  imminentBell,
  isRelaunch,
  onStatus,
}: BellAudioOptions): BellAudio {
  const getClockSec = () => Math.max(0, Date.now() - sit.originMs) / 1000;
  let state: ReturnType<BellAudio["getState"]> = "starting";
  let claimedBell = imminentBell;
  let isMuted = false;

  const player = audio.playPlaylist(buildPlaylist(sit.config), {
    lockScreenTitle: i18n.t("common.practiceTypes.meditation"),
    startSec: Math.min(getClockSec(), imminentBell?.positionSec ?? Infinity),
    onStatus: handleStatus,
  });
  // After a relaunch, a notification may be about to ring the next bell.
  setMuted(isRelaunch);

  function setMuted(shouldMute: boolean): void {
    if (shouldMute !== isMuted) player.setMuted(shouldMute);
    isMuted = shouldMute;
  }

  function handlePlaying(playerSec: number): void {
    state = "playing";
    const clockSec = getClockSec();
    // A claimed bell has no notification, so nothing may mute or skip it.
    if (claimedBell && clockSec < claimedBell.positionSec + BELL_DECAY_SEC) return;

    const { volume, shouldSeek, bellToClaim } = assessPlayback(bells, clockSec, playerSec);
    if (volume !== "keep") setMuted(volume === "mute");
    if (shouldSeek) player.seekTo(clockSec);
    if (bellToClaim) notifications.claimBell(bellToClaim);
    claimedBell = bellToClaim;
  }

  function handleStopped(playerSec: number): void {
    state = "stopped";
    // The system may resume from this position later, which would replay missed bells.
    setMuted(true);
    if (claimedBell && playerSec <= claimedBell.positionSec) {
      notifications.releaseBell(claimedBell);
      claimedBell = null;
    }
  }

  function handleStatus(status: MonitoredStatus): void {
    const hasEnded = status.state === "finished" || status.state === "failed";
    if (status.state === "playing") handlePlaying(status.positionSec);
    else if (status.isPausedBySystem || hasEnded) handleStopped(status.positionSec);
    onStatus();
  }

  return { getState: () => state, recover: player.resume, release: player.release };
}
