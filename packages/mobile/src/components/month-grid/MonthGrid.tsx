import { type IsoDate } from "@pinegate/calendar/civilDate";
import { StyleSheet, View } from "react-native";

import { useLayout } from "@/hooks/useLayout";
import { useFirstWeekday } from "@/i18n/useFirstWeekday";
import { useFormatters } from "@/i18n/useFormatters";
import { buildMonthWeeks } from "@/lib/buildMonthWeeks";
import type { IsoMonth } from "@/lib/isoMonth";

import { AppText } from "../ui/app-text/AppText";
import { DayCell, type DayCellContent } from "./DayCell";

export type MonthGridProps = {
  month: IsoMonth;
  today: IsoDate;
  selectedDate?: IsoDate;
  getDayContent: (date: IsoDate) => DayCellContent;
  onPressDate: (date: IsoDate) => void;
  /** Each cell's testID is `<testIDPrefix>-<date>`. */
  testIDPrefix: string;
};

const MAX_WEEKDAY_LENGTH = 5;
const GAP = 2;
/** Six weeks of plain cells. Fewer weeks stretch to it, so a turn does not move what is below. */
const MIN_WEEKS_HEIGHT = 300;

export function MonthGrid({
  month,
  today,
  selectedDate,
  getDayContent,
  onPressDate,
  testIDPrefix,
}: MonthGridProps) {
  const { formatWeekday } = useFormatters();
  const { isCompact } = useLayout();
  const firstWeekday = useFirstWeekday();
  const weekdays = Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7);
  const hasLongNames = weekdays.some(
    (weekday) => formatWeekday(weekday, "short").length > MAX_WEEKDAY_LENGTH,
  );
  const weeks = buildMonthWeeks(month, firstWeekday);
  const weekStyle = [styles.week, { minHeight: MIN_WEEKS_HEIGHT / weeks.length - GAP }];

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weekdays.map((weekday) => (
          <AppText
            key={weekday}
            variant="tinyBold"
            color="muted"
            align="center"
            style={styles.column}
          >
            {formatWeekday(weekday, isCompact || hasLongNames ? "narrow" : "short")}
          </AppText>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={weekStyle}>
          {week.map((date, dayIndex) => (
            <View key={dayIndex} style={styles.column}>
              {date && (
                <DayCell
                  date={date}
                  getContent={getDayContent}
                  isToday={date === today}
                  isSelected={date === selectedDate}
                  onPress={onPressDate}
                  testID={`${testIDPrefix}-${date}`}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: GAP },
  week: { flexDirection: "row", gap: GAP },
  column: { flex: 1, minWidth: 0 },
});
