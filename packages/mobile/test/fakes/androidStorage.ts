import { createFakeStorage } from "./fakeStorage";

const MAX_DATABASE_BYTES = 64 * 1024 * 1024;
const MAX_READABLE_ROW_BYTES = 2 * 1024 * 1024;

/** In-memory storage with the size limits and error messages of AsyncStorage on Android. */
export function createAndroidStorage(maxDatabaseBytes = MAX_DATABASE_BYTES) {
  const storage = createFakeStorage();
  const byteCountByKey = new Map<string, number>();
  let usedBytes = 0;

  storage.interceptors.beforeRead = (key) => {
    if ((byteCountByKey.get(key) ?? 0) > MAX_READABLE_ROW_BYTES) {
      throw new Error("Row too big to fit into CursorWindow");
    }
  };
  storage.interceptors.beforeWrite = (key, value) => {
    const byteCount = value === null ? 0 : key.length + Buffer.byteLength(value);
    const nextUsedBytes = usedBytes - (byteCountByKey.get(key) ?? 0) + byteCount;
    if (nextUsedBytes > maxDatabaseBytes)
      throw new Error("database or disk is full (code 13 SQLITE_FULL)");
    byteCountByKey.set(key, byteCount);
    usedBytes = nextUsedBytes;
  };
  return { ...storage, getUsedBytes: () => usedBytes };
}
