import { useTranslation } from "react-i18next";

import { MeditationControls } from "@/components/meditation/MeditationControls";
import { MeditationDial } from "@/components/meditation/MeditationDial";
import { MeditationPage } from "@/components/meditation/MeditationPage";
import { AlertText } from "@/components/ui/announcement/AlertText";
import { Panel } from "@/components/ui/panel/Panel";
import { PillButton } from "@/components/ui/pill-button/PillButton";

import { useSit } from "../hooks/useSit";
import { useSitClock } from "../hooks/useSitClock";
import { getRingProgress } from "../lib/getRingProgress";
import { getSitReading } from "../lib/getSitReading";
import type { Sit } from "../lib/sit";
import { SitFigures } from "./SitFigures";

export function RunningSit({ sit }: { sit: Sit }) {
  const { t } = useTranslation();
  const { controller, isAudioInterrupted } = useSit();
  const nowMs = useSitClock(sit);
  const { label, valueSec } = getSitReading(sit, nowMs);

  return (
    <MeditationPage
      title={t("practice.timer.title")}
      controls={
        <MeditationControls
          isPaused={label === "paused"}
          onPause={controller.pauseSit}
          onResume={controller.resumeSit}
          onEnd={controller.endSit}
        />
      }
      testID="timer-running"
    >
      <MeditationDial
        valueSec={valueSec}
        label={t(`timer.${label}`)}
        color={label === "paused" || label === "settling" ? "outline" : "meditation"}
        {...getRingProgress(sit, nowMs)}
      />
      <SitFigures sit={sit} nowMs={nowMs} />
      {isAudioInterrupted && (
        <Panel testID="timer-interrupted">
          <AlertText align="center">{t("timer.interrupted")}</AlertText>
          <PillButton
            glyph="volume-2"
            label={t("timer.restoreSound")}
            onPress={controller.restoreSit}
          />
        </Panel>
      )}
    </MeditationPage>
  );
}
