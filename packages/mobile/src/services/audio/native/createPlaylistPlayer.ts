import { createAudioPlaylist } from "expo-audio";

import bowl from "@/assets/sounds/sit/bowl_minute.wav";
import silence1Sec from "@/assets/sounds/sit/silence_1s.wav";
import silence10Sec from "@/assets/sounds/sit/silence_10s.wav";
import silence60Sec from "@/assets/sounds/sit/silence_60s.wav";
import smallBell from "@/assets/sounds/sit/small_bell_minute.wav";
import woodenFish from "@/assets/sounds/sit/wooden_fish_minute.wav";

import { STATUS_INTERVAL_MS, type BackgroundPlayer, type StatusListener } from "../audioDriver";
import { getTrackStartsSec, type Track } from "../playlist";
import { SOUND_FILES } from "../soundFiles";
import { adaptControls, getPlaybackState } from "./playableAdapter";

const BELL_MINUTE_FILES = { bowl, smallBell, woodenFish };
const SILENCE_FILES = { 1: silence1Sec, 10: silence10Sec, 60: silence60Sec };

function getTrackFile(track: Track): number {
  if (track.kind === "silence") return SILENCE_FILES[track.durationSec];
  return track.kind === "bellMinute"
    ? BELL_MINUTE_FILES[track.soundId]
    : SOUND_FILES[track.soundId];
}

export function createPlaylistPlayer(
  tracks: readonly Track[],
  onStatus: StatusListener,
): BackgroundPlayer {
  const startsSec = getTrackStartsSec(tracks);
  const playlist = createAudioPlaylist({
    sources: tracks.map(getTrackFile),
    updateInterval: STATUS_INTERVAL_MS,
  });
  const subscription = playlist.addListener("playlistStatusUpdate", (status) =>
    onStatus({
      state: getPlaybackState(status),
      positionSec: (startsSec[status.currentIndex] ?? 0) + status.currentTime,
    }),
  );

  return {
    ...adaptControls(playlist),
    seekTo(positionSec) {
      const trackIndex = startsSec.filter((startSec) => startSec <= positionSec).length - 1;
      // skipTo rebuilds the whole queue on iOS.
      if (trackIndex !== playlist.currentIndex) playlist.skipTo(trackIndex);
      return playlist.seekTo(positionSec - (startsSec[trackIndex] ?? 0));
    },
    release() {
      subscription.remove();
      playlist.pause();
      playlist.destroy();
      playlist.release();
    },
  };
}
