import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Figure } from "@/components/ui/figure/Figure";
import { useLayout } from "@/hooks/useLayout";
import { useFormatters } from "@/i18n/useFormatters";

import type { StrikeCounter } from "../store/strikeCounter";

export function RunFigures({ counter }: { counter: StrikeCounter }) {
  const { t } = useTranslation();
  const { formatDigits, formatStopwatch } = useFormatters();
  const size = useLayout().isCompact ? "regular" : "large";
  const { run } = useStore(counter.store);
  return (
    <View style={styles.row}>
      <View style={styles.cell}>
        <Figure
          size={size}
          value={formatDigits(run?.count ?? 0)}
          caption={t("moktak.strikes")}
          testID="moktak-count"
        />
      </View>
      <View style={styles.cell}>
        <Figure
          size={size}
          value={formatStopwatch(run?.durationSec ?? 0)}
          caption={t("moktak.time")}
          testID="moktak-time"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap" },
  cell: { flexGrow: 1, minWidth: "50%" },
});
