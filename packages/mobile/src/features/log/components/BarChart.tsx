import type { IsoDate } from "@pinegate/calendar/civilDate";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text/AppText";
import { useLayout } from "@/hooks/useLayout";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, SPACE } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import type { ChartBar } from "../lib/chartBars";
import { MonthAxis, WeekAxis } from "./ChartAxes";

type BarChartProps = {
  bars: ChartBar[];
  period: "week" | "month";
  selectedDate: IsoDate;
  /** Names the unit that `formatBarValue` omits. */
  unitLabel: string;
  formatBarValue: (total: number) => string;
  formatScaleValue: (total: number) => string;
  description: string;
};

const PLOT_HEIGHT = 132;
/** A longer number is wider than a bar's column on a small phone. */
const MAX_BAR_VALUE_LENGTH = 6;

/** Shows each bar's value where there is room, and otherwise a scale line at the tallest bar. */
export function BarChart({
  bars,
  period,
  selectedDate,
  unitLabel,
  formatBarValue,
  formatScaleValue,
  description,
}: BarChartProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  const dates = bars.map(({ date }) => date);
  const maxTotal = Math.max(...bars.map(({ total }) => total));
  const hasBarValues =
    period === "week" && !isCompact && formatBarValue(maxTotal).length <= MAX_BAR_VALUE_LENGTH;
  const hasScaleLine = !hasBarValues && maxTotal > 0;
  return (
    <View accessible role="img" aria-label={description} testID="log-chart">
      <AppText variant="tinyBold" color="muted" testID="log-chart-scale">
        {hasScaleLine ? formatScaleValue(maxTotal) : unitLabel}
      </AppText>
      <View
        style={[
          styles.plot,
          hasBarValues && styles.plotWithValues,
          hasScaleLine && styles.scaleLine,
        ]}
      >
        {bars.map(({ date, total, segments }) => (
          <View key={date} style={styles.column}>
            {hasBarValues && total > 0 && (
              <AppText
                variant={date === selectedDate ? "tinyBold" : "tiny"}
                color={date === selectedDate ? "text" : "muted"}
                align="center"
                testID="log-chart-value"
              >
                {formatBarValue(total)}
              </AppText>
            )}
            <View style={styles.bar}>
              {segments.map(({ type, value }) => (
                <View
                  key={type}
                  style={{
                    flexGrow: 1,
                    height: (value / maxTotal) * PLOT_HEIGHT,
                    backgroundColor: colors[type],
                  }}
                />
              ))}
            </View>
          </View>
        ))}
      </View>
      {period === "week" ? (
        <WeekAxis dates={dates} selectedDate={selectedDate} />
      ) : (
        <MonthAxis dates={dates} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  plot: {
    flexDirection: "row",
    alignItems: "flex-end",
    minHeight: PLOT_HEIGHT,
    marginVertical: SPACE.xs,
  },
  plotWithValues: { minHeight: PLOT_HEIGHT + SPACE.xxl },
  scaleLine: { borderTopWidth: 1, borderColor: colors.rule },
  column: { flex: 1, alignItems: "center", gap: SPACE.xs },
  bar: {
    flexDirection: "column-reverse",
    width: "64%",
    maxWidth: 32,
    minHeight: 4,
    overflow: "hidden",
    borderRadius: RADIUS.small,
    backgroundColor: colors.rule,
  },
}));
