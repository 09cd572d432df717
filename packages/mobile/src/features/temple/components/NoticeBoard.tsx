import type { IsoDate } from "@pinegate/calendar/civilDate";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListRow } from "@/components/ui/list-row/ListRow";
import { useSetting } from "@/hooks/useSetting";
import { useToday } from "@/hooks/useToday";
import { useFormatters } from "@/i18n/useFormatters";
import { formatObservanceNames } from "@/lib/formatObservanceNames";

import { findNextObservanceDate, getObservancesOn } from "../lib/observanceLookup";

export function NoticeBoard() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const router = useRouter();
  const traditionId = useSetting("traditionId");
  const today = useToday();
  const nextDate = findNextObservanceDate(traditionId, today);

  function formatNames(date: IsoDate): string {
    return (
      formatObservanceNames(getObservancesOn(traditionId, date), t) || t("temple.noObservance")
    );
  }

  return (
    <View>
      <ListRow
        glyph="sunrise"
        title={formatNames(today)}
        detail={t("common.today")}
        onPress={() => router.navigate(`/day/${today}`)}
        testID="notice-today"
      />
      {nextDate && (
        <ListRow
          glyph="calendar-days"
          title={formatNames(nextDate)}
          detail={formatDate(nextDate)}
          onPress={() => router.navigate(`/day/${nextDate}`)}
          testID="notice-next"
        />
      )}
    </View>
  );
}
