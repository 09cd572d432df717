import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";

import type { Haptics } from "./haptics";

export function createDeviceHaptics(): Haptics {
  return {
    playTap: () => void impactAsync(ImpactFeedbackStyle.Light),
    playCompletion: () => void notificationAsync(NotificationFeedbackType.Success),
  };
}
