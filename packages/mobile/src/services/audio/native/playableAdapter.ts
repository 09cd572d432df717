import type { AudioPlayer, AudioPlaylist, AudioPlaylistStatus, AudioStatus } from "expo-audio";

import type { BackgroundPlayer, PlaybackState } from "../audioDriver";

export function getPlaybackState(status: AudioStatus | AudioPlaylistStatus): PlaybackState {
  if ("error" in status && status.error) return "failed";
  if (status.didJustFinish) return "finished";
  // Android sets `playing` while it is still buffering.
  if (status.isBuffering || !status.isLoaded) return "loading";
  return status.playing ? "playing" : "paused";
}

/** Adapts the controls that expo-audio's player and playlist have in common. */
export function adaptControls(
  playable: AudioPlayer | AudioPlaylist,
): Omit<BackgroundPlayer, "seekTo" | "release"> {
  return {
    play: () => playable.play(),
    pause: () => playable.pause(),
    setVolume(volume) {
      playable.volume = volume;
    },
    setLockScreen(info) {
      if (!info) return playable.clearLockScreenControls();
      // A live stream has no scrubber, which would move playback away from the clock.
      playable.setActiveForLockScreen(true, info, { isLiveStream: true });
    },
  };
}
