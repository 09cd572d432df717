import { isSupportedDate, type TraditionId } from "@pinegate/calendar";
import { type IsoDate, parseIsoDate } from "@pinegate/calendar/civilDate";
import { type ReactNode, useDeferredValue } from "react";
import { type StoreApi, useStore } from "zustand";

import { addMonths, getFirstDate, getIsoMonth, type IsoMonth } from "@/lib/isoMonth";

import { Agenda } from "./Agenda";
import { CalendarActions } from "./CalendarActions";
import { CalendarMonth } from "./CalendarMonth";

type MonthColumnProps = {
  traditionId: TraditionId;
  /** null follows `today`. */
  chosenMonthStore: StoreApi<IsoMonth | null>;
  today: IsoDate;
  selectedDate?: IsoDate;
  banner: ReactNode;
  onPressDate: (date: IsoDate) => void;
  onPressToday: () => void;
};

export function MonthColumn({
  traditionId,
  chosenMonthStore,
  today,
  selectedDate,
  banner,
  onPressDate,
  onPressToday,
}: MonthColumnProps) {
  const month = useStore(chosenMonthStore) ?? getIsoMonth(today);
  // What is below the grid renders after it, so that the month appears first.
  const deferredMonth = useDeferredValue<IsoMonth | null>(month, null);
  const firstDate = getFirstDate(month);
  const exportYear = isSupportedDate(firstDate) ? parseIsoDate(firstDate).year : null;

  function stepMonth(monthCount: number): void {
    chosenMonthStore.setState((chosen) => addMonths(chosen ?? getIsoMonth(today), monthCount));
  }

  return (
    <>
      <CalendarMonth
        traditionId={traditionId}
        month={month}
        today={today}
        selectedDate={selectedDate}
        onChangeMonth={chosenMonthStore.setState}
        onStepMonth={stepMonth}
        onPressDate={onPressDate}
        onPressToday={onPressToday}
      />
      {deferredMonth && (
        <>
          <Agenda
            traditionId={traditionId}
            month={deferredMonth}
            today={today}
            onPressDate={onPressDate}
          />
          <CalendarActions traditionId={traditionId} exportYear={exportYear} />
          {banner}
        </>
      )}
    </>
  );
}
