import { useDeferredValue } from "react";

/** Returns the first `initialCount` items on mount, and all of them in a background render. */
export function useStagedItems<Item>(items: Item[], initialCount: number): Item[] {
  const itemCount = useDeferredValue(Infinity, initialCount);
  return items.slice(0, itemCount);
}
