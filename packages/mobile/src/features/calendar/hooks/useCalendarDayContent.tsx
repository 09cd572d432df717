import {
  describeLunarDate,
  formatNativeDate,
  getNativeLanguageTag,
  isSupportedDate,
  observancesBetween,
  type TraditionId,
} from "@pinegate/calendar";
import type { IsoDate } from "@pinegate/calendar/civilDate";
import { useTranslation } from "react-i18next";

import type { DayCellContent } from "@/components/month-grid/DayCell";
import { usePracticeDayContent } from "@/components/month-grid/usePracticeDayContent";

import { LunarCaption } from "../components/LunarCaption";
import { KIND_STYLES } from "../data/kindStyles";
import { listKinds } from "../lib/observanceDays";

export function useCalendarDayContent(traditionId: TraditionId): (date: IsoDate) => DayCellContent {
  const { t } = useTranslation();
  const getPracticeContent = usePracticeDayContent();

  return (date) => {
    const practice = getPracticeContent(date);
    if (!isSupportedDate(date)) return { ...practice, tint: undefined };

    const observances = observancesBetween(traditionId, date, date);
    const kindStyles = listKinds(observances).map((kind) => KIND_STYLES[kind]);
    return {
      tint: kindStyles[0]?.wash,
      descriptions: [
        describeLunarDate(traditionId, date, t).date,
        ...observances.map(({ nameKey }) => t(nameKey)),
        ...practice.descriptions,
      ],
      caption: (
        <LunarCaption
          text={formatNativeDate(traditionId, date).cell}
          language={getNativeLanguageTag(traditionId)}
        />
      ),
      marks: [...kindStyles.map(({ mark }) => mark), ...practice.marks],
    };
  };
}
