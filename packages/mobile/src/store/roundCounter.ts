import { createStore } from "zustand/vanilla";

import {
  addToSession,
  type CountedSession,
  type CounterOptions,
  createCountedSession,
  getIdleMs,
} from "@/lib/practice/countedSession";
import { getRoundProgress } from "@/lib/practice/roundProgress";

import type { AppRuntime } from "./appRuntime";

// After a longer break the round continues in a new session, which has its own date and duration.
const IDLE_TIMEOUT_MS = 15 * 60_000;

type HistoryEntry = { session: CountedSession; isCommitted: boolean };

export type RoundCounter = ReturnType<typeof createRoundCounter>;

/** Counts bows or beads. Each count is stored as a draft, and each round is committed to the log. */
export function createRoundCounter(
  { recorder, services, settings }: AppRuntime,
  options: CounterOptions,
) {
  const store = createStore(() => ({ totalCount: 0, count: 0, roundCount: 0 }));
  let history: HistoryEntry[] = [];

  function setTotalCount(totalCount: number): void {
    store.setState({ totalCount, ...getRoundProgress(totalCount, options.goal) });
  }

  // A session that undo has reopened is in the log already, so each change is committed.
  function saveEntry({ session, isCommitted }: HistoryEntry): void {
    void (isCommitted ? recorder.commitSession(session) : recorder.saveDraft(session));
  }

  async function commitOpenEntry(): Promise<boolean> {
    const entry = history.at(-1);
    if (!entry || entry.isCommitted) return false;
    entry.isCommitted = true;
    return recorder.commitSession(entry.session);
  }

  function getOrCreateEntry(nowMs: number): HistoryEntry {
    const lastEntry = history.at(-1);
    const isRoundOpen = store.getState().count > 0;
    if (lastEntry && isRoundOpen && getIdleMs(lastEntry.session, nowMs) <= IDLE_TIMEOUT_MS) {
      return lastEntry;
    }
    void commitOpenEntry();
    const fields = { ...options, id: services.createId() };
    const session = createCountedSession(fields, nowMs, settings.getValue().dayEndHour);
    const entry = { session, isCommitted: false };
    history.push(entry);
    return entry;
  }

  function incrementCount(nowMs: number): { isRoundComplete: boolean } {
    const entry = getOrCreateEntry(nowMs);
    setTotalCount(store.getState().totalCount + 1);
    const isRoundComplete = store.getState().count === 0;
    entry.session = addToSession(entry.session, 1, nowMs);
    if (isRoundComplete) entry.isCommitted = true;
    saveEntry(entry);
    return { isRoundComplete };
  }

  function undoCount(): void {
    const entry = history.at(-1);
    if (!entry) return;
    setTotalCount(store.getState().totalCount - 1);
    entry.session = { ...entry.session, count: entry.session.count - 1 };
    if (entry.session.count > 0) {
      saveEntry(entry);
    } else {
      history.pop();
      void recorder.deleteSession(entry.session);
    }
  }

  /** Commits the open count and returns to zero. Resolves to true if that wrote a session. */
  function finishCounting(): Promise<boolean> {
    const commitResult = commitOpenEntry();
    history = [];
    setTotalCount(0);
    return commitResult;
  }

  return { store, incrementCount, undoCount, finishCounting };
}
