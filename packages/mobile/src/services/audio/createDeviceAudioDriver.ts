import { requireOptionalNativeModule } from "expo";
import { setAudioModeAsync } from "expo-audio";

import type { AudioDriver } from "./audioDriver";
import { createFilePlayer } from "./native/createFilePlayer";
import { createPlaylistPlayer } from "./native/createPlaylistPlayer";
import { createRhythmPlayer } from "./native/createRhythmPlayer";
import { SOUND_FILES, STREAM_FILES } from "./soundFiles";

/** Implemented in modules/media-volume. */
const mediaVolumeModule = requireOptionalNativeModule<{ getVolume: () => number }>("MediaVolume");

export function createDeviceAudioDriver(): AudioDriver {
  return {
    setMode: setAudioModeAsync,
    getMediaVolume: () => mediaVolumeModule?.getVolume() ?? null,
    // iOS otherwise deactivates the session after each strike, which delays the next one.
    createSoundPlayer: (soundId, onStatus) =>
      createFilePlayer(SOUND_FILES[soundId], { keepAudioSessionActive: true }, onStatus),
    createStreamPlayer: (source, options, onStatus) =>
      createFilePlayer("id" in source ? STREAM_FILES[source.id] : source, options, onStatus),
    createRhythmPlayer,
    createPlaylistPlayer,
  };
}
