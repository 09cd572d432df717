import { StyleSheet, View } from "react-native";

import { useLayout } from "@/hooks/useLayout";
import { useFirstWeekday } from "@/i18n/useFirstWeekday";
import { useFormatters } from "@/i18n/useFormatters";

import { AppText } from "../ui/app-text/AppText";

const MAX_NAME_LENGTH = 5;

export function WeekdayNames() {
  const { formatWeekday } = useFormatters();
  const { isCompact } = useLayout();
  const firstWeekday = useFirstWeekday();
  const weekdays = Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7);
  const hasLongNames = weekdays.some(
    (weekday) => formatWeekday(weekday, "short").length > MAX_NAME_LENGTH,
  );
  return (
    <View aria-hidden style={styles.row}>
      {weekdays.map((weekday) => (
        <AppText key={weekday} variant="tinyBold" color="muted" align="center" style={styles.name}>
          {formatWeekday(weekday, isCompact || hasLongNames ? "narrow" : "short")}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  name: { flex: 1, minWidth: 0 },
});
