import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValueStorage } from "./keyValueStorage";

export function createDeviceStorage(): KeyValueStorage {
  return AsyncStorage;
}
