import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MarkIcon } from "@/components/marks/MarkIcon";
import { PRACTICE_MARKS } from "@/components/marks/practiceMarks";
import { AppText } from "@/components/ui/app-text/AppText";
import { RowGroup } from "@/components/ui/list-row/RowGroup";
import { useLayout } from "@/hooks/useLayout";
import { useFormatters } from "@/i18n/useFormatters";
import { isCountedType, PRACTICE_TYPES } from "@/lib/practice/practiceSession";
import type { PracticeTotals } from "@/lib/practice/practiceTotals";
import { SPACE } from "@/theme/tokens";

type TotalsGroupProps = { title: string; totals: PracticeTotals | undefined; testIDPrefix: string };

/** One row for each type, which is also the legend of the month's marks. */
export function TotalsGroup({ title, totals, testIDPrefix }: TotalsGroupProps) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const { formatNumber } = useFormatters();
  return (
    <RowGroup title={title}>
      {PRACTICE_TYPES.map((type) => {
        const { count = 0, durationSec = 0 } = totals?.byType[type] ?? {};
        const typeName = t(`common.practiceTypes.${type}`);
        const value = isCountedType(type) ? count : Math.floor(durationSec / 60);
        return (
          <View key={type} accessible style={styles.row}>
            <MarkIcon mark={PRACTICE_MARKS[type]} />
            <AppText style={[styles.name, isCompact && styles.compactName]}>
              {isCountedType(type) ? typeName : t("log.inMinutes", { practice: typeName })}
            </AppText>
            <AppText
              variant="heading"
              color={value > 0 ? "text" : "muted"}
              testID={`${testIDPrefix}-${type}`}
            >
              {formatNumber(value)}
            </AppText>
          </View>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  name: { flex: 1, minWidth: "50%" },
  // Leaves no room for the value, which wraps below the name.
  compactName: { minWidth: "85%" },
});
