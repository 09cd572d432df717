import { getLocalDate } from "@pinegate/calendar/civilDate";
import { router } from "expo-router";
import { useEffect, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { ListRow } from "@/components/ui/list-row/ListRow";
import { RowGroup } from "@/components/ui/list-row/RowGroup";
import { subscribeToClock } from "@/hooks/subscribeToClock";
import { useFormatters } from "@/i18n/useFormatters";

import { useReminderScheduler } from "../hooks/useReminderScheduler";

export function NextReminder() {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const scheduler = useReminderScheduler();
  const reminder = useStore(scheduler.store, (status) => status.nextReminder);
  const hasFired = useSyncExternalStore(
    subscribeToClock,
    () => reminder !== null && reminder.fireAtMs <= Date.now(),
  );

  useEffect(() => {
    if (hasFired) void scheduler.refreshPlan();
  }, [scheduler, hasFired]);

  if (!reminder) return null;
  const fireAt = new Date(reminder.fireAtMs);
  const dateText = formatDate(getLocalDate(reminder.fireAtMs), "full");
  return (
    <RowGroup title={t("reminders.next")}>
      <ListRow
        glyph="bell"
        title={`${dateText} · ${formatTime(fireAt.getHours(), fireAt.getMinutes())}`}
        detail={reminder.title}
        onPress={() => router.navigate(reminder.route)}
        testID="next-reminder"
      />
    </RowGroup>
  );
}
