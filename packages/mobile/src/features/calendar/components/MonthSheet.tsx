import { SUPPORTED_RANGE } from "@pinegate/calendar";
import { parseIsoDate } from "@pinegate/calendar/civilDate";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChangeAnnouncement } from "@/components/change-announcement/ChangeAnnouncement";
import { AppText } from "@/components/ui/app-text/AppText";
import { Chip } from "@/components/ui/chip/Chip";
import { RoundButton } from "@/components/ui/round-button/RoundButton";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { useLayout } from "@/hooks/useLayout";
import { useFormatters } from "@/i18n/useFormatters";
import { addMonths, getFirstDate, type IsoMonth } from "@/lib/isoMonth";
import { SPACE } from "@/theme/tokens";

type MonthSheetProps = {
  month: IsoMonth;
  onChange: (month: IsoMonth) => void;
  onClose: () => void;
};

export function MonthSheet({ month, onChange, onClose }: MonthSheetProps) {
  const { t } = useTranslation();
  const { formatDate, formatDigits } = useFormatters();
  const { isCompact } = useLayout();
  const [year, setYear] = useState(parseIsoDate(getFirstDate(month)).year);
  const options = Array.from({ length: 12 }, (_, index) => addMonths(`${year}-01`, index));

  function chooseMonth(option: IsoMonth): void {
    onChange(option);
    onClose();
  }

  return (
    <Sheet isOpen title={t("calendar.chooseMonth")} onClose={onClose} testID="month-sheet">
      <View style={styles.yearRow}>
        <RoundButton
          variant="washed"
          glyph="chevron-left"
          label={t("calendar.previousYear")}
          disabled={year <= parseIsoDate(SUPPORTED_RANGE.from).year}
          onPress={() => setYear(year - 1)}
        />
        <AppText variant="title">{formatDigits(year)}</AppText>
        <RoundButton
          variant="washed"
          glyph="chevron-right"
          label={t("calendar.nextYear")}
          disabled={year >= parseIsoDate(SUPPORTED_RANGE.to).year}
          onPress={() => setYear(year + 1)}
        />
        <ChangeAnnouncement value={year} text={formatDigits(year)} />
      </View>
      <View role="radiogroup" aria-label={formatDigits(year)} style={styles.months}>
        {options.map((option) => (
          <View key={option} style={isCompact ? styles.fullWidth : styles.halfWidth}>
            <Chip
              label={formatDate(getFirstDate(option), "monthYear")}
              isSelected={option === month}
              onPress={() => chooseMonth(option)}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  yearRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  months: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  halfWidth: { flexGrow: 1, flexBasis: "40%" },
  fullWidth: { width: "100%" },
});
