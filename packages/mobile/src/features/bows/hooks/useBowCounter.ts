import { useFocusEffect } from "expo-router";
import { useCallback, useMemo } from "react";
import { useStore } from "zustand";

import { useOnBackground } from "@/hooks/useOnBackground";
import { useRoundCounter } from "@/hooks/useRoundCounter";
import { useServices } from "@/hooks/useRuntime";
import { useSetting } from "@/hooks/useSetting";
import { useSounds } from "@/hooks/useSounds";
import type { SoundUsage } from "@/services/audio/soundPool";

import { createAutoBow } from "../store/autoBow";

const SOUND_IDS = ["woodenFish", "bowl"] as const;
const VOLUME_BY_USAGE = { temple: 0.5, instrument: 1 };

type BowCounterOptions = {
  soundUsage: SoundUsage;
  leadInSec: number;
  getPaceSec: () => number;
  onBow?: () => void;
};

export function useBowCounter({ soundUsage, leadInSec, getPaceSec, onBow }: BowCounterOptions) {
  const { haptics } = useServices();
  const playSound = useSounds(soundUsage, SOUND_IDS);
  const goal = useSetting("bowGoal");
  const { counter, resetCount } = useRoundCounter({ type: "bow", goal, phraseId: null });
  const autoBow = useMemo(() => createAutoBow(counter), [counter]);
  const auto = useStore(autoBow.store);

  useFocusEffect(useCallback(() => autoBow.stopBowing, [autoBow]));
  // Auto has no audible cue in the background, so it must not keep counting.
  useOnBackground(autoBow.pauseBowing);

  function playFeedback({ isRoundComplete }: { isRoundComplete: boolean }): void {
    playSound(isRoundComplete ? "bowl" : "woodenFish", VOLUME_BY_USAGE[soundUsage]);
    if (isRoundComplete) haptics.playCompletion();
    else haptics.playTap();
    onBow?.();
  }

  function countBow(): void {
    const result = counter.incrementCount(Date.now());
    if (result.isRoundComplete) autoBow.stopBowing();
    playFeedback(result);
  }

  function toggleAuto(): void {
    if (auto.status === "running") autoBow.pauseBowing();
    else autoBow.startBowing({ leadInSec, getPaceSec, onBow: playFeedback });
  }

  function resetBows(): void {
    autoBow.stopBowing();
    resetCount();
  }

  return { goal, counter, auto, countBow, toggleAuto, resetBows };
}
