import type { Notifier } from "@/services/notifier/notifier";

export type BellPermission = "notifications" | "exactAlarms";

/** Returns the first permission that punctual bell notifications still need. */
export async function findMissingPermission(notifier: Notifier): Promise<BellPermission | null> {
  if ((await notifier.getPermission()) !== "granted") return "notifications";
  return (await notifier.canScheduleExactAlarms()) ? null : "exactAlarms";
}

export async function requestBellPermission(
  notifier: Notifier,
  permission: BellPermission,
): Promise<void> {
  if (permission === "exactAlarms") await notifier.requestExactAlarms();
  else if ((await notifier.getPermission()) === "denied") await notifier.openSystemSettings?.();
  else await notifier.requestPermission();
}
