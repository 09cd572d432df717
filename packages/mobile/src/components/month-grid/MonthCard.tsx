import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";

import { useIsRightToLeft } from "@/i18n/useIsRightToLeft";
import { SPACE } from "@/theme/tokens";

import { Panel } from "../ui/panel/Panel";
import { RoundButton } from "../ui/round-button/RoundButton";
import type { MonthGridProps } from "./MonthGrid";
import { MonthTitle } from "./MonthTitle";
import { PreloadedMonthGrids } from "./PreloadedMonthGrids";

type MonthCardProps = MonthGridProps & {
  onStepMonth: (monthCount: 1 | -1) => void;
  onPressTitle?: () => void;
  subtitle?: ReactNode;
  legend?: ReactNode;
};

const SWIPE_ACTIVATION_DISTANCE = 20;
const SWIPE_COMPLETION_DISTANCE = 50;

export function MonthCard({
  onStepMonth,
  onPressTitle,
  subtitle,
  legend,
  ...gridProps
}: MonthCardProps) {
  const { t } = useTranslation();
  const isRightToLeft = useIsRightToLeft();
  const { month, testIDPrefix } = gridProps;

  const swipeGesture = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE],
    failOffsetY: [-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE],
    onDeactivate: ({ translationX }) => {
      if (Math.abs(translationX) < SWIPE_COMPLETION_DISTANCE) return;
      const isForward = isRightToLeft ? translationX > 0 : translationX < 0;
      onStepMonth(isForward ? 1 : -1);
    },
  });

  return (
    <Panel style={styles.card}>
      <View style={styles.header}>
        <RoundButton
          glyph="chevron-left"
          label={t("common.previousMonth")}
          onPress={() => onStepMonth(-1)}
          testID={`${testIDPrefix}-previous-month`}
        />
        <MonthTitle
          month={month}
          subtitle={subtitle}
          onPress={onPressTitle}
          testID={`${testIDPrefix}-month`}
        />
        <RoundButton
          glyph="chevron-right"
          label={t("common.nextMonth")}
          onPress={() => onStepMonth(1)}
          testID={`${testIDPrefix}-next-month`}
        />
      </View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false}>
          <PreloadedMonthGrids {...gridProps} />
        </View>
      </GestureDetector>
      {legend}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, padding: SPACE.sm, paddingBottom: SPACE.md },
  header: { flexDirection: "row", alignItems: "center" },
});
