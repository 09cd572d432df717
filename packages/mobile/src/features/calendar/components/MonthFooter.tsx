import { isSupportedDate, type ObservanceKind, type TraditionId } from "@pinegate/calendar";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MarkIcon } from "@/components/marks/MarkIcon";
import { AppText } from "@/components/ui/app-text/AppText";
import { PillButton } from "@/components/ui/pill-button/PillButton";
import { getFirstDate, getLastDate, type IsoMonth } from "@/lib/isoMonth";
import { SPACE } from "@/theme/tokens";

import { KIND_STYLES } from "../data/kindStyles";
import { listKinds, listRetreats, type ObservanceDay } from "../lib/observanceDays";
import { OutOfRangeNote } from "./OutOfRangeNote";
import { RetreatNote } from "./RetreatNote";

type MonthFooterProps = {
  traditionId: TraditionId;
  month: IsoMonth;
  days: ObservanceDay[];
  onPressToday: () => void;
};

function LegendEntry({ kind }: { kind: ObservanceKind }) {
  const { t } = useTranslation();
  return (
    <View style={styles.legendEntry}>
      <MarkIcon mark={KIND_STYLES[kind].mark} />
      <AppText variant="caption" color="muted" style={styles.legendLabel}>
        {t(`calendar.kinds.${kind}`)}
      </AppText>
    </View>
  );
}

export function MonthFooter({ traditionId, month, days, onPressToday }: MonthFooterProps) {
  const { t } = useTranslation();
  const firstDate = getFirstDate(month);
  const kinds = listKinds(days.flatMap(({ observances }) => observances));
  return (
    <>
      <View style={styles.row}>
        <View aria-hidden style={styles.legend}>
          {kinds.map((kind) => (
            <LegendEntry key={kind} kind={kind} />
          ))}
        </View>
        <PillButton
          variant="bare"
          label={t("common.today")}
          onPress={onPressToday}
          style={styles.todayButton}
          testID="calendar-today"
        />
      </View>
      {isSupportedDate(firstDate) ? (
        listRetreats(traditionId, firstDate, getLastDate(month)).map((retreat) => (
          <RetreatNote key={retreat.from} retreat={retreat} />
        ))
      ) : (
        <OutOfRangeNote />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    paddingStart: SPACE.sm,
  },
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.md, maxWidth: "100%" },
  legendEntry: { flexDirection: "row", alignItems: "center", gap: SPACE.xs, maxWidth: "100%" },
  legendLabel: { flexShrink: 1 },
  todayButton: { marginStart: "auto", paddingHorizontal: SPACE.md },
});
