import { createStore, del, get, keys, set } from "idb-keyval";

import type { KeyValueStorage } from "./keyValueStorage";

// AsyncStorage uses localStorage in browsers, whose 5 MB quota is too small for a long log.
export function createDeviceStorage(): KeyValueStorage {
  const store = createStore("pinegate", "records");
  const writeChannel = new BroadcastChannel("pinegate/writes");
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    async setItem(key, value) {
      await set(key, value, store);
      writeChannel.postMessage(key);
    },
    removeItem: (key) => del(key, store),
    getAllKeys: () => keys<string>(store),
    addExternalWriteListener: (onWrite) =>
      writeChannel.addEventListener("message", ({ data: key }) => onWrite(key)),
  };
}
