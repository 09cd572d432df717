import { Asset } from "expo-asset";

import type { AudioDriver, BackgroundPlayer, LockScreenInfo, Player } from "./audioDriver";
import { mixRhythm, RHYTHM_LOOP_SEC } from "./mixRhythm";
import { getPlaylistDurationSec, getTrackStartsSec, type Track } from "./playlist";
import { STREAM_FILES } from "./soundFiles";
import { SOUND_DURATIONS_SEC, type SoundId } from "./sounds";
import { scheduleContextStart } from "./web/audioContext";
import { createExclusivePlayer } from "./web/createExclusivePlayer";
import { createMediaPlayer } from "./web/createMediaPlayer";
import { createTimelinePlayer, type Clip } from "./web/createTimelinePlayer";
import { loadSoundBuffer } from "./web/loadSoundBuffer";

/** The Audio Session API, which only Safari implements. It controls the silent switch. */
type NavigatorWithAudioSession = Navigator & { audioSession?: { type: "ambient" | "playback" } };

async function loadClip(soundId: SoundId, startSec = 0): Promise<Clip> {
  return { buffer: await loadSoundBuffer(soundId), startSec };
}

function buildPlaylistTimeline(tracks: readonly Track[]) {
  const startsSec = getTrackStartsSec(tracks);
  const loadClips = () =>
    Promise.all(
      tracks.flatMap((track, index) =>
        track.kind === "silence" ? [] : [loadClip(track.soundId, startsSec[index])],
      ),
    );
  return { loadClips, durationSec: getPlaylistDurationSec(tracks) };
}

async function buildRhythmTimeline(bpm: number) {
  const strike = await loadSoundBuffer("woodenFish");
  const { sampleRate } = strike;
  const buffer = new AudioBuffer({ length: RHYTHM_LOOP_SEC * sampleRate, sampleRate });
  mixRhythm(buffer.getChannelData(0), strike.getChannelData(0), bpm);
  return {
    loadClips: async () => [{ buffer, startSec: 0 }],
    durationSec: RHYTHM_LOOP_SEC,
    isLooping: true,
  };
}

function addMediaSession(player: Player): BackgroundPlayer {
  function setLockScreen(info: LockScreenInfo | null): void {
    navigator.mediaSession.metadata = info && new MediaMetadata({ title: info.title });
  }
  return { ...player, setLockScreen };
}

export function createDeviceAudioDriver(): AudioDriver {
  return {
    async setMode({ playsInSilentMode }) {
      const { audioSession } = navigator as NavigatorWithAudioSession;
      if (audioSession) audioSession.type = playsInSilentMode ? "playback" : "ambient";
    },
    // Browsers do not expose the system volume.
    getMediaVolume: () => null,
    createSoundPlayer(soundId, onStatus) {
      // Both are too slow to leave until the first tap.
      void loadSoundBuffer(soundId);
      scheduleContextStart();
      const loadClips = async () => [await loadClip(soundId)];
      return createTimelinePlayer(
        { loadClips, durationSec: SOUND_DURATIONS_SEC[soundId] },
        onStatus,
      );
    },
    createStreamPlayer(source, { isLooping }, onStatus) {
      const { uri } = "id" in source ? Asset.fromModule(STREAM_FILES[source.id]) : source;
      return addMediaSession(createMediaPlayer(uri, isLooping, onStatus));
    },
    createRhythmPlayer: async (bpm, onStatus) =>
      createTimelinePlayer(await buildRhythmTimeline(bpm), onStatus),
    createPlaylistPlayer: (tracks, onStatus) =>
      addMediaSession(createExclusivePlayer(buildPlaylistTimeline(tracks), onStatus)),
  };
}
