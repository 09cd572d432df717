import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";

import type { KeyValueStorage } from "./keyValueStorage";
import { limitRowSize } from "./limitRowSize";

export function createDeviceStorage(): KeyValueStorage {
  return Platform.OS === "android" ? limitRowSize(AsyncStorage) : AsyncStorage;
}
