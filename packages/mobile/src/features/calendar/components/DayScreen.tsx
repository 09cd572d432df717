import { getTradition, TRADITION_IDS } from "@pinegate/calendar";
import { isIsoDate } from "@pinegate/calendar/civilDate";
import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { MessageCard } from "@/components/ui/message-card/MessageCard";
import { Page } from "@/components/ui/page/Page";
import { PillButton } from "@/components/ui/pill-button/PillButton";
import { useSetting } from "@/hooks/useSetting";

import { DayDetail, type RenderPractice } from "./DayDetail";

export function DayScreen({ renderPractice }: { renderPractice: RenderPractice }) {
  const { t } = useTranslation();
  const { date, tradition } = useLocalSearchParams();
  const ownTraditionId = useSetting("traditionId");
  const traditionId = TRADITION_IDS.find((id) => id === tradition) ?? ownTraditionId;
  return (
    <Page title={t(getTradition(traditionId).nameKey)} parentRoute="/calendar" testID="day-screen">
      {isIsoDate(date) ? (
        <DayDetail traditionId={traditionId} date={date} renderPractice={renderPractice} />
      ) : (
        <MessageCard glyph="calendar-days" title={t("calendar.invalidDate")}>
          <PillButton
            variant="washed"
            label={t("common.screens.calendar")}
            onPress={() => router.dismissTo("/calendar")}
          />
        </MessageCard>
      )}
    </Page>
  );
}
