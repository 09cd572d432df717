import { useTranslation } from "react-i18next";

import { RowGroup } from "@/components/ui/list-row/RowGroup";
import { Page } from "@/components/ui/page/Page";

import { BrowserLimitNote } from "./BrowserLimitNote";
import { DaySetPicker } from "./DaySetPicker";
import { DeliveryWarning } from "./DeliveryWarning";
import { NextReminder } from "./NextReminder";
import { ReminderRow } from "./ReminderRow";

export function RemindersScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t("common.screens.reminders")} parentRoute="/more" testID="reminders-screen">
      <DeliveryWarning />
      <BrowserLimitNote />
      <RowGroup title={t("reminders.observanceDays")}>
        <ReminderRow kind="evening" />
        <ReminderRow kind="morning" />
      </RowGroup>
      <DaySetPicker />
      <RowGroup title={t("common.screens.texts")}>
        <ReminderRow kind="verse" />
      </RowGroup>
      <NextReminder />
    </Page>
  );
}
