import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { RoundAnnouncement } from "@/components/counter/RoundAnnouncement";
import { KeepAwake } from "@/components/keep-awake/KeepAwake";
import { Chip } from "@/components/ui/chip/Chip";
import { Figure } from "@/components/ui/figure/Figure";
import { PillButton } from "@/components/ui/pill-button/PillButton";
import { StatusPill } from "@/components/ui/status-pill/StatusPill";
import { useFormatters } from "@/i18n/useFormatters";
import { SPACE } from "@/theme/tokens";

import { useBowCounter } from "../hooks/useBowCounter";
import { BowGoalPicker } from "./BowGoalPicker";
import { UndoButton } from "./UndoButton";

const HALL_PACE_SEC = 6;

/** `onBow` is called for each bow, by hand or by Auto. */
export function HallBowControls({ onBow }: { onBow?: () => void }) {
  const { t } = useTranslation();
  const { formatDigits } = useFormatters();
  const { goal, counter, auto, countBow, toggleAuto } = useBowCounter({
    soundUsage: "temple",
    leadInSec: HALL_PACE_SEC,
    getPaceSec: () => HALL_PACE_SEC,
    onBow,
  });
  const { count, roundCount } = useStore(counter.store);
  const isAutoRunning = auto.status === "running";

  return (
    <View style={styles.controls}>
      {roundCount > 0 && (
        <View style={styles.rounds}>
          <StatusPill
            tone="highlight"
            label={t("common.counter.roundComplete", { round: roundCount })}
            testID="bow-rounds"
          />
        </View>
      )}
      <BowGoalPicker />
      <View style={styles.row}>
        <View style={styles.count}>
          <Figure
            value={formatDigits(count)}
            caption={t("common.counter.ofGoal", { goal })}
            testID="bow-count"
          />
        </View>
        <UndoButton counter={counter} />
        <Chip
          role="checkbox"
          label={t("common.counter.auto")}
          isSelected={isAutoRunning}
          onPress={toggleAuto}
          testID="bow-auto"
        />
        <PillButton
          size="large"
          label={t("bows.bow")}
          onPress={countBow}
          style={styles.bowButton}
          testID="bow-button"
        />
      </View>
      <RoundAnnouncement roundCount={roundCount} />
      {isAutoRunning && <KeepAwake />}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACE.md },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACE.sm },
  rounds: { alignSelf: "center" },
  count: { minWidth: 52 },
  bowButton: { flexGrow: 1, paddingHorizontal: SPACE.sm },
});
