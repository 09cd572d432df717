import type { AppRuntime } from "@/store/appRuntime";

import { BELL_DECAY_SEC, listBells, type Bell } from "../../lib/bells";
import { getEndPositionSec, getInstantMs, type Sit } from "../../lib/sit";
import { createBellNotifications, NOTIFICATION_LEAD_SEC } from "./bellNotifications";
import { startMixingAudio } from "./startMixingAudio";
import { startPlaylistAudio } from "./startPlaylistAudio";

const TICK_INTERVAL_MS = 1000;
const AUDIO_START_TIMEOUT_MS = 3000;

type BellSchedulerOptions = {
  /** The position at Start or Resume. null after a relaunch, when notifications are still pending. */
  fromPositionSec: number | null;
  onTick: (state: { isAudioInterrupted: boolean }) => void;
  /** Called once the last bell has decayed, or on `stop`. */
  onRelease: () => void;
};

export type BellScheduler = { recoverAudio: () => void; stop: () => void };

function findImminentBell(bells: readonly Bell[], fromPositionSec: number): Bell | null {
  const bell = bells.find(({ positionSec }) => positionSec >= fromPositionSec);
  return bell && bell.positionSec - fromPositionSec < NOTIFICATION_LEAD_SEC ? bell : null;
}

/** Rings the bells of a running sit, until `stop` or until the ending bell has decayed. */
export function startBellScheduler(
  runtime: AppRuntime,
  sit: Sit,
  { fromPositionSec, onTick, onRelease }: BellSchedulerOptions,
): BellScheduler {
  const { audio, notifier } = runtime.services;
  const startedAtMs = Date.now();
  const endMs = getInstantMs(sit, getEndPositionSec(sit.config));
  const bells = listBells(sit.config);
  const isRelaunch = fromPositionSec === null;
  const imminentBell = isRelaunch ? null : findImminentBell(bells, fromPositionSec);

  const notifications = createBellNotifications(runtime, sit, bells);
  if (imminentBell) notifications.claimBell(imminentBell);
  notifications.refresh();
  notifier.setForegroundFilter(({ id }) => !notifications.isClaimed(id));

  const startAudio = sit.bellDelivery === "playlist" ? startPlaylistAudio : startMixingAudio;
  const bellAudio = startAudio({
    audio,
    sit,
    bells,
    notifications,
    imminentBell,
    isRelaunch,
    onStatus: handleTick,
  });
  // Timers stop on a locked Android phone, where only status events call `handleTick`.
  const tickTimer = setInterval(handleTick, TICK_INTERVAL_MS);

  function releaseResources(): void {
    clearInterval(tickTimer);
    bellAudio?.release();
    onRelease();
  }

  function handleTick(): void {
    const nowMs = Date.now();
    const audioState = bellAudio?.getState();
    const hasStartTimedOut =
      audioState === "starting" && nowMs - startedAtMs >= AUDIO_START_TIMEOUT_MS;
    const decayMs = audioState === "playing" ? BELL_DECAY_SEC * 1000 : 0;

    // Refreshing dismisses delivered notifications, which would cut the ending bell short.
    if (nowMs < endMs) notifications.refresh();
    if (nowMs >= endMs + decayMs) releaseResources();
    onTick({ isAudioInterrupted: audioState === "stopped" || hasStartTimedOut });
  }

  return {
    recoverAudio() {
      if (Date.now() < endMs && bellAudio?.getState() !== "playing") bellAudio?.recover?.();
    },
    stop() {
      releaseResources();
      notifications.cancel();
    },
  };
}
