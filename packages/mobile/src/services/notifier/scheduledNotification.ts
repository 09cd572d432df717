import * as v from "valibot";

export const NOTIFICATION_SOURCES = ["reminders", "timer"] as const;

/** Base names of the files in assets/sounds that app.json bundles as notification sounds. */
const NOTIFICATION_SOUNDS = [
  "bowl",
  "bowl_x2",
  "bowl_x3",
  "small_bell",
  "small_bell_x2",
  "small_bell_x3",
  "wooden_fish",
  "wooden_fish_x2",
  "wooden_fish_x3",
] as const;

export const scheduledNotificationSchema = v.object({
  /** Unique across sources. Scheduling an existing id replaces that notification. */
  id: v.string(),
  source: v.picklist(NOTIFICATION_SOURCES),
  fireAtMs: v.number(),
  title: v.string(),
  body: v.string(),
  /** A bell is delivered as an alarm. null is a normal notification with the default sound. */
  sound: v.nullable(v.picklist(NOTIFICATION_SOUNDS)),
  /** The translated name that Android's settings show for the channel of `sound`. */
  channelName: v.string(),
  /** The route that a tap opens. Not a tab, which would be pushed with a second tab bar. */
  route: v.string(),
  /** A pinned notification keeps its slot when nearer ones exceed the limit. */
  isPinned: v.boolean(),
});

export type ScheduledNotification = v.InferOutput<typeof scheduledNotificationSchema>;
export type PlannedNotification = Omit<ScheduledNotification, "source">;
export type NotificationSource = ScheduledNotification["source"];
export type NotificationSound = NonNullable<ScheduledNotification["sound"]>;
