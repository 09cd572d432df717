import { getLocalDate, type IsoDate } from "@pinegate/calendar/civilDate";
import { createStore } from "zustand/vanilla";

import { i18n } from "@/i18n/i18n";
import { createTaskQueue } from "@/lib/createTaskQueue";
import { RENEWAL_ID } from "@/services/notifier/allocateSlots";
import type { PermissionStatus } from "@/services/notifier/notifier";
import type { ScheduledNotification } from "@/services/notifier/scheduledNotification";
import type { AppRuntime } from "@/store/appRuntime";
import { getNotificationPlanner } from "@/store/notificationPlanner";
import { REMINDER_SETTINGS_DOCUMENT } from "@/store/reminderSettings";

import { listPlanDates, planReminders, type ReminderVerse } from "../lib/planReminders";

type LoadVerse = (runtime: AppRuntime, date: IsoDate) => Promise<ReminderVerse>;

type ReminderStatus = {
  /** null before the first check and while the system prompt is open. */
  permission: PermissionStatus | null;
  canScheduleExactAlarms: boolean;
  hasFailed: boolean;
  nextReminder: ScheduledNotification | null;
};

export function createReminderScheduler(runtime: AppRuntime, loadVerse: LoadVerse) {
  const { notifier } = runtime.services;
  const reminderSettings = runtime.getDocument(REMINDER_SETTINGS_DOCUMENT);
  const enqueue = createTaskQueue();
  const store = createStore<ReminderStatus>(() => ({
    permission: null,
    canScheduleExactAlarms: true,
    hasFailed: false,
    nextReminder: null,
  }));

  /** Omits a verse that fails to load, so that the other reminders are still planned. */
  async function loadVerses(dates: IsoDate[]): Promise<Map<IsoDate, ReminderVerse>> {
    const versesByDate = new Map<IsoDate, ReminderVerse>();
    await Promise.allSettled(
      dates.map(async (date) => versesByDate.set(date, await loadVerse(runtime, date))),
    );
    return versesByDate;
  }

  async function submitPlan(): Promise<boolean> {
    const settings = reminderSettings.getValue();
    const { hasOnboarded, traditionId } = runtime.settings.getValue();
    // Until both documents load, their defaults would cancel the reminders that the OS holds.
    if (!hasOnboarded || !reminderSettings.store.getState().isLoaded) return true;

    const today = getLocalDate(Date.now());
    const verseDates = settings.verseOn ? listPlanDates(today) : [];
    const versesByDate = await loadVerses(verseDates);
    const plan = planReminders({ settings, traditionId, today, versesByDate, t: i18n.t });
    const isScheduled = await getNotificationPlanner(runtime).replacePlan("reminders", plan);
    return isScheduled && versesByDate.size === verseDates.length;
  }

  async function findNextReminder(): Promise<ScheduledNotification | null> {
    const reminders = (await notifier.getPending()).filter(
      ({ source, id, fireAtMs }) =>
        source === "reminders" && id !== RENEWAL_ID && fireAtMs > Date.now(),
    );
    return reminders.sort((a, b) => a.fireAtMs - b.fireAtMs)[0] ?? null;
  }

  function refreshPlan(): Promise<void> {
    return enqueue(async () => {
      const isComplete = await submitPlan();
      store.setState({ hasFailed: !isComplete, nextReminder: await findNextReminder() });
    }).catch(() => store.setState({ hasFailed: true }));
  }

  async function refreshPermissions(): Promise<void> {
    store.setState({
      permission: await notifier.getPermission(),
      canScheduleExactAlarms: await notifier.canScheduleExactAlarms(),
    });
  }

  async function requestPermission(): Promise<void> {
    if (store.getState().permission === "undetermined") store.setState({ permission: null });
    store.setState({ permission: await notifier.requestPermission() });
    await refreshPlan();
  }

  async function requestExactAlarms(): Promise<void> {
    store.setState({ canScheduleExactAlarms: await notifier.requestExactAlarms() });
    await refreshPlan();
  }

  return { store, refreshPlan, refreshPermissions, requestPermission, requestExactAlarms };
}
