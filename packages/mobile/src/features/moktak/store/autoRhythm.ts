import { createStore } from "zustand/vanilla";

import type { AudioService } from "@/services/audio/audioService";
import type { Rhythm } from "@/services/audio/rhythm";

import type { StrikeCounter } from "./strikeCounter";

const POLL_INTERVAL_MS = 25;

/** Plays the automatic rhythm. Strikes are counted from the playback position, so none drifts. */
export function createAutoRhythm(audio: AudioService, counter: StrikeCounter) {
  const store = createStore(() => ({ status: "off" as "off" | "playing" | "failed" }));
  let rhythm: Rhythm | undefined;
  let interval: ReturnType<typeof setInterval> | undefined;

  function stopWithStatus(status: "off" | "failed"): void {
    clearInterval(interval);
    rhythm?.stop();
    store.setState({ status });
  }

  function startRhythm(bpm: number, onStrike: () => void): void {
    stopWithStatus("off");
    let countedStrikeCount = 0;

    function countPlayedStrikes(): void {
      const positionSec = rhythm?.getPositionSec() ?? null;
      const playedStrikeCount = positionSec === null ? 0 : Math.floor((positionSec * bpm) / 60) + 1;
      if (playedStrikeCount === countedStrikeCount) return;
      counter.addStrikes(playedStrikeCount - countedStrikeCount, Date.now());
      countedStrikeCount = playedStrikeCount;
      onStrike();
    }

    rhythm = audio.startRhythm(bpm, ({ state }) => {
      if (state === "failed") stopWithStatus("failed");
    });
    interval = setInterval(countPlayedStrikes, POLL_INTERVAL_MS);
    store.setState({ status: "playing" });
  }

  return { store, startRhythm, stopRhythm: () => stopWithStatus("off") };
}
