import { shallow } from "zustand/vanilla/shallow";

import { createTaskQueue } from "@/lib/createTaskQueue";

import { allocateSlots } from "./allocateSlots";
import type { Notifier } from "./notifier";
import {
  NOTIFICATION_SOURCES,
  type NotificationSource,
  type PlannedNotification,
  type ScheduledNotification,
} from "./scheduledNotification";

/** A nearer date could pass before the OS receives it, and iOS rejects past dates. */
const MIN_LEAD_MS = 2000;

export type NotificationPlanner = {
  /**
   * Replaces all notifications of `source`; an empty list cancels them. The last call wins.
   * Resolves to false if the OS refused an operation, which the next call retries.
   */
  replacePlan: (source: NotificationSource, plan: PlannedNotification[]) => Promise<boolean>;
};

export function createNotificationPlanner(notifier: Notifier): NotificationPlanner {
  const enqueue = createTaskQueue();
  const plansBySource = new Map<NotificationSource, ScheduledNotification[]>();
  // A force stop on Android clears the alarms but not the pending list, so only
  // notifications that this process scheduled are known to be armed.
  let armedIds = new Set<string>();
  let wereArmedAsExact = false;

  /** Alarms that were armed before the exact-alarm permission was granted stay inexact. */
  async function invalidateInexactAlarms(): Promise<void> {
    const canScheduleExact = await notifier.canScheduleExactAlarms();
    if (canScheduleExact && !wereArmedAsExact) armedIds.clear();
    wereArmedAsExact = canScheduleExact;
  }

  /** A source that has not planned since launch keeps what the OS holds for it. */
  function adoptPending(pending: ScheduledNotification[]): void {
    for (const source of NOTIFICATION_SOURCES) {
      if (plansBySource.has(source)) continue;
      const plan = pending.filter((notification) => notification.source === source);
      plansBySource.set(source, plan);
    }
  }

  async function reconcilePlans(): Promise<boolean> {
    const isGranted = (await notifier.getPermission()) === "granted";
    const pending = await notifier.getPending();
    adoptPending(pending);
    await invalidateInexactAlarms();

    const pendingById = new Map(pending.map((item) => [item.id, item]));
    const isPending = (item: ScheduledNotification) => shallow(item, pendingById.get(item.id));
    const earliestFireAtMs = Date.now() + MIN_LEAD_MS;
    const isSchedulable = (item: ScheduledNotification) => item.fireAtMs >= earliestFireAtMs;

    // An imminent or overdue notification stays if the OS still holds it.
    const planned = isGranted ? [...plansBySource.values()].flat() : [];
    const allocated = allocateSlots(
      planned.filter((item) => isSchedulable(item) || isPending(item)),
    );
    const allocatedIds = new Set(allocated.map(({ id }) => id));
    armedIds = new Set([...armedIds].filter((id) => allocatedIds.has(id)));

    // Cancelling first keeps the pending count within the limit throughout.
    await notifier.cancel([...pendingById.keys()].filter((id) => !allocatedIds.has(id)));
    const results = await Promise.allSettled(
      allocated
        .filter((item) => isSchedulable(item) && !(isPending(item) && armedIds.has(item.id)))
        .map(async (item) => {
          await notifier.schedule(item);
          armedIds.add(item.id);
        }),
    );
    return results.every(({ status }) => status === "fulfilled");
  }

  return {
    replacePlan: (source, plan) => {
      plansBySource.set(
        source,
        plan.map((notification) => ({ ...notification, source })),
      );
      return enqueue(reconcilePlans).catch(() => false);
    },
  };
}
