import { useTranslation } from "react-i18next";

import { RowGroup } from "@/components/ui/list-row/RowGroup";
import { Page } from "@/components/ui/page/Page";
import { useDocument } from "@/hooks/useDocument";
import { REMINDER_SETTINGS_DOCUMENT } from "@/store/reminderSettings";

import { BrowserLimitNote } from "./BrowserLimitNote";
import { DaySetPicker } from "./DaySetPicker";
import { DeliveryWarning } from "./DeliveryWarning";
import { NextReminder } from "./NextReminder";
import { ReminderRow } from "./ReminderRow";

export function RemindersScreen() {
  const { t } = useTranslation();
  const { value: settings } = useDocument(REMINDER_SETTINGS_DOCUMENT);
  // The warning is next to the first enabled switch, so it is in view on a small screen.
  const hasObservanceReminder = settings.eveningOn || settings.morningOn;
  return (
    <Page title={t("common.screens.reminders")} parentRoute="/more" testID="reminders-screen">
      <BrowserLimitNote />
      <RowGroup title={t("reminders.observanceDays")}>
        <ReminderRow kind="evening" />
        <ReminderRow kind="morning" />
      </RowGroup>
      {hasObservanceReminder && <DeliveryWarning />}
      <DaySetPicker />
      {!hasObservanceReminder && <DeliveryWarning />}
      <RowGroup title={t("common.screens.texts")}>
        <ReminderRow kind="verse" />
      </RowGroup>
      <NextReminder />
    </Page>
  );
}
