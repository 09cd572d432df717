import type { BackgroundPlayer, PlaybackStatus, StatusListener } from "./audioDriver";

export type MonitoredStatus = PlaybackStatus & {
  /** Playback stopped without a `pause` call, as for a phone call or unplugged headphones. */
  isPausedBySystem: boolean;
};

export type PlayerFactory = (onStatus: StatusListener) => BackgroundPlayer;

/** Creates a player whose status distinguishes the system's pauses from the app's. */
export function createMonitoredPlayer(
  createPlayer: PlayerFactory,
  onStatus: (status: MonitoredStatus) => void,
): BackgroundPlayer {
  let shouldPlay = false;
  // A player also reports "paused" between loading and its first playback.
  let hasPlayed = false;

  const player = createPlayer((status) => {
    hasPlayed ||= status.state === "playing";
    onStatus({ ...status, isPausedBySystem: status.state === "paused" && hasPlayed && shouldPlay });
  });

  return {
    ...player,
    play() {
      shouldPlay = true;
      player.play();
    },
    pause() {
      shouldPlay = false;
      player.pause();
    },
  };
}
