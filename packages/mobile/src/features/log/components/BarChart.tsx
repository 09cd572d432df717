import type { IsoDate } from "@pinegate/calendar/civilDate";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text/AppText";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, SPACE } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";

import type { ChartBar } from "../lib/chartBars";

type BarChartProps = {
  bars: ChartBar[];
  /** The number of bars that share one axis label. */
  barsPerLabel: number;
  formatLabel: (date: IsoDate) => string;
  description: string;
};

const PLOT_HEIGHT = 132;

export function BarChart({ bars, barsPerLabel, formatLabel, description }: BarChartProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const maxTotal = Math.max(1, ...bars.map(({ total }) => total));
  const labelledBars = bars.filter(
    (_, index) => index % barsPerLabel === 0 && index + barsPerLabel <= bars.length,
  );
  return (
    <View accessible role="img" aria-label={description} testID="log-chart">
      <View style={styles.plot}>
        {bars.map(({ date, segments }) => (
          <View key={date} style={styles.column}>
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
      <View style={styles.axis}>
        {labelledBars.map(({ date }) => (
          <AppText
            key={date}
            variant="tinyBold"
            color="muted"
            align={barsPerLabel === 1 ? "center" : "start"}
            style={{ width: `${(100 * barsPerLabel) / bars.length}%` }}
          >
            {formatLabel(date)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  plot: { flexDirection: "row", alignItems: "flex-end", height: PLOT_HEIGHT },
  column: { flex: 1, alignItems: "center" },
  bar: {
    flexDirection: "column-reverse",
    width: "64%",
    maxWidth: 32,
    minHeight: 4,
    overflow: "hidden",
    borderRadius: RADIUS.small,
    backgroundColor: colors.rule,
  },
  axis: { flexDirection: "row", marginTop: SPACE.sm },
}));
