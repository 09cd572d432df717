import { Asset } from "expo-asset";

import { SOUND_FILES } from "../soundFiles";
import type { SoundId } from "../sounds";

const SAMPLE_RATE_HZ = 48_000;

const buffersBySoundId = new Map<SoundId, Promise<AudioBuffer>>();

async function decodeSound(soundId: SoundId): Promise<AudioBuffer> {
  const response = await fetch(Asset.fromModule(SOUND_FILES[soundId]).uri);
  // An offline context can decode before the first user gesture.
  const decoder = new OfflineAudioContext(1, 1, SAMPLE_RATE_HZ);
  return decoder.decodeAudioData(await response.arrayBuffer());
}

/** Caches the result. A failed load is retried by the next call. */
export function loadSoundBuffer(soundId: SoundId): Promise<AudioBuffer> {
  const buffer = buffersBySoundId.get(soundId) ?? decodeSound(soundId);
  buffersBySoundId.set(soundId, buffer);
  buffer.catch(() => buffersBySoundId.delete(soundId));
  return buffer;
}
