import { getWeekday, type IsoDate, parseIsoDate } from "@pinegate/calendar/civilDate";
import { View } from "react-native";

import { AppText } from "@/components/ui/app-text/AppText";
import { useFormatters } from "@/i18n/useFormatters";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, SPACE } from "@/theme/tokens";

const DAYS_PER_MONTH_LABEL = 7;

export function WeekAxis({ dates, selectedDate }: { dates: IsoDate[]; selectedDate: IsoDate }) {
  const styles = useStyles();
  const { formatWeekday } = useFormatters();
  return (
    <View style={styles.axis}>
      {dates.map((date) => (
        <View key={date} style={[styles.weekday, date === selectedDate && styles.selected]}>
          <AppText
            variant="tinyBold"
            color={date === selectedDate ? "brand" : "muted"}
            align="center"
          >
            {formatWeekday(getWeekday(date), "narrow")}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function MonthAxis({ dates }: { dates: IsoDate[] }) {
  const styles = useStyles();
  const { formatDigits } = useFormatters();
  const labelledDates = dates.filter(
    (_, index) =>
      index % DAYS_PER_MONTH_LABEL === 0 && index + DAYS_PER_MONTH_LABEL <= dates.length,
  );
  return (
    <View style={styles.axis}>
      {labelledDates.map((date) => (
        <AppText
          key={date}
          variant="tinyBold"
          color="muted"
          style={{ width: `${(100 * DAYS_PER_MONTH_LABEL) / dates.length}%` }}
        >
          {formatDigits(parseIsoDate(date).day)}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  axis: { flexDirection: "row", marginTop: SPACE.xs },
  weekday: { flex: 1, paddingVertical: SPACE.xs, borderRadius: RADIUS.pill },
  selected: { backgroundColor: colors.brandWash },
}));
