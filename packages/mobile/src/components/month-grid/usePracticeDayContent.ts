import type { IsoDate } from "@pinegate/calendar/civilDate";
import { useTranslation } from "react-i18next";

import { usePracticeTotals } from "@/hooks/usePracticeTotals";
import { listPractisedTypes } from "@/lib/practice/practiceTotals";

import { PRACTICE_MARKS } from "../marks/practiceMarks";
import type { DayCellContent } from "./DayCell";

export function usePracticeDayContent(): (date: IsoDate) => DayCellContent {
  const { t } = useTranslation();
  const totalsByDate = usePracticeTotals();
  return (date) => {
    const types = listPractisedTypes(totalsByDate?.[date]);
    return {
      marks: types.map((type) => PRACTICE_MARKS[type]),
      descriptions: types.map((type) => t(`common.practiceTypes.${type}`)),
      tint: types.length > 0 ? "brandWash" : undefined,
    };
  };
}
