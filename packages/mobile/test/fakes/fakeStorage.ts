import type { KeyValueStorage } from "@/services/storage/keyValueStorage";

/** In-memory storage. The interceptors run before each operation, and may throw or delay. */
export function createFakeStorage(entries = new Map<string, string>()) {
  const interceptors = {
    beforeRead: (_key: string): unknown => undefined,
    beforeWrite: (_key: string, _value: string | null): unknown => undefined,
  };
  const storage: KeyValueStorage = {
    async getItem(key) {
      await interceptors.beforeRead(key);
      return entries.get(key) ?? null;
    },
    async setItem(key, value) {
      await interceptors.beforeWrite(key, value);
      entries.set(key, value);
    },
    async removeItem(key) {
      await interceptors.beforeWrite(key, null);
      entries.delete(key);
    },
    getAllKeys: async () => [...entries.keys()],
  };
  return { ...storage, entries, interceptors };
}
