import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { i18n } from "@/i18n/i18n";
import { showSnack } from "@/store/snackStore";

type Counter = { finishCounting: () => Promise<boolean> };

async function logOpenCount(counter: Counter): Promise<void> {
  const isLogged = await counter.finishCounting();
  if (isLogged) showSnack({ text: i18n.t("common.counter.logged") });
}

/**
 * Logs the open count when the screen loses focus or unmounts, or when `counter` is replaced.
 * Returns a function that does the same on request.
 */
export function useFinishOnBlur(counter: Counter): () => void {
  useFocusEffect(useCallback(() => () => void logOpenCount(counter), [counter]));
  return () => void logOpenCount(counter);
}
