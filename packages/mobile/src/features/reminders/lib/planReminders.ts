import { isSupportedDate, observancesBetween, type TraditionId } from "@pinegate/calendar";
import { addDays, getLocalEpochMs, type IsoDate } from "@pinegate/calendar/civilDate";
import type { TFunction } from "i18next";

import { formatObservanceNames } from "@/lib/formatObservanceNames";
import { parseWallClockTime } from "@/lib/wallClockTime";
import { RENEWAL_ID } from "@/services/notifier/allocateSlots";
import type { PlannedNotification } from "@/services/notifier/scheduledNotification";
import type { ReminderSettings } from "@/store/reminderSettings";

import { getSelectedDaySetIds } from "./daySetSelection";
import { listEnabledKinds, type ReminderKind } from "./reminderKinds";

const HORIZON_DAYS = 60;
const RENEWAL_DELAY_MS = 60_000;

export type ReminderVerse = { text: string; reference: string; route: string };

type PlanInput = {
  settings: ReminderSettings;
  traditionId: TraditionId;
  today: IsoDate;
  versesByDate: ReadonlyMap<IsoDate, ReminderVerse>;
  t: TFunction;
};

type ReminderContent = Pick<PlannedNotification, "title" | "body" | "route">;

/** Returns the dates on which a reminder of the plan can fire. */
export function listPlanDates(today: IsoDate): IsoDate[] {
  return Array.from({ length: HORIZON_DAYS + 1 }, (_, dayOffset) => addDays(today, dayOffset));
}

function getFireAtMs(settings: ReminderSettings, kind: ReminderKind, fireDate: IsoDate): number {
  const { hour, minute } = parseWallClockTime(settings[`${kind}Time`]);
  return getLocalEpochMs(fireDate, hour, minute);
}

function getObservanceContent(
  { settings, traditionId, t }: PlanInput,
  kind: "evening" | "morning",
  fireDate: IsoDate,
): ReminderContent | null {
  const date = kind === "evening" ? addDays(fireDate, 1) : fireDate;
  if (!isSupportedDate(date)) return null;
  const selectedIds = getSelectedDaySetIds(settings, traditionId);
  const observances = observancesBetween(traditionId, date, date).filter(({ daySetIds }) =>
    daySetIds.some((id) => selectedIds.includes(id)),
  );
  const [mainObservance] = observances;
  if (!mainObservance) return null;
  return {
    title: t(`reminders.notification.${kind}`, { names: formatObservanceNames(observances, t) }),
    body: t(mainObservance.provisional ? "calendar.notes.provisional" : mainObservance.aboutKey),
    route: `/day/${date}`,
  };
}

function getVerseContent({ versesByDate }: PlanInput, date: IsoDate): ReminderContent | null {
  const verse = versesByDate.get(date);
  return verse ? { title: verse.reference, body: verse.text, route: verse.route } : null;
}

/** Times are in the device's zone. The planner drops those that have passed or get no slot. */
export function planReminders(input: PlanInput): PlannedNotification[] {
  const { settings, today, t } = input;
  const kinds = listEnabledKinds(settings);
  if (kinds.length === 0) return [];
  const channel = { sound: null, channelName: t("common.screens.reminders") };

  const reminders = listPlanDates(today).flatMap((date) =>
    kinds.flatMap((kind) => {
      const content =
        kind === "verse" ? getVerseContent(input, date) : getObservanceContent(input, kind, date);
      if (!content) return [];
      const fireAtMs = getFireAtMs(settings, kind, date);
      return { ...channel, ...content, id: `${kind}-${date}`, fireAtMs, isPinned: false };
    }),
  );

  const lastDate = addDays(today, HORIZON_DAYS);
  const lastFireAtMs = Math.max(...kinds.map((kind) => getFireAtMs(settings, kind, lastDate)));
  const renewal = {
    ...channel,
    id: RENEWAL_ID,
    fireAtMs: lastFireAtMs + RENEWAL_DELAY_MS,
    title: t("reminders.notification.renewalTitle"),
    body: t("reminders.notification.renewalBody"),
    route: "/reminders",
    isPinned: true,
  };
  return [...reminders, renewal];
}
