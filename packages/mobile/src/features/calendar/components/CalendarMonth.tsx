import {
  formatNativeMonths,
  getNativeLanguageTag,
  isSupportedDate,
  type TraditionId,
} from "@pinegate/calendar";
import type { IsoDate } from "@pinegate/calendar/civilDate";
import { useState } from "react";

import { MonthCard } from "@/components/month-grid/MonthCard";
import { AppText } from "@/components/ui/app-text/AppText";
import { getFirstDate, getLastDate, type IsoMonth } from "@/lib/isoMonth";

import { useCalendarDayContent } from "../hooks/useCalendarDayContent";
import { listObservanceDays } from "../lib/observanceDays";
import { MonthFooter } from "./MonthFooter";
import { MonthSheet } from "./MonthSheet";

type CalendarMonthProps = {
  traditionId: TraditionId;
  month: IsoMonth;
  today: IsoDate;
  selectedDate?: IsoDate;
  onChangeMonth: (month: IsoMonth) => void;
  onStepMonth: (monthCount: number) => void;
  onPressDate: (date: IsoDate) => void;
  onPressToday: () => void;
};

export function CalendarMonth({
  traditionId,
  onChangeMonth,
  onPressToday,
  ...cardProps
}: CalendarMonthProps) {
  const getDayContent = useCalendarDayContent(traditionId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { month } = cardProps;
  const firstDate = getFirstDate(month);
  const lastDate = getLastDate(month);
  const isSupported = isSupportedDate(firstDate);
  const nativeLanguage = getNativeLanguageTag(traditionId);
  const days = listObservanceDays(traditionId, firstDate, lastDate);

  return (
    <>
      <MonthCard
        {...cardProps}
        getDayContent={getDayContent}
        onPressTitle={() => setIsSheetOpen(true)}
        subtitle={
          isSupported && (
            <AppText variant="caption" color="muted" align="center" language={nativeLanguage}>
              {formatNativeMonths(traditionId, firstDate, lastDate)}
            </AppText>
          )
        }
        legend={
          <MonthFooter
            traditionId={traditionId}
            month={month}
            days={days}
            onPressToday={onPressToday}
          />
        }
        testIDPrefix="calendar"
      />
      {isSheetOpen && (
        <MonthSheet month={month} onChange={onChangeMonth} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
