import { groupBy } from "./groupBy";

/** Keeps the first item for each key. */
export function uniqueBy<Item>(items: Item[], getKey: (item: Item) => unknown): Item[] {
  return [...groupBy(items, getKey).values()].map(([firstItem]) => firstItem!);
}
