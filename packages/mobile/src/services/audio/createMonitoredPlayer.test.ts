import { expect, test, vi } from "vitest";

import { createMonitoredPlayer } from "./createMonitoredPlayer";

function startPlayer() {
  const onStatus = vi.fn();
  const createPlayer = vi.fn(() => ({ play: vi.fn(), pause: vi.fn() }));
  const player = createMonitoredPlayer(createPlayer, onStatus);
  const [emitStatus] = createPlayer.mock.lastCall;
  player.play();
  return {
    player,
    emitState: (state) => emitStatus({ state, positionSec: 30 }),
    isPausedBySystem: () => onStatus.mock.lastCall[0].isPausedBySystem,
  };
}

test("attributes an unrequested pause to the system", () => {
  const { emitState, isPausedBySystem } = startPlayer();
  emitState("playing");
  emitState("paused");
  expect(isPausedBySystem()).toBe(true);
});

test("does not attribute a requested pause to the system", () => {
  const { player, emitState, isPausedBySystem } = startPlayer();
  emitState("playing");
  player.pause();
  emitState("paused");
  expect(isPausedBySystem()).toBe(false);
});

test("ignores the paused status that precedes the first playback", () => {
  const { emitState, isPausedBySystem } = startPlayer();
  emitState("paused");
  expect(isPausedBySystem()).toBe(false);
});
