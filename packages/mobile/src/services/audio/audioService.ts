import type { AudioDriver, StatusListener } from "./audioDriver";
import { createAudioModeManager } from "./audioModeManager";
import { canPlayFile } from "./canPlayFile";
import { createChantPlayer, type ChantPlayer } from "./chantPlayer";
import {
  createMeditationPlayer,
  type MeditationOptions,
  type MeditationPlayer,
} from "./meditationPlayer";
import type { Track } from "./playlist";
import { startRhythm, type Rhythm } from "./rhythm";
import { createSoundPool, type PoolUsage, type SoundPool } from "./soundPool";
import type { NarrationId, SoundId } from "./sounds";

/** Plays all of the app's audio, and is the only owner of the global audio mode. */
export type AudioService = {
  chant: ChantPlayer;
  canPlayFile: (uri: string) => Promise<boolean>;
  /** Preloads one-shot sounds. The caller must release the pool. */
  loadSounds: <Id extends SoundId>(usage: PoolUsage, soundIds: readonly Id[]) => SoundPool<Id>;
  /** Strikes the wooden fish at an integer `bpm` until stopped. */
  startRhythm: (bpm: number, onStatus?: StatusListener) => Rhythm;
  playPlaylist: (tracks: readonly Track[], options: MeditationOptions) => MeditationPlayer;
  playNarration: (id: NarrationId, options: MeditationOptions) => MeditationPlayer;
  isVolumeZero: () => boolean;
};

export function createAudioService(driver: AudioDriver): AudioService {
  const modeManager = createAudioModeManager(driver);
  const chant = createChantPlayer(driver, modeManager);
  return {
    chant,
    canPlayFile: (uri) => canPlayFile(driver, modeManager, uri),
    loadSounds: (usage, soundIds) => createSoundPool(driver, modeManager, usage, soundIds),
    startRhythm: (bpm, onStatus) => startRhythm(driver, modeManager, bpm, onStatus),
    playPlaylist: (tracks, options) =>
      createMeditationPlayer(
        (onStatus) => driver.createPlaylistPlayer(tracks, onStatus),
        modeManager,
        chant,
        options,
      ),
    playNarration: (id, options) =>
      createMeditationPlayer(
        (onStatus) => driver.createStreamPlayer({ id }, { isLooping: false }, onStatus),
        modeManager,
        chant,
        options,
      ),
    isVolumeZero: () => driver.getMediaVolume() === 0,
  };
}
