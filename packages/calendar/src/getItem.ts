/** Returns `items[index]`. Throws a RangeError if `index` is out of bounds. */
export function getItem<Item>(items: ArrayLike<Item>, index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index must be from 0 to ${items.length - 1}, received ${index}`);
  }
  return item;
}
