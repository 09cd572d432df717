import { createStore } from "zustand/vanilla";

import type { RoundCounter } from "@/store/roundCounter";

type AutoBowState = {
  status: "off" | "running" | "paused";
  /** Whole seconds until the first bow, and 0 from then on. */
  leadInSec: number;
};

type AutoBowOptions = {
  leadInSec: number;
  getPaceSec: () => number;
  onBow: (result: { isRoundComplete: boolean }) => void;
};

/** Counts bows at a steady pace until the round is complete. */
export function createAutoBow(counter: RoundCounter) {
  const store = createStore<AutoBowState>(() => ({ status: "off", leadInSec: 0 }));
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function stopWithStatus(status: "off" | "paused"): void {
    clearTimeout(timeout);
    store.setState({ status, leadInSec: 0 });
  }

  function startBowing({ leadInSec, getPaceSec, onBow }: AutoBowOptions): void {
    const firstBowAtMs = Date.now() + leadInSec * 1000;
    let nextBowAtMs = firstBowAtMs;

    // Each bow is due a fixed time after the previous one was due, so late ticks cause no drift.
    function countDueBows(nowMs: number): void {
      let isRoundComplete = false;
      while (nextBowAtMs <= nowMs && !isRoundComplete) {
        isRoundComplete = counter.incrementCount(nextBowAtMs).isRoundComplete;
        nextBowAtMs += getPaceSec() * 1000;
      }
      if (isRoundComplete) stopWithStatus("off");
      onBow({ isRoundComplete });
    }

    function handleTick(): void {
      const nowMs = Date.now();
      if (nextBowAtMs <= nowMs) countDueBows(nowMs);
      if (store.getState().status !== "running") return;
      store.setState({ leadInSec: Math.max(0, Math.ceil((firstBowAtMs - nowMs) / 1000)) });
      // Ticks fall a whole number of seconds before `nextBowAtMs`.
      const remainderMs = (nextBowAtMs - nowMs) % 1000;
      timeout = setTimeout(handleTick, remainderMs === 0 ? 1000 : remainderMs);
    }

    clearTimeout(timeout);
    store.setState({ status: "running", leadInSec });
    handleTick();
  }

  function pauseBowing(): void {
    if (store.getState().status === "running") stopWithStatus("paused");
  }

  return { store, startBowing, pauseBowing, stopBowing: () => stopWithStatus("off") };
}
