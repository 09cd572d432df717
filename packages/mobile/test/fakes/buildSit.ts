import type { Sit } from "@/features/timer/lib/sit";
import type { TimerConfig } from "@/store/timerPresets";

export function buildConfig(overrides: Partial<TimerConfig> = {}): TimerConfig {
  return {
    settleSec: 0,
    durationMin: 10,
    startBell: true,
    intervalMin: 0,
    endBell: true,
    endStrikeCount: 3,
    sound: "bowl",
    ...overrides,
  };
}

/** Returns a running sit that started at epoch 0. */
export function buildSit(overrides: Partial<TimerConfig> = {}): Sit {
  return {
    id: "sit",
    config: buildConfig(overrides),
    bellDelivery: "playlist",
    localDate: "1970-01-01",
    startedAtMs: 0,
    originMs: 0,
    pausedAtMs: null,
    endedAtMs: null,
  };
}
