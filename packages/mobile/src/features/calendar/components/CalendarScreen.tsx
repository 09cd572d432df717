import type { TraditionId } from "@pinegate/calendar";
import type { IsoDate } from "@pinegate/calendar/civilDate";
import { router } from "expo-router";
import { type ReactNode, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";

import { Page } from "@/components/ui/page/Page";
import { useLayout } from "@/hooks/useLayout";
import { useSetting } from "@/hooks/useSetting";
import { useToday } from "@/hooks/useToday";
import { getIsoMonth, type IsoMonth } from "@/lib/isoMonth";

import { getDayRoute } from "../lib/getDayRoute";
import { Agenda } from "./Agenda";
import { CalendarActions } from "./CalendarActions";
import { CalendarMonth } from "./CalendarMonth";
import { DayDetail, type RenderPractice } from "./DayDetail";
import { PreviewNotice } from "./PreviewNotice";
import { SplitView } from "./SplitView";
import { StreakBadge } from "./StreakBadge";
import { TraditionButton } from "./TraditionButton";

type CalendarScreenProps = { banner?: ReactNode; renderPractice: RenderPractice };

export function CalendarScreen({ banner, renderPractice }: CalendarScreenProps) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const today = useToday();
  const ownTraditionId = useSetting("traditionId");
  // null follows the setting or the clock, which can change while the tab stays mounted.
  const [chosenTraditionId, setChosenTraditionId] = useState<TraditionId | null>(null);
  const [chosenMonth, setChosenMonth] = useState<IsoMonth | null>(null);
  const [chosenDate, setChosenDate] = useState<IsoDate | null>(null);

  const traditionId = chosenTraditionId ?? ownTraditionId;
  const isPreview = traditionId !== ownTraditionId;
  const month = chosenMonth ?? getIsoMonth(today);
  // What is below the grid renders after it, so that the month appears first.
  const deferredMonth = useDeferredValue<IsoMonth | null>(month, null);
  const selectedDate = chosenDate ?? today;

  function openDate(date: IsoDate): void {
    if (isWide) setChosenDate(date);
    else router.navigate(getDayRoute(date, isPreview ? traditionId : undefined));
  }

  function showToday(): void {
    setChosenMonth(null);
    setChosenDate(null);
  }

  const monthColumn = (
    <>
      {isPreview && (
        <PreviewNotice traditionId={traditionId} onEndPreview={() => setChosenTraditionId(null)} />
      )}
      <CalendarMonth
        traditionId={traditionId}
        month={month}
        today={today}
        selectedDate={isWide ? selectedDate : undefined}
        onChangeMonth={setChosenMonth}
        onPressDate={openDate}
        onPressToday={showToday}
      />
      {deferredMonth && (
        <>
          <Agenda
            traditionId={traditionId}
            month={deferredMonth}
            today={today}
            onPressDate={openDate}
          />
          <CalendarActions traditionId={traditionId} month={month} />
          {banner}
        </>
      )}
    </>
  );

  return (
    <Page
      title={t("common.screens.calendar")}
      width="wide"
      isScrollable={!isWide}
      actions={
        <>
          <StreakBadge />
          <TraditionButton
            value={traditionId}
            onChange={(id) => setChosenTraditionId(id === ownTraditionId ? null : id)}
          />
        </>
      }
      testID="calendar-screen"
    >
      {isWide ? (
        <SplitView
          list={monthColumn}
          detailKey={selectedDate}
          detail={
            <DayDetail
              traditionId={traditionId}
              date={selectedDate}
              renderPractice={renderPractice}
            />
          }
        />
      ) : (
        monthColumn
      )}
    </Page>
  );
}
