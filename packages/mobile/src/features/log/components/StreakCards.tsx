import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Figure } from "@/components/ui/figure/Figure";
import { Panel } from "@/components/ui/panel/Panel";
import { useLayout } from "@/hooks/useLayout";
import { useStreaks } from "@/hooks/usePracticeTotals";
import { useFormatters } from "@/i18n/useFormatters";
import { SPACE } from "@/theme/tokens";

export function StreakCards() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { isCompact } = useLayout();
  const cardStyle = !isCompact && styles.half;
  const streaks = useStreaks();
  if (!streaks) return null;
  return (
    <View style={[styles.cards, !isCompact && styles.row]}>
      <Panel style={cardStyle}>
        <Figure
          size="large"
          color="brand"
          value={formatNumber(streaks.current)}
          caption={t("log.currentStreak")}
          testID="log-streak"
        />
      </Panel>
      <Panel style={cardStyle}>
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
  cards: { gap: SPACE.lg },
  row: { flexDirection: "row" },
  half: { flex: 1, paddingHorizontal: SPACE.sm },
});
