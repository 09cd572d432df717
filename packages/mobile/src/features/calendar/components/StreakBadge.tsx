import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { PillButton } from "@/components/ui/pill-button/PillButton";
import { useStreaks } from "@/hooks/usePracticeTotals";
import { useFormatters } from "@/i18n/useFormatters";
import { SPACE } from "@/theme/tokens";

export function StreakBadge() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const streaks = useStreaks();
  if (!streaks) return null;
  return (
    <PillButton
      variant="washed"
      glyph="flame"
      label={formatNumber(streaks.current)}
      accessibilityLabel={t("calendar.streakLabel", { days: streaks.current })}
      onPress={() => router.navigate("/log")}
      style={styles.badge}
      testID="calendar-streak"
    />
  );
}

const styles = StyleSheet.create({ badge: { gap: SPACE.xs, paddingHorizontal: SPACE.md } });
