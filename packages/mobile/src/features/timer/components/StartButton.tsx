import { useTranslation } from "react-i18next";

import { AppText } from "@/components/ui/app-text/AppText";
import { PillButton } from "@/components/ui/pill-button/PillButton";
import { useIsMeditating } from "@/hooks/useIsMeditating";
import type { TimerConfig } from "@/store/timerPresets";

import { useIsVolumeZero } from "../hooks/useIsVolumeZero";
import { useSit } from "../hooks/useSit";
import { useTimerSetup } from "../hooks/useTimerSetup";
import { getStartWarning } from "../lib/getStartWarning";

/** `config` is null while the form is invalid. */
export function StartButton({ config }: { config: TimerConfig | null }) {
  const { t } = useTranslation();
  const { controller } = useSit();
  const { keepOtherAudio } = useTimerSetup();
  const isMeditating = useIsMeditating();
  const isVolumeZero = useIsVolumeZero();
  const warning = getStartWarning({ isMeditating, isFormValid: config !== null, isVolumeZero });

  return (
    <>
      {warning && (
        <AppText
          role="status"
          variant="caption"
          color="critical"
          align="center"
          testID="timer-warning"
        >
          {t(warning)}
        </AppText>
      )}
      <PillButton
        size="large"
        glyph="play"
        label={t("common.start")}
        disabled={isMeditating || !config}
        onPress={() => config && controller.startSit(config, { keepOtherAudio })}
        testID="timer-start"
      />
    </>
  );
}
