import type { IsoDate } from "@pinegate/calendar/civilDate";
import { StyleSheet, View } from "react-native";

import { WeekMarks } from "../marks/WeekMarks";
import { DayCell, type DayCellContent } from "./DayCell";

export type DayProps = {
  today: IsoDate;
  selectedDate?: IsoDate;
  getDayContent: (date: IsoDate) => DayCellContent;
  onPressDate: (date: IsoDate) => void;
  /** Each cell's testID is `<testIDPrefix>-<date>`. */
  testIDPrefix: string;
};

type WeekRowProps = DayProps & {
  /** null leaves a column empty. */
  dates: (IsoDate | null)[];
  minHeight?: number;
};

export function WeekRow({
  dates,
  minHeight,
  today,
  selectedDate,
  getDayContent,
  onPressDate,
  testIDPrefix,
}: WeekRowProps) {
  const days = dates.map((date) => (date ? { date, content: getDayContent(date) } : null));
  return (
    <View style={[styles.week, { minHeight }]}>
      {days.map((day, index) => (
        <View key={index} style={styles.column}>
          {day && (
            <DayCell
              {...day}
              isToday={day.date === today}
              isSelected={day.date === selectedDate}
              onPress={onPressDate}
              testID={`${testIDPrefix}-${day.date}`}
            />
          )}
        </View>
      ))}
      <WeekMarks marksByDay={days.map((day) => day?.content.marks ?? [])} />
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: "row" },
  column: { flex: 1, minWidth: 0 },
});
