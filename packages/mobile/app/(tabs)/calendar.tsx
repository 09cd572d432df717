import { useTranslation } from "react-i18next";

import { Page } from "@/components/ui/page/Page";

export default function CalendarRoute() {
  const { t } = useTranslation();
  return (
    <Page title={t("common.screens.calendar")} testID="calendar-screen">
      {null}
    </Page>
  );
}
