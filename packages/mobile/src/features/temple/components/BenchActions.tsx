import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { PillButton } from "@/components/ui/pill-button/PillButton";
import { useIsMeditating } from "@/hooks/useIsMeditating";

import { useVisitState } from "../hooks/useVisit";

export function BenchActions({ onSeatedChange }: { onSeatedChange: (isSeated: boolean) => void }) {
  const { t } = useTranslation();
  const router = useRouter();
  const isSeated = useVisitState("isSeated");
  const isMeditating = useIsMeditating();
  return (
    <>
      <PillButton
        variant={isSeated ? "washed" : "solid"}
        glyph={isSeated ? "footprints" : "lotus"}
        label={t(isSeated ? "temple.standUp" : "temple.sit")}
        onPress={() => onSeatedChange(!isSeated)}
        testID="bench-sit"
      />
      {isSeated && !isMeditating && (
        <PillButton
          glyph="timer"
          label={t("temple.startTimer")}
          onPress={() => router.navigate("/practice/timer")}
          testID="bench-start-timer"
        />
      )}
    </>
  );
}
