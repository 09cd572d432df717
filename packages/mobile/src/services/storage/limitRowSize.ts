import type { KeyValueStorage } from "./keyValueStorage";

// Android's 2 MiB cursor window, less a margin for the key and the row's metadata.
const MAX_VALUE_BYTES = 2 * 1024 * 1024 - 4096;

/** Android writes a row of any size but cannot read one over 2 MB, so this rejects the write. */
export function limitRowSize(storage: KeyValueStorage): KeyValueStorage {
  return {
    getItem: (key) => storage.getItem(key),
    removeItem: (key) => storage.removeItem(key),
    getAllKeys: () => storage.getAllKeys(),
    async setItem(key, value) {
      const byteCount = new TextEncoder().encode(value).length;
      if (byteCount > MAX_VALUE_BYTES) {
        throw new Error(
          `QuotaExceeded: the value of "${key}" has ${byteCount} bytes, over the limit of ${MAX_VALUE_BYTES}`,
        );
      }
      await storage.setItem(key, value);
    },
  };
}
