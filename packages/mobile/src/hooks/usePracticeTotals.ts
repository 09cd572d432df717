import { useEffect } from "react";
import { useStore } from "zustand";

import type { TotalsByDate } from "@/lib/practice/practiceTotals";
import { computeStreaks, type Streaks } from "@/lib/practice/streak";

import { useRuntime } from "./useRuntime";
import { useSetting } from "./useSetting";
import { usePracticeDate } from "./useToday";

/** Returns null while the totals load. */
export function usePracticeTotals(): TotalsByDate | null {
  const { practiceLog } = useRuntime();
  useEffect(() => void practiceLog.loadTotals(), [practiceLog]);
  return useStore(practiceLog.store, (state) => state.totalsByDate);
}

/** Returns null while the totals load, and when the `showStreak` setting is off. */
export function useStreaks(): Streaks | null {
  const totalsByDate = usePracticeTotals();
  const today = usePracticeDate();
  const showStreak = useSetting("showStreak");
  return totalsByDate && showStreak ? computeStreaks(Object.keys(totalsByDate), today) : null;
}
