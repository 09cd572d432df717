import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { ScheduledNotification } from "./scheduledNotification";

/** Android fixes a channel's sound at creation. Increment this to change a sound or its usage. */
const CHANNEL_VERSION = 1;

function buildChannel({
  sound,
  channelName,
}: ScheduledNotification): Notifications.NotificationChannelInput {
  if (sound === null) {
    return { name: channelName, importance: Notifications.AndroidImportance.DEFAULT };
  }
  return {
    name: channelName,
    importance: Notifications.AndroidImportance.HIGH,
    sound: `${sound}.wav`,
    enableVibrate: false,
    showBadge: false,
    // The alarm stream sounds when the ringer is silent.
    audioAttributes: {
      usage: Notifications.AndroidAudioUsage.ALARM,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION,
    },
  };
}

export async function scheduleNativeNotification(
  notification: ScheduledNotification,
): Promise<void> {
  const { id, source, fireAtMs, title, body, sound } = notification;
  const isBell = sound !== null;
  const channelId = `${sound ?? "reminders"}_v${CHANNEL_VERSION}`;
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(channelId, buildChannel(notification));
  }

  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: isBell ? `${sound}.wav` : true,
      interruptionLevel: isBell ? "timeSensitive" : "active",
      threadIdentifier: source,
      // A string, because iOS requires property-list values and `sound` may be null.
      data: { json: JSON.stringify(notification) },
    },
    trigger: {
      // An instant, unlike date components, does not depend on the system calendar.
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      // iOS truncates to whole seconds, which would fire early.
      date: Math.ceil(fireAtMs / 1000) * 1000,
      channelId,
      delivery: isBell ? "alarmClock" : "bestEffort",
    },
  });
}
