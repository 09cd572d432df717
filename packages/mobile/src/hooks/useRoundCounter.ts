import { useMemo } from "react";

import type { CounterOptions } from "@/lib/practice/countedSession";
import { createRoundCounter } from "@/store/roundCounter";

import { useFinishOnBlur } from "./useFinishOnBlur";
import { useRuntime } from "./useRuntime";

/** A change of `goal` or `phraseId` logs the open count and starts a new counter. */
export function useRoundCounter({ type, goal, phraseId }: CounterOptions) {
  const runtime = useRuntime();
  const counter = useMemo(
    () => createRoundCounter(runtime, { type, goal, phraseId }),
    [runtime, type, goal, phraseId],
  );
  const resetCount = useFinishOnBlur(counter);
  return { counter, resetCount };
}
