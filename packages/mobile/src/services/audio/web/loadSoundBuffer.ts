import { Asset } from "expo-asset";

import { memoizeAsync } from "@/lib/memoizeAsync";

import { SOUND_FILES } from "../soundFiles";
import type { SoundId } from "../sounds";

const SAMPLE_RATE_HZ = 48_000;

async function decodeSound(soundId: SoundId): Promise<AudioBuffer> {
  const response = await fetch(Asset.fromModule(SOUND_FILES[soundId]).uri);
  // An offline context can decode before the first user gesture.
  const decoder = new OfflineAudioContext(1, 1, SAMPLE_RATE_HZ);
  return decoder.decodeAudioData(await response.arrayBuffer());
}

export const loadSoundBuffer = memoizeAsync(decodeSound);
