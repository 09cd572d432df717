import { BELL_DECAY_SEC } from "../../lib/bells";
import { getInstantMs } from "../../lib/sit";
import type { BellAudio, BellAudioOptions } from "./bellAudio";

/** Rings only a bell that is already due, as a one-shot sound that does not pause other apps. */
export function startMixingAudio({
  audio,
  sit,
  notifications,
  imminentBell,
}: BellAudioOptions): BellAudio | null {
  if (!imminentBell) return null;
  if (getInstantMs(sit, imminentBell.positionSec) > Date.now()) {
    // A timeout would not fire if the screen locked first.
    notifications.releaseBell(imminentBell);
    return null;
  }

  const pool = audio.loadSounds("mixingBell", [imminentBell.soundId]);
  pool.play(imminentBell.soundId);
  const releaseTimeout = setTimeout(pool.release, BELL_DECAY_SEC * 1000);

  return {
    getState: () => "playing",
    release() {
      clearTimeout(releaseTimeout);
      pool.release();
    },
  };
}
