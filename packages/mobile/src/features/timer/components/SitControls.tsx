import { useState } from "react";
import { useTranslation } from "react-i18next";

import { MeditationControls } from "@/components/meditation/MeditationControls";
import { ConfirmBox } from "@/components/ui/confirm-box/ConfirmBox";
import { Figure } from "@/components/ui/figure/Figure";
import { useFormatters } from "@/i18n/useFormatters";
import { MIN_LOGGED_MEDITATION_SEC } from "@/lib/practice/meditationResult";

import { useSit } from "../hooks/useSit";
import { getDurationMin, getMeditatedSec, getPhase, type Sit } from "../lib/sit";

export function SitControls({ sit, nowMs }: { sit: Sit; nowMs: number }) {
  const { t } = useTranslation();
  const { formatStopwatch } = useFormatters();
  const { controller } = useSit();
  const [isConfirming, setIsConfirming] = useState(false);
  const meditatedSec = getMeditatedSec(sit, nowMs);
  // An open-ended sit normally finishes with End, and an unlogged sit has no progress to lose.
  const needsConfirmation =
    sit.config.durationMin !== null && meditatedSec >= MIN_LOGGED_MEDITATION_SEC;

  return (
    <>
      <MeditationControls
        isPaused={getPhase(sit, nowMs) === "paused"}
        onPause={controller.pauseSit}
        onResume={controller.resumeSit}
        onEnd={needsConfirmation ? () => setIsConfirming(true) : controller.endSit}
      />
      <ConfirmBox
        isOpen={isConfirming}
        title={t("common.end")}
        message={t("common.counter.sessionsKept")}
        confirmLabel={t("common.end")}
        onConfirm={controller.endSit}
        onCancel={() => setIsConfirming(false)}
      >
        <Figure
          size="large"
          value={formatStopwatch(getDurationMin(sit.config) * 60 - meditatedSec)}
          caption={t("timer.remaining")}
        />
      </ConfirmBox>
    </>
  );
}
