import { createAudioPlayer, type AudioSource } from "expo-audio";

import { STATUS_INTERVAL_MS, type BackgroundPlayer, type StatusListener } from "../audioDriver";
import { adaptControls, getPlaybackState } from "./playableAdapter";

export function createFilePlayer(
  source: AudioSource,
  { isLooping = false, keepAudioSessionActive = false },
  onStatus: StatusListener,
): BackgroundPlayer {
  const player = createAudioPlayer(source, {
    updateInterval: STATUS_INTERVAL_MS,
    keepAudioSessionActive,
  });
  player.loop = isLooping;
  const subscription = player.addListener("playbackStatusUpdate", (status) =>
    onStatus({ state: getPlaybackState(status), positionSec: status.currentTime }),
  );

  return {
    ...adaptControls(player),
    // The default seek tolerance on iOS is infinite.
    seekTo: (positionSec) => player.seekTo(positionSec, 0, 0),
    release() {
      subscription.remove();
      player.pause();
      player.clearLockScreenControls();
      player.remove();
      player.release();
    },
  };
}
