import { createStore } from "zustand/vanilla";

import {
  addToSession,
  type CountedSession,
  createCountedSession,
  getIdleMs,
} from "@/lib/practice/countedSession";
import type { AppRuntime } from "@/store/appRuntime";

const MIN_LOGGED_DURATION_SEC = 10;
const IDLE_TIMEOUT_MS = 60_000;

export type StrikeCounter = ReturnType<typeof createStrikeCounter>;

/** Counts a run of moktak strikes. A run lasts from its first strike to its last. */
export function createStrikeCounter({ recorder, services, settings }: AppRuntime) {
  const store = createStore(() => ({ run: null as CountedSession | null }));

  /** Ends the run. Resolves to true if that wrote a session. */
  async function finishCounting(): Promise<boolean> {
    const { run } = store.getState();
    store.setState({ run: null });
    if (!run || run.durationSec < MIN_LOGGED_DURATION_SEC) return false;
    return recorder.commitSession(run);
  }

  function getOrCreateRun(nowMs: number): CountedSession {
    const { run } = store.getState();
    if (run && getIdleMs(run, nowMs) <= IDLE_TIMEOUT_MS) return run;
    void finishCounting();
    const fields = { id: services.createId(), type: "moktak", goal: null, phraseId: null } as const;
    return createCountedSession(fields, nowMs, settings.getValue().dayEndHour);
  }

  function addStrikes(strikeCount: number, nowMs: number): void {
    const run = addToSession(getOrCreateRun(nowMs), strikeCount, nowMs);
    store.setState({ run });
    if (run.durationSec >= MIN_LOGGED_DURATION_SEC) void recorder.saveDraft(run);
  }

  return { store, addStrikes, finishCounting };
}
