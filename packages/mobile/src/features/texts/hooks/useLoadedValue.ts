import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";

export type Loadable<Value> = {
  value: Value | undefined;
  isLoading: boolean;
  hasFailed: boolean;
  retry: () => void;
};

type Outcome<Value> = { load: () => Promise<Value>; value?: Value; hasFailed: boolean };

/**
 * Calls `load` whenever its identity changes, so callers memoise it. A preloaded screen loads
 * nothing until it has focus.
 */
export function useLoadedValue<Value>(load: () => Promise<Value>): Loadable<Value> {
  const [outcome, setOutcome] = useState<Outcome<Value> | null>(null);
  const isFocused = useIsFocused();
  const isSettled = outcome?.load === load;
  const isLoading = isFocused && !isSettled;

  useEffect(() => {
    if (!isLoading) return;
    let isCurrent = true;
    load().then(
      (value) => {
        if (isCurrent) setOutcome({ load, value, hasFailed: false });
      },
      () => {
        if (isCurrent) setOutcome({ load, hasFailed: true });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [load, isLoading]);

  return {
    value: isSettled ? outcome.value : undefined,
    isLoading,
    hasFailed: isSettled && outcome.hasFailed,
    retry: () => setOutcome(null),
  };
}
