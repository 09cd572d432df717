import type { TraditionId } from "@pinegate/calendar";
import { addDays, getWeekday, type IsoDate } from "@pinegate/calendar/civilDate";
import { useTranslation } from "react-i18next";

import { RowGroup } from "@/components/ui/list-row/RowGroup";
import { useFormatters } from "@/i18n/useFormatters";
import { formatObservanceNames } from "@/lib/formatObservanceNames";
import { getFirstDate, getIsoMonth, getLastDate, type IsoMonth } from "@/lib/isoMonth";

import { listObservanceDays, listUpcomingDays } from "../lib/observanceDays";
import { ObservanceDayRow } from "./ObservanceDayRow";

type AgendaProps = {
  traditionId: TraditionId;
  month: IsoMonth;
  today: IsoDate;
  onPressDate: (date: IsoDate) => void;
};

/** Lists what comes next under the current month, and the observances of any other month. */
export function Agenda({ traditionId, month, today, onPressDate }: AgendaProps) {
  const { t } = useTranslation();
  const { formatDate, formatWeekday } = useFormatters();
  const firstDate = getFirstDate(month);
  const isCurrentMonth = month === getIsoMonth(today);
  const days = isCurrentMonth
    ? listUpcomingDays(traditionId, today)
    : listObservanceDays(traditionId, firstDate, getLastDate(month));

  function formatDayName(date: IsoDate): string {
    if (date === today) return t("common.today");
    if (date === addDays(today, 1)) return t("calendar.tomorrow");
    return formatWeekday(getWeekday(date), "long");
  }

  if (days.length === 0) return null;
  return (
    <RowGroup title={isCurrentMonth ? t("calendar.comingUp") : formatDate(firstDate, "monthYear")}>
      {days.map((day) => (
        <ObservanceDayRow
          key={day.date}
          day={day}
          title={formatObservanceNames(day.observances, t)}
          details={[formatDayName(day.date), formatDate(day.date, "dayMonth")]}
          onPress={() => onPressDate(day.date)}
          testID={`agenda-${day.date}`}
        />
      ))}
    </RowGroup>
  );
}
