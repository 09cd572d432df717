import type { TraditionId } from "@pinegate/calendar";
import type { IsoDate } from "@pinegate/calendar/civilDate";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { createStore } from "zustand";

import { Page } from "@/components/ui/page/Page";
import { useLayout } from "@/hooks/useLayout";
import { useSetting } from "@/hooks/useSetting";
import { useToday } from "@/hooks/useToday";
import type { IsoMonth } from "@/lib/isoMonth";

import { getDayRoute } from "../lib/getDayRoute";
import { DayDetail, type RenderPractice } from "./DayDetail";
import { MonthColumn } from "./MonthColumn";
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
  const [chosenDate, setChosenDate] = useState<IsoDate | null>(null);
  // A store, so that a month turn renders the column and not the whole page.
  const [chosenMonthStore] = useState(() => createStore<IsoMonth | null>(() => null));

  const traditionId = chosenTraditionId ?? ownTraditionId;
  const isPreview = traditionId !== ownTraditionId;
  const selectedDate = chosenDate ?? today;

  function openDate(date: IsoDate): void {
    if (isWide) setChosenDate(date);
    else router.navigate(getDayRoute(date, isPreview ? traditionId : undefined));
  }

  function showToday(): void {
    chosenMonthStore.setState(null);
    setChosenDate(null);
  }

  const monthColumn = (
    <>
      {isPreview && (
        <PreviewNotice traditionId={traditionId} onEndPreview={() => setChosenTraditionId(null)} />
      )}
      <MonthColumn
        traditionId={traditionId}
        chosenMonthStore={chosenMonthStore}
        today={today}
        selectedDate={isWide ? selectedDate : undefined}
        banner={banner}
        onPressDate={openDate}
        onPressToday={showToday}
      />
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
