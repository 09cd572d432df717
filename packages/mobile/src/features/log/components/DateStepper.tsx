import { addDays, type IsoDate } from "@pinegate/calendar/civilDate";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChangeAnnouncement } from "@/components/change-announcement/ChangeAnnouncement";
import { AppText } from "@/components/ui/app-text/AppText";
import { RoundButton } from "@/components/ui/round-button/RoundButton";
import { useToday } from "@/hooks/useToday";
import { useFormatters } from "@/i18n/useFormatters";

export function DateStepper({
  date,
  onChange,
}: {
  date: IsoDate;
  onChange: (date: IsoDate) => void;
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const dateText = formatDate(date, "full");
  return (
    <View style={styles.row}>
      <RoundButton
        variant="washed"
        glyph="chevron-left"
        label={t("log.previousDay")}
        onPress={() => onChange(addDays(date, -1))}
      />
      <AppText variant="label" align="center" style={styles.date}>
        {dateText}
      </AppText>
      <RoundButton
        variant="washed"
        glyph="chevron-right"
        label={t("log.nextDay")}
        disabled={date >= today}
        onPress={() => onChange(addDays(date, 1))}
      />
      <ChangeAnnouncement value={date} text={dateText} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  date: { flex: 1, minWidth: 0 },
});
