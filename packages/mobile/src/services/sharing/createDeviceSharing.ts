import { setStringAsync } from "expo-clipboard";
import { Share } from "react-native";

import type { Sharing } from "./sharing";

export function createDeviceSharing(): Sharing {
  return { copyText: setStringAsync, shareText: (message) => Share.share({ message }) };
}
