import type { IsoDate } from "@pinegate/calendar/civilDate";
import { useTranslation } from "react-i18next";

import { usePracticeTotals } from "@/hooks/usePracticeTotals";
import { listPractisedTypes } from "@/lib/practice/practiceTotals";

import type { DayCellContent } from "../month-grid/DayCell";
import { PracticeMarkRow } from "./PracticeMarkRow";

export function usePracticeDayContent(): (date: IsoDate) => DayCellContent {
  const { t } = useTranslation();
  const totalsByDate = usePracticeTotals();
  return (date) => {
    const types = listPractisedTypes(totalsByDate?.[date]);
    return {
      marks: <PracticeMarkRow types={types} />,
      descriptions: types.map((type) => t(`common.practiceTypes.${type}`)),
      tint: types.length > 0 ? "brandWash" : undefined,
    };
  };
}
