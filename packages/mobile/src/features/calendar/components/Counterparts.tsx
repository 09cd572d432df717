import { findCounterparts, getTradition, type Observance } from "@pinegate/calendar";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { RowGroup } from "@/components/ui/list-row/RowGroup";
import { useFormatters } from "@/i18n/useFormatters";

import { getDayRoute } from "../lib/getDayRoute";
import { groupByDate } from "../lib/observanceDays";
import { ObservanceDayRow } from "./ObservanceDayRow";

/** Lists when the other traditions keep a great festival. */
export function Counterparts({ observance }: { observance: Observance }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const days = groupByDate(findCounterparts(observance));
  if (days.length === 0) return null;
  return (
    <RowGroup title={t("calendar.otherTraditions", { festival: t(observance.nameKey) })}>
      {days.map((day) => {
        const traditionIds = [...new Set(day.observances.map(({ traditionId }) => traditionId))];
        return (
          <ObservanceDayRow
            key={day.date}
            day={day}
            title={formatDate(day.date, "dayMonth")}
            details={traditionIds.map((id) => t(getTradition(id).nameKey))}
            onPress={() => router.push(getDayRoute(day.date, traditionIds[0]))}
            testID={`counterpart-${day.date}`}
          />
        );
      })}
    </RowGroup>
  );
}
