import { useTranslation } from "react-i18next";

import { ButtonRow } from "../ui/pill-button/ButtonRow";
import { PillButton } from "../ui/pill-button/PillButton";

type MeditationControlsProps = {
  isPaused: boolean;
  onPause: () => void;
  onResume: () => void;
  onEnd: () => void;
};

export function MeditationControls({
  isPaused,
  onPause,
  onResume,
  onEnd,
}: MeditationControlsProps) {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <PillButton
        variant="outlined"
        size="large"
        glyph="square"
        label={t("common.end")}
        onPress={onEnd}
        testID="meditation-end"
      />
      <PillButton
        variant={isPaused ? "solid" : "washed"}
        size="large"
        glyph={isPaused ? "play" : "pause"}
        label={t(isPaused ? "common.resume" : "common.pause")}
        onPress={isPaused ? onResume : onPause}
        testID="meditation-toggle"
      />
    </ButtonRow>
  );
}
