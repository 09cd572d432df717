import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { CountReadout } from "@/components/counter/CountReadout";
import type { RoundCounter } from "@/store/roundCounter";

import { LotusRing } from "./LotusRing";

type BowDialProps = { counter: RoundCounter; goal: number; leadInSec: number; width: number };

export function BowDial({ counter, goal, leadInSec, width }: BowDialProps) {
  const { t } = useTranslation();
  const count = useStore(counter.store, (state) => state.count);
  const caption =
    leadInSec > 0 ? t("bows.leadIn", { seconds: leadInSec }) : t("common.counter.ofGoal", { goal });
  return (
    <View style={StyleSheet.absoluteFill}>
      <LotusRing fraction={count / goal} />
      <CountReadout count={count} caption={caption} diameter={width} testID="bows-count" />
    </View>
  );
}
