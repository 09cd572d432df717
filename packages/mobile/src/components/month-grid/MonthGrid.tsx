import { StyleSheet, View } from "react-native";

import { useFirstWeekday } from "@/i18n/useFirstWeekday";
import { buildMonthWeeks } from "@/lib/buildMonthWeeks";
import type { IsoMonth } from "@/lib/isoMonth";

import { WeekdayNames } from "./WeekdayNames";
import { type DayProps, WeekRow } from "./WeekRow";

export type MonthGridProps = DayProps & { month: IsoMonth };

const GAP = 2;
/** Six weeks of a phone's plain cells. Fewer weeks stretch to it, so a turn moves nothing below. */
const MIN_WEEKS_HEIGHT = 300;

export function MonthGrid({ month, ...dayProps }: MonthGridProps) {
  const weeks = buildMonthWeeks(month, useFirstWeekday());
  const minWeekHeight = MIN_WEEKS_HEIGHT / weeks.length - GAP;
  return (
    <View style={styles.grid}>
      <WeekdayNames />
      {weeks.map((dates, index) => (
        <WeekRow key={index} {...dayProps} dates={dates} minHeight={minWeekHeight} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { gap: GAP } });
