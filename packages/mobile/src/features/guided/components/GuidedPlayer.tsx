import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { KeepAwake } from "@/components/keep-awake/KeepAwake";
import { MeditationControls } from "@/components/meditation/MeditationControls";
import { MeditationDial } from "@/components/meditation/MeditationDial";
import { MeditationPage } from "@/components/meditation/MeditationPage";
import { AlertText } from "@/components/ui/announcement/AlertText";
import { AppText } from "@/components/ui/app-text/AppText";
import { SPACE } from "@/theme/tokens";

import { GUIDED_MEDITATIONS } from "../data/guidedMeditations";
import { useGuided } from "../hooks/useGuided";
import { findCaptionKey } from "../lib/findCaptionKey";
import type { GuidedPlayback } from "../lib/guidedPlayback";

export function GuidedPlayer({ playback }: { playback: GuidedPlayback }) {
  const { t } = useTranslation();
  const { controller } = useGuided();
  const { meditationId, positionSec, state } = playback;
  const captionKey = findCaptionKey(meditationId, positionSec);
  const isPaused = state === "paused" || state === "failed";

  return (
    <MeditationPage
      title={t(`guided.${meditationId}.title`)}
      controls={
        <MeditationControls
          isPaused={isPaused}
          onPause={controller.pauseMeditation}
          onResume={controller.resumeMeditation}
          onEnd={controller.endMeditation}
        />
      }
      testID="guided-player"
    >
      {/* Keeps the captions visible during playback. */}
      {!isPaused && <KeepAwake />}
      <MeditationDial
        valueSec={positionSec}
        label={t(isPaused ? "timer.paused" : "timer.elapsed")}
        color={isPaused ? "outline" : "guided"}
        fraction={positionSec / GUIDED_MEDITATIONS[meditationId].durationSec}
      />
      {state === "failed" ? (
        <AlertText color="critical" align="center" style={styles.caption}>
          {t("guided.loadFailed")}
        </AlertText>
      ) : (
        <AppText variant="scripture" align="center" style={styles.caption} testID="guided-caption">
          {t(captionKey ?? `guided.${meditationId}.about`)}
        </AppText>
      )}
    </MeditationPage>
  );
}

const styles = StyleSheet.create({
  // Four lines, so that the dial stays still as captions change.
  caption: { minHeight: 124, paddingHorizontal: SPACE.sm },
});
