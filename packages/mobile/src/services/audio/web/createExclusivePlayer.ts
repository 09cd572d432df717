import type { Player, StatusListener } from "../audioDriver";
import { createTimelinePlayer, type Timeline } from "./createTimelinePlayer";
import { requestTabLock } from "./requestTabLock";

const LOCK_NAME = "pinegate/playlist";

/**
 * A timeline player that is audible in one tab at a time. The other tabs play it silently, so one
 * can take over at once. Only a player that is playing and unmuted competes for the lock.
 */
export function createExclusivePlayer(timeline: Timeline, onStatus: StatusListener): Player {
  let releaseLock: (() => void) | null = null;
  let isLockHeld = false;
  let isPlaying = false;
  let volume = 1;

  const player = createTimelinePlayer(timeline, (status) => {
    isPlaying = status.state === "playing";
    // The listener runs first, because it may mute or release this player.
    onStatus(status);
    updateLock();
  });

  function applyVolume(): void {
    const isWaitingForLock = releaseLock !== null && !isLockHeld;
    player.setVolume(isWaitingForLock ? 0 : volume);
  }

  function handleLockChange(isHeld: boolean): void {
    isLockHeld = isHeld;
    applyVolume();
  }

  function updateLock(): void {
    if (isPlaying && volume > 0) {
      releaseLock ??= requestTabLock(LOCK_NAME, handleLockChange);
    } else {
      releaseLock?.();
      releaseLock = null;
    }
    applyVolume();
  }

  function pause(): void {
    player.pause();
    isPlaying = false;
    updateLock();
  }

  return {
    ...player,
    pause,
    release: pause,
    setVolume(nextVolume) {
      volume = nextVolume;
      updateLock();
    },
  };
}
