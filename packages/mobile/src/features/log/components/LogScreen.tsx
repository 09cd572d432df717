import type { IsoDate } from "@pinegate/calendar/civilDate";
import { startTransition, useState } from "react";
import { useTranslation } from "react-i18next";

import { MonthCard } from "@/components/month-grid/MonthCard";
import { usePracticeDayContent } from "@/components/month-grid/usePracticeDayContent";
import { Columns } from "@/components/ui/columns/Columns";
import { Page } from "@/components/ui/page/Page";
import { Spinner } from "@/components/ui/spinner/Spinner";
import { usePracticeTotals } from "@/hooks/usePracticeTotals";
import { usePracticeDate } from "@/hooks/useToday";
import { useFormatters } from "@/i18n/useFormatters";
import { addMonths, getFirstDate, getIsoMonth, type IsoMonth } from "@/lib/isoMonth";
import type { TotalsByDate } from "@/lib/practice/practiceTotals";

import { ChartCard } from "./ChartCard";
import { DaySessions } from "./DaySessions";
import { LifetimeTotals } from "./LifetimeTotals";
import { StreakCards } from "./StreakCards";
import { TotalsGroup } from "./TotalsGroup";

function LogContent({ totalsByDate }: { totalsByDate: TotalsByDate }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = usePracticeDate();
  const getDayContent = usePracticeDayContent();
  const [chosenDate, setChosenDate] = useState<IsoDate | null>(null);
  const [pendingMonth, setPendingMonth] = useState<IsoMonth | null>(null);
  const date = chosenDate ?? today;
  const month = pendingMonth ?? getIsoMonth(date);
  const isToday = date === today;
  const dayTitle = isToday ? t("common.today") : formatDate(date, "full");
  const dayTotals = totalsByDate[date];
  const showsTotals = isToday || dayTotals !== undefined;

  function stepMonth(monthCount: number): void {
    const nextMonth = addMonths(month, monthCount);
    const isCurrentMonth = nextMonth === getIsoMonth(today);
    setPendingMonth(nextMonth);
    // The month is painted before the selection, the totals and the chart follow it.
    startTransition(() => {
      setChosenDate(isCurrentMonth ? null : getFirstDate(nextMonth));
      setPendingMonth(null);
    });
  }

  return (
    <Columns
      primary={
        <>
          <StreakCards />
          <MonthCard
            month={month}
            today={today}
            selectedDate={date}
            getDayContent={getDayContent}
            onPressDate={setChosenDate}
            onStepMonth={stepMonth}
            testIDPrefix="log"
          />
          {showsTotals && (
            <TotalsGroup
              title={dayTitle}
              totals={dayTotals}
              testIDPrefix={isToday ? "log-today" : "log-day"}
            />
          )}
          <DaySessions date={date} title={showsTotals ? undefined : dayTitle} />
        </>
      }
      secondary={
        <>
          <ChartCard date={date} totalsByDate={totalsByDate} />
          <LifetimeTotals totalsByDate={totalsByDate} />
        </>
      }
    />
  );
}

export function LogScreen() {
  const { t } = useTranslation();
  const totalsByDate = usePracticeTotals();
  return (
    <Page title={t("common.screens.log")} parentRoute="/practice" width="wide" testID="log-screen">
      {totalsByDate ? <LogContent totalsByDate={totalsByDate} /> : <Spinner />}
    </Page>
  );
}
