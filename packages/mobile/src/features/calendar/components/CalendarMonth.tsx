import {
  describeLunarDate,
  formatNativeDate,
  formatNativeMonths,
  getNativeLanguageTag,
  isSupportedDate,
  type TraditionId,
} from "@pinegate/calendar";
import type { IsoDate } from "@pinegate/calendar/civilDate";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { DayCellContent } from "@/components/month-grid/DayCell";
import { MonthCard } from "@/components/month-grid/MonthCard";
import { usePracticeDayContent } from "@/components/month-grid/usePracticeDayContent";
import { AppText } from "@/components/ui/app-text/AppText";
import { getFirstDate, getLastDate, type IsoMonth } from "@/lib/isoMonth";

import { KIND_STYLES } from "../data/kindStyles";
import { listKinds, listObservanceDays } from "../lib/observanceDays";
import { LunarCaption } from "./LunarCaption";
import { MonthFooter } from "./MonthFooter";
import { MonthSheet } from "./MonthSheet";

type CalendarMonthProps = {
  traditionId: TraditionId;
  month: IsoMonth;
  today: IsoDate;
  selectedDate?: IsoDate;
  onChangeMonth: (month: IsoMonth) => void;
  onPressDate: (date: IsoDate) => void;
  onPressToday: () => void;
};

export function CalendarMonth({ traditionId, onPressToday, ...cardProps }: CalendarMonthProps) {
  const { t } = useTranslation();
  const getPracticeContent = usePracticeDayContent();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { month, onChangeMonth } = cardProps;
  const firstDate = getFirstDate(month);
  const lastDate = getLastDate(month);
  const isSupported = isSupportedDate(firstDate);
  const nativeLanguage = getNativeLanguageTag(traditionId);
  const days = listObservanceDays(traditionId, firstDate, lastDate);

  function getDayContent(date: IsoDate): DayCellContent {
    const observances = days.find((day) => day.date === date)?.observances ?? [];
    const kinds = listKinds(observances);
    const practice = getPracticeContent(date);
    return {
      tint: kinds[0] && KIND_STYLES[kinds[0]].wash,
      descriptions: [
        ...(isSupported ? [describeLunarDate(traditionId, date, t).date] : []),
        ...observances.map(({ nameKey }) => t(nameKey)),
        ...practice.descriptions,
      ],
      caption: isSupported && (
        <LunarCaption text={formatNativeDate(traditionId, date).cell} language={nativeLanguage} />
      ),
      marks: [...kinds.map((kind) => KIND_STYLES[kind].mark), ...practice.marks],
    };
  }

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
