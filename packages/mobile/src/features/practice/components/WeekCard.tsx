import { getWeekday } from "@pinegate/calendar/civilDate";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DayCell } from "@/components/month-grid/DayCell";
import { usePracticeDayContent } from "@/components/month-grid/usePracticeDayContent";
import { AppText } from "@/components/ui/app-text/AppText";
import { ListRow } from "@/components/ui/list-row/ListRow";
import { RowGroup } from "@/components/ui/list-row/RowGroup";
import { usePracticeDate } from "@/hooks/useToday";
import { useFirstWeekday } from "@/i18n/useFirstWeekday";
import { useFormatters } from "@/i18n/useFormatters";
import { getWeekDates } from "@/lib/buildMonthWeeks";
import { SPACE } from "@/theme/tokens";

export function WeekCard() {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const today = usePracticeDate();
  const getDayContent = usePracticeDayContent();
  const dates = getWeekDates(today, useFirstWeekday());
  return (
    <RowGroup title={t("practice.thisWeek")}>
      <View style={styles.week}>
        {dates.map((date) => (
          <View key={date} style={styles.day}>
            <AppText aria-hidden variant="tinyBold" color="muted" align="center">
              {formatWeekday(getWeekday(date), "narrow")}
            </AppText>
            <DayCell
              date={date}
              getContent={getDayContent}
              isToday={date === today}
              isSelected={false}
              onPress={() => router.navigate(`/day/${date}`)}
              testID={`practice-day-${date}`}
            />
          </View>
        ))}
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

const styles = StyleSheet.create({
  week: { flexDirection: "row", paddingVertical: SPACE.md },
  day: { flex: 1, gap: SPACE.xs },
});
