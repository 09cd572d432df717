/** Replaces the item that has the same id, or appends `item`. */
export function upsertById<Item extends { id: string }>(items: Item[], item: Item): Item[] {
  if (!items.some(({ id }) => id === item.id)) return [...items, item];
  return items.map((existing) => (existing.id === item.id ? item : existing));
}
