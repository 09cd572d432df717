import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Figure } from "@/components/ui/figure/Figure";
import { useFormatters } from "@/i18n/useFormatters";
import { SPACE } from "@/theme/tokens";

import { listBells } from "../lib/bells";
import { getEndPositionSec, getPositionSec, type Sit } from "../lib/sit";

export function SitFigures({ sit, nowMs }: { sit: Sit; nowMs: number }) {
  const { t } = useTranslation();
  const { formatStopwatch, formatTime } = useFormatters();
  const positionSec = Math.floor(getPositionSec(sit, nowMs));
  const nextBell = listBells(sit.config).find((bell) => bell.positionSec > positionSec);
  const endTime = new Date(nowMs + (getEndPositionSec(sit.config) - positionSec) * 1000);

  return (
    <View style={styles.row}>
      {nextBell?.kind === "interval" && (
        <Figure
          color="muted"
          value={formatStopwatch(nextBell.positionSec - positionSec)}
          caption={t("timer.nextBell")}
        />
      )}
      {sit.config.durationMin !== null && (
        <Figure
          color="muted"
          value={formatTime(endTime.getHours(), endTime.getMinutes())}
          caption={t("timer.endsAt")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: 2 * SPACE.xxl,
    rowGap: SPACE.md,
  },
});
