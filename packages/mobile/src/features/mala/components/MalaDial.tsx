import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { CountReadout } from "@/components/counter/CountReadout";
import type { RoundCounter } from "@/store/roundCounter";

import { getBeadCount, getCountedBeadCount } from "../lib/ringGeometry";
import { BeadRing } from "./BeadRing";

type MalaDialProps = { counter: RoundCounter; goal: number | null; width: number };

export function MalaDial({ counter, goal, width }: MalaDialProps) {
  const { t } = useTranslation();
  const { count, totalCount } = useStore(counter.store);
  const beadCount = getBeadCount(goal);
  const goalText = goal === null ? t("mala.unlimited") : t("common.counter.ofGoal", { goal });
  return (
    <>
      <BeadRing
        beadCount={beadCount}
        countedBeadCount={getCountedBeadCount(totalCount, beadCount)}
      />
      <CountReadout
        count={count}
        caption={totalCount === 0 ? t("mala.hint") : goalText}
        diameter={width}
        testID="mala-count"
      />
    </>
  );
}
