import { useNotificationTaps } from "@/hooks/useNotificationTaps";

import { useReminderPlanning } from "../hooks/useReminderPlanning";

/** A component, so that its subscriptions do not re-render the root layout. */
export function ReminderEffects() {
  useReminderPlanning();
  useNotificationTaps();
  return null;
}
