import { useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";

import { useServices } from "@/hooks/useRuntime";
import type { SoundPool } from "@/services/audio/soundPool";
import type { BellSoundId } from "@/services/audio/sounds";

/** Returns a function that plays a bell in place of the previous one. */
export function useTestBell(): (soundId: BellSoundId) => void {
  const { audio } = useServices();
  const poolRef = useRef<SoundPool<BellSoundId>>(null);

  useFocusEffect(useCallback(() => () => poolRef.current?.release(), []));

  return (soundId) => {
    poolRef.current?.release();
    poolRef.current = audio.loadSounds("instrument", [soundId]);
    poolRef.current.play(soundId);
  };
}
