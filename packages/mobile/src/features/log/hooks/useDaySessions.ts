import type { IsoDate } from "@pinegate/calendar/civilDate";
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { useRuntime } from "@/hooks/useRuntime";
import { getIsoMonth, type IsoMonth } from "@/lib/isoMonth";
import type { PracticeSession } from "@/lib/practice/practiceSession";

/** Returns the day's sessions in starting order, or null while they load. */
export function useDaySessions(date: IsoDate): PracticeSession[] | null {
  const { practiceLog } = useRuntime();
  const revision = useStore(practiceLog.store, (state) => state.revision);
  const isFocused = useIsFocused();
  const [loaded, setLoaded] = useState<{ month: IsoMonth; sessions: PracticeSession[] } | null>(
    null,
  );
  const month = getIsoMonth(date);

  useEffect(() => {
    if (isFocused)
      void practiceLog.readMonth(month).then((sessions) => setLoaded({ month, sessions }));
  }, [practiceLog, month, revision, isFocused]);

  if (loaded?.month !== month) return null;
  return loaded.sessions
    .filter(({ localDate }) => localDate === date)
    .sort((left, right) => Date.parse(left.startedAt) - Date.parse(right.startedAt));
}
