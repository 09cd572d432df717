import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { usePracticeDayContent } from "@/components/month-grid/usePracticeDayContent";
import { WeekdayNames } from "@/components/month-grid/WeekdayNames";
import { WeekRow } from "@/components/month-grid/WeekRow";
import { ListRow } from "@/components/ui/list-row/ListRow";
import { RowGroup } from "@/components/ui/list-row/RowGroup";
import { usePracticeDate } from "@/hooks/useToday";
import { useFirstWeekday } from "@/i18n/useFirstWeekday";
import { getWeekDates } from "@/lib/buildMonthWeeks";
import { SPACE } from "@/theme/tokens";

export function WeekCard() {
  const { t } = useTranslation();
  const today = usePracticeDate();
  const getDayContent = usePracticeDayContent();
  const dates = getWeekDates(today, useFirstWeekday());
  return (
    <RowGroup title={t("practice.thisWeek")}>
      <View style={styles.week}>
        <WeekdayNames />
        <WeekRow
          dates={dates}
          today={today}
          getDayContent={getDayContent}
          onPressDate={(date) => router.navigate(`/day/${date}`)}
          testIDPrefix="practice-day"
        />
      </View>
      <ListRow
        glyph="chart-column"
        title={t("common.screens.log")}
        detail={t("practice.logDetail")}
        onPress={() => router.navigate("/log")}
        testID="practice-log"
      />
      <ListRow
        glyph="lotus"
        title={t("accumulations.title")}
        detail={t("practice.accumulationsDetail")}
        onPress={() => router.navigate("/practice/accumulations")}
        testID="practice-accumulations"
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ week: { gap: SPACE.xs, paddingVertical: SPACE.md } });
