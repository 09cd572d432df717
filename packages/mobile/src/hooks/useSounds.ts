import { useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";

import type { SoundPool, SoundUsage } from "@/services/audio/soundPool";
import type { SoundId } from "@/services/audio/sounds";

import { useServices } from "./useRuntime";

/**
 * Keeps one-shot sounds loaded while the screen has focus, and returns the function that plays
 * them. Pass a module constant as `soundIds`: a new array reloads the sounds.
 */
export function useSounds<Id extends SoundId>(usage: SoundUsage, soundIds: readonly Id[]) {
  const { audio } = useServices();
  const poolRef = useRef<SoundPool<Id>>(null);

  useFocusEffect(
    useCallback(() => {
      poolRef.current = audio.loadSounds(usage, soundIds);
      return poolRef.current.release;
    }, [audio, usage, soundIds]),
  );

  return (soundId: Id, volume?: number) => poolRef.current?.play(soundId, volume);
}
