import type { IsoDate } from "@pinegate/calendar/civilDate";

import { clamp } from "@/lib/clamp";
import { MAX_PAUSE_MS } from "@/lib/practice/meditationResult";
import type { PracticeSession } from "@/lib/practice/practiceSession";
import { DURATION_MIN_RANGE, type TimerConfig } from "@/store/timerPresets";

/**
 * A sit stores instants and never a countdown, so each value derives from the current time.
 * A position is a time on the sit's timeline, which includes settling and excludes pauses.
 */
export type Sit = {
  id: string;
  config: TimerConfig;
  bellDelivery: "playlist" | "notifications";
  localDate: IsoDate;
  startedAtMs: number;
  /** The instant of position 0. Each pause moves it later. */
  originMs: number;
  pausedAtMs: number | null;
  endedAtMs: number | null;
};

export type SitPhase = "settling" | "sitting" | "paused" | "ended";

/** A sit with no set end stops at the maximum duration, since its playlist is finite. */
export function getDurationMin(config: TimerConfig): number {
  return config.durationMin ?? DURATION_MIN_RANGE.max;
}

export function getEndPositionSec(config: TimerConfig): number {
  return config.settleSec + getDurationMin(config) * 60;
}

/** Returns when a running sit reaches `positionSec`. */
export function getInstantMs(sit: Sit, positionSec: number): number {
  return sit.originMs + positionSec * 1000;
}

function getLastRunningMs(sit: Sit, nowMs: number): number {
  const scheduledEndMs = getInstantMs(sit, getEndPositionSec(sit.config));
  const instantMs = sit.endedAtMs ?? sit.pausedAtMs ?? nowMs;
  return clamp(instantMs, sit.originMs, scheduledEndMs);
}

export function getPositionSec(sit: Sit, nowMs: number): number {
  return (getLastRunningMs(sit, nowMs) - sit.originMs) / 1000;
}

export function getMeditatedSec(sit: Sit, nowMs: number): number {
  return Math.max(0, Math.floor(getPositionSec(sit, nowMs)) - sit.config.settleSec);
}

export function hasPauseExpired({ pausedAtMs }: Sit, nowMs: number): boolean {
  return pausedAtMs !== null && nowMs - pausedAtMs > MAX_PAUSE_MS;
}

export function getPhase(sit: Sit, nowMs: number): SitPhase {
  const positionSec = getPositionSec(sit, nowMs);
  if (sit.endedAtMs !== null || positionSec >= getEndPositionSec(sit.config)) return "ended";
  if (sit.pausedAtMs !== null) return hasPauseExpired(sit, nowMs) ? "ended" : "paused";
  return positionSec < sit.config.settleSec ? "settling" : "sitting";
}

export function isRunning(sit: Sit, nowMs: number): boolean {
  const phase = getPhase(sit, nowMs);
  return phase === "settling" || phase === "sitting";
}

export function applyPause(sit: Sit, nowMs: number): Sit {
  return isRunning(sit, nowMs) ? { ...sit, pausedAtMs: nowMs } : sit;
}

export function applyResume(sit: Sit, nowMs: number): Sit {
  if (getPhase(sit, nowMs) !== "paused") return sit;
  const pauseDurationMs = nowMs - getLastRunningMs(sit, nowMs);
  return { ...sit, originMs: sit.originMs + pauseDurationMs, pausedAtMs: null };
}

export function applyEnd(sit: Sit, nowMs: number): Sit {
  return { ...sit, endedAtMs: getLastRunningMs(sit, nowMs) };
}

export function buildSitSession(sit: Sit, nowMs: number): PracticeSession {
  // The device clock can be set back during a pause.
  const endedAtMs = Math.max(sit.startedAtMs, getLastRunningMs(sit, nowMs));
  return {
    id: sit.id,
    type: "meditation",
    startedAt: new Date(sit.startedAtMs).toISOString(),
    endedAt: new Date(endedAtMs).toISOString(),
    localDate: sit.localDate,
    count: null,
    goal: null,
    durationSec: getMeditatedSec(sit, nowMs),
    phraseId: null,
    note: null,
  };
}
