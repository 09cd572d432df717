import { useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { useFormatters } from "@/i18n/useFormatters";
import type { RoundCounter } from "@/store/roundCounter";
import { SPACE } from "@/theme/tokens";

import { Figure } from "../ui/figure/Figure";
import { CaptionedButton } from "./CaptionedButton";
import { RoundAnnouncement } from "./RoundAnnouncement";

type RoundControlsProps = {
  counter: RoundCounter;
  roundLength: number;
  onReset: () => void;
  testIDPrefix: string;
};

/** Undo, the number of completed rounds, and Reset. */
export function RoundControls({ counter, roundLength, onReset, testIDPrefix }: RoundControlsProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const isEmpty = useStore(counter.store, (state) => state.totalCount === 0);
  // The first count is painted before the buttons are enabled.
  const isDisabled = useDeferredValue(isEmpty);
  const roundCount = useStore(counter.store, (state) => Math.floor(state.totalCount / roundLength));
  return (
    <View style={styles.row}>
      <CaptionedButton
        glyph="undo-2"
        label={t("common.undo")}
        disabled={isDisabled}
        onPress={counter.undoCount}
        testID={`${testIDPrefix}-undo`}
      />
      <Figure
        value={formatNumber(roundCount)}
        caption={t("common.counter.rounds")}
        testID={`${testIDPrefix}-rounds`}
      />
      <CaptionedButton
        glyph="rotate-ccw"
        label={t("common.reset")}
        disabled={isDisabled}
        onPress={onReset}
        testID={`${testIDPrefix}-reset`}
      />
      <RoundAnnouncement roundCount={roundCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    justifyContent: "space-around",
    gap: SPACE.sm,
  },
});
