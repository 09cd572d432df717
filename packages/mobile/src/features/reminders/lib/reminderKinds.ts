import type { ReminderSettings } from "@/store/reminderSettings";

const REMINDER_KINDS = ["evening", "morning", "verse"] as const;

export type ReminderKind = (typeof REMINDER_KINDS)[number];

export function listEnabledKinds(settings: ReminderSettings): ReminderKind[] {
  return REMINDER_KINDS.filter((kind) => settings[`${kind}On`]);
}
