import { BELL_DECAY_SEC } from "../../lib/bells";
import { getInstantMs } from "../../lib/sit";
import type { BellAudio, BellAudioOptions } from "./bellAudio";

/** Rings only the imminent bell, as a one-shot sound that does not pause other apps. */
export function startMixingAudio({ audio, sit, imminentBell }: BellAudioOptions): BellAudio | null {
  if (!imminentBell) return null;
  const pool = audio.loadSounds("instrument", [imminentBell.soundId]);
  const delayMs = Math.max(0, getInstantMs(sit, imminentBell.positionSec) - Date.now());
  const timeouts = [
    setTimeout(() => pool.play(imminentBell.soundId), delayMs),
    setTimeout(pool.release, delayMs + BELL_DECAY_SEC * 1000),
  ];

  return {
    getState: () => "playing",
    release() {
      timeouts.forEach(clearTimeout);
      pool.release();
    },
  };
}
