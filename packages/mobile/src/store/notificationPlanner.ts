import { createNotificationPlanner } from "@/services/notifier/createNotificationPlanner";

import { defineRuntimeSingleton } from "./appRuntime";

/** The one owner of the notification slots, shared by reminders and the timer. */
export const getNotificationPlanner = defineRuntimeSingleton(({ services }) =>
  createNotificationPlanner(services.notifier),
);
