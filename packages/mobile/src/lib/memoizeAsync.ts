/** Caches the promise of `load` for each key. A rejected one is evicted, so the next call retries. */
export function memoizeAsync<Key, Value>(load: (key: Key) => Promise<Value>) {
  const promisesByKey = new Map<Key, Promise<Value>>();

  return (key: Key): Promise<Value> => {
    const cachedPromise = promisesByKey.get(key);
    if (cachedPromise) return cachedPromise;

    const promise = load(key);
    promisesByKey.set(key, promise);
    promise.catch(() => promisesByKey.delete(key));
    return promise;
  };
}
