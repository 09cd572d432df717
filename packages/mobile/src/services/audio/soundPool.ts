import type { AudioDriver } from "./audioDriver";
import type { AudioModeManager } from "./audioModeManager";
import type { SoundId } from "./sounds";

const VOICES_PER_SOUND = 4;

/** "temple" obeys the silent switch and "instrument" ignores it. Neither pauses other apps. */
export type SoundUsage = "temple" | "instrument";

/** "mixingBell" is like "instrument", but continues in the background. */
export type PoolUsage = SoundUsage | "mixingBell";

export type SoundPool<Id extends SoundId = SoundId> = {
  /** Overlaps earlier strikes of the same sound. `volume` is 0 to 1. */
  play: (soundId: Id, volume?: number) => void;
  release: () => void;
};

/** A player is monophonic. It rewinds when it finishes, so that the next strike needs no seek. */
function createVoice(driver: AudioDriver, soundId: SoundId) {
  let isRewound = true;
  let isReleased = false;
  const player = driver.createSoundPlayer(soundId, ({ state }) => {
    if (state !== "finished" || isRewound) return;
    isRewound = true;
    player.pause();
    void player.seekTo(0);
  });

  return {
    async play(volume: number): Promise<void> {
      if (!isRewound) await player.seekTo(0);
      if (isReleased) return;
      isRewound = false;
      player.setVolume(volume);
      player.play();
    },
    release(): void {
      isReleased = true;
      player.release();
    },
  };
}

export function createSoundPool<Id extends SoundId>(
  driver: AudioDriver,
  modeManager: AudioModeManager,
  usage: PoolUsage,
  soundIds: readonly Id[],
): SoundPool<Id> {
  const releaseLease = modeManager.acquireLease(usage);
  const voicesBySoundId = new Map(
    soundIds.map((soundId) => [
      soundId,
      Array.from({ length: VOICES_PER_SOUND }, () => createVoice(driver, soundId)),
    ]),
  );

  async function playOldestVoice(soundId: Id, volume: number): Promise<void> {
    await modeManager.synchronizeMode();
    const voices = voicesBySoundId.get(soundId) ?? [];
    const voice = voices.shift();
    if (!voice) return;
    voices.push(voice);
    await voice.play(volume);
  }

  return {
    play: (soundId, volume = 1) => void playOldestVoice(soundId, volume),
    release() {
      voicesBySoundId.forEach((voices) => voices.forEach((voice) => voice.release()));
      voicesBySoundId.clear();
      releaseLease();
    },
  };
}
