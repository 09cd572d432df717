import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Figure } from "@/components/ui/figure/Figure";
import { Panel } from "@/components/ui/panel/Panel";
import { useStreaks } from "@/hooks/usePracticeTotals";
import { useFormatters } from "@/i18n/useFormatters";
import { SPACE } from "@/theme/tokens";

export function StreakCards() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const streaks = useStreaks();
  if (!streaks) return null;
  return (
    <View style={styles.row}>
      <Panel style={styles.card}>
        <Figure
          size="large"
          color="brand"
          value={formatNumber(streaks.current)}
          caption={t("log.currentStreak")}
          testID="log-streak"
        />
      </Panel>
      <Panel style={styles.card}>
        <Figure
          size="large"
          value={formatNumber(streaks.longest)}
          caption={t("log.longestStreak")}
          testID="log-longest-streak"
        />
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.lg },
  card: { flexGrow: 1, minWidth: "45%", maxWidth: "100%" },
});
