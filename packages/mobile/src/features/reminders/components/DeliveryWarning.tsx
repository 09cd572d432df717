import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { AppText } from "@/components/ui/app-text/AppText";
import { PillButton } from "@/components/ui/pill-button/PillButton";
import { useDocument } from "@/hooks/useDocument";
import { useIsForeground } from "@/hooks/useIsForeground";
import { useServices } from "@/hooks/useRuntime";
import { REMINDER_SETTINGS_DOCUMENT } from "@/store/reminderSettings";

import { useReminderScheduler } from "../hooks/useReminderScheduler";
import { listEnabledKinds } from "../lib/reminderKinds";
import { WarningCard } from "./WarningCard";

/** Shows what keeps an enabled reminder from arriving on time, with the action that fixes it. */
export function DeliveryWarning() {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices().notifier;
  const scheduler = useReminderScheduler();
  const { permission, canScheduleExactAlarms, hasFailed } = useStore(scheduler.store);
  const { value: settings } = useDocument(REMINDER_SETTINGS_DOCUMENT);
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isForeground) void scheduler.refreshPermissions();
  }, [scheduler, isForeground]);

  if (listEnabledKinds(settings).length === 0 || permission === null) return null;

  if (permission === "denied") {
    return (
      <WarningCard message={t("reminders.permission.off")} testID="reminders-denied">
        {openSystemSettings ? (
          <PillButton label={t("reminders.permission.openSettings")} onPress={openSystemSettings} />
        ) : (
          <AppText>{t("reminders.permission.browserHint")}</AppText>
        )}
      </WarningCard>
    );
  }
  if (permission === "undetermined") {
    return (
      <WarningCard message={t("reminders.permission.off")} testID="reminders-undetermined">
        <PillButton label={t("reminders.permission.allow")} onPress={scheduler.requestPermission} />
      </WarningCard>
    );
  }
  if (hasFailed) {
    return (
      <WarningCard message={t("reminders.failed")} testID="reminders-failed">
        <PillButton label={t("common.retry")} onPress={scheduler.refreshPlan} />
      </WarningCard>
    );
  }
  if (canScheduleExactAlarms) return null;
  return (
    <WarningCard message={t("reminders.permission.inexact")} testID="reminders-inexact">
      <PillButton label={t("reminders.permission.allow")} onPress={scheduler.requestExactAlarms} />
    </WarningCard>
  );
}
