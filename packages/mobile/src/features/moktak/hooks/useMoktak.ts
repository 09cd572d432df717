import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { useStore } from "zustand";

import { useFinishOnBlur } from "@/hooks/useFinishOnBlur";
import { useOnBackground } from "@/hooks/useOnBackground";
import { useRuntime } from "@/hooks/useRuntime";
import { useSounds } from "@/hooks/useSounds";

import { createAutoRhythm } from "../store/autoRhythm";
import { createStrikeCounter } from "../store/strikeCounter";

const SOUND_IDS = ["woodenFish"] as const;

/** `onStrike` is called for each strike, by hand or by Auto. */
export function useMoktak(onStrike: () => void) {
  const runtime = useRuntime();
  const playSound = useSounds("instrument", SOUND_IDS);
  const [counter] = useState(() => createStrikeCounter(runtime));
  const [autoRhythm] = useState(() => createAutoRhythm(runtime.services.audio, counter));
  const autoStatus = useStore(autoRhythm.store, (state) => state.status);

  useFinishOnBlur(counter);
  useFocusEffect(useCallback(() => autoRhythm.stopRhythm, [autoRhythm]));
  useOnBackground(autoRhythm.stopRhythm);

  function playStrike(): void {
    playSound("woodenFish");
    runtime.services.haptics.playTap();
    counter.addStrikes(1, Date.now());
    onStrike();
  }

  return {
    counter,
    autoStatus,
    playStrike,
    startAuto: (bpm: number) => autoRhythm.startRhythm(bpm, onStrike),
    stopAuto: autoRhythm.stopRhythm,
  };
}
