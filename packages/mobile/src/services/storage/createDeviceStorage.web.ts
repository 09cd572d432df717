import { createStore, del, get, keys, set } from "idb-keyval";

import type { KeyValueStorage } from "./keyValueStorage";

// AsyncStorage uses localStorage in browsers, whose 5 MB quota is too small for a long log.
export function createDeviceStorage(): KeyValueStorage {
  const store = createStore("pinegate", "records");
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    getAllKeys: () => keys<string>(store),
  };
}
