import { i18n } from "@/i18n/i18n";
import type { BellSoundId } from "@/services/audio/sounds";
import type {
  NotificationSound,
  PlannedNotification,
} from "@/services/notifier/scheduledNotification";
import type { AppRuntime } from "@/store/appRuntime";
import { getNotificationPlanner } from "@/store/notificationPlanner";

import { findCurrentBell, type Bell } from "../../lib/bells";
import { getInstantMs, getPositionSec, type Sit } from "../../lib/sit";

/** With the ending bell, this leaves 16 of the 64 slots for reminders. */
export const MAX_NOTIFIED_BELLS = 47;

/** The planner's minimum lead, plus a margin for its queue. */
export const NOTIFICATION_LEAD_SEC = 3;

const NOTIFICATION_SOUNDS: Record<BellSoundId, NotificationSound> = {
  bowl: "bowl",
  bowlX2: "bowl_x2",
  bowlX3: "bowl_x3",
  smallBell: "small_bell",
  smallBellX2: "small_bell_x2",
  smallBellX3: "small_bell_x3",
  woodenFish: "wooden_fish",
  woodenFishX2: "wooden_fish_x2",
  woodenFishX3: "wooden_fish_x3",
};

function getNotificationId(sit: Sit, bell: Bell): string {
  return `timer/${sit.id}/${bell.positionSec}`;
}

function buildNotification(sit: Sit, bell: Bell, earliestMs = 0): PlannedNotification {
  return {
    id: getNotificationId(sit, bell),
    fireAtMs: Math.max(getInstantMs(sit, bell.positionSec), earliestMs),
    title: i18n.t("common.practiceTypes.meditation"),
    body: i18n.t(`timer.bellKinds.${bell.kind}`),
    sound: NOTIFICATION_SOUNDS[bell.soundId],
    channelName: i18n.t(`timer.sounds.${sit.config.sound}`),
    route: "/practice/timer",
    isPinned: bell.kind === "end",
  };
}

export type BellNotifications = ReturnType<typeof createBellNotifications>;

/** Keeps a notification scheduled for each upcoming bell that audio has not claimed. */
export function createBellNotifications(runtime: AppRuntime, sit: Sit, bells: readonly Bell[]) {
  const { notifier } = runtime.services;
  const planner = getNotificationPlanner(runtime);
  const claimedBells = new Set<Bell>();
  const earliestMsByBell = new Map<Bell, number>();
  let firstPlannedBell: Bell | undefined;
  let isCancelled = false;

  function selectBells(hasExactAlarms: boolean): Bell[] {
    const upcomingBells = firstPlannedBell ? bells.slice(bells.indexOf(firstPlannedBell)) : [];
    // Android batches inexact alarms, which would ring interval bells in bursts.
    const limit = hasExactAlarms ? MAX_NOTIFIED_BELLS : 0;
    return upcomingBells
      .filter((bell) => !claimedBells.has(bell))
      .filter((bell, index) => index < limit || bell.kind === "end");
  }

  async function replacePlan(): Promise<void> {
    // A browser's notifications stop whenever its audio does, so they are no fallback.
    if (!notifier.canDeliverWhenClosed) return;
    const hasExactAlarms = await notifier.canScheduleExactAlarms();
    if (isCancelled) return;
    const plan = selectBells(hasExactAlarms).map((bell) =>
      buildNotification(sit, bell, earliestMsByBell.get(bell)),
    );
    await planner.replacePlan("timer", plan);
  }

  return {
    /** Refills the plan each time that a bell has finished ringing. */
    refresh(): void {
      const currentBell = findCurrentBell(bells, getPositionSec(sit, Date.now()));
      if (currentBell === firstPlannedBell) return;
      firstPlannedBell = currentBell;
      // Android drops new notifications once 50 are showing.
      void notifier.dismissDelivered("timer");
      void replacePlan();
    },
    claimBell(bell: Bell): void {
      claimedBells.add(bell);
      void replacePlan();
    },
    /** Reschedules a claimed bell that audio did not ring, late if it is already imminent. */
    releaseBell(bell: Bell): void {
      claimedBells.delete(bell);
      earliestMsByBell.set(bell, Date.now() + NOTIFICATION_LEAD_SEC * 1000);
      void replacePlan();
    },
    isClaimed: (notificationId: string) =>
      [...claimedBells].some((bell) => getNotificationId(sit, bell) === notificationId),
    cancel(): void {
      isCancelled = true;
      void planner.replacePlan("timer", []);
      void notifier.dismissDelivered("timer");
    },
  };
}
