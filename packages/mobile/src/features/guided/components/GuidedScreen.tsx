import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MeditationResultPage } from "@/components/meditation/MeditationResultPage";
import { AppText } from "@/components/ui/app-text/AppText";
import { Page } from "@/components/ui/page/Page";
import { useIsMeditating } from "@/hooks/useIsMeditating";
import { NARRATION_IDS } from "@/services/audio/sounds";

import { useGuided } from "../hooks/useGuided";
import { GuidedCard } from "./GuidedCard";
import { GuidedPlayer } from "./GuidedPlayer";

/** `otherMeditation` links to a timed sit that is in progress. */
export function GuidedScreen({ otherMeditation }: { otherMeditation: ReactNode }) {
  const { t } = useTranslation();
  const { controller, playback, result } = useGuided();
  const isMeditating = useIsMeditating();
  const title = t("common.practiceTypes.guided");

  useEffect(() => controller.dismissResult, [controller]);

  if (result)
    return (
      <MeditationResultPage
        title={title}
        type="guided"
        result={result}
        onDone={controller.dismissResult}
      />
    );
  if (playback) return <GuidedPlayer playback={playback} />;
  return (
    <Page title={title} parentRoute="/practice" testID="guided-screen">
      {otherMeditation}
      {isMeditating && (
        <AppText color="muted" align="center">
          {t("timer.alreadyRunning")}
        </AppText>
      )}
      {NARRATION_IDS.map((id) => (
        <GuidedCard
          key={id}
          meditationId={id}
          disabled={isMeditating}
          onPress={() => controller.startMeditation(id)}
        />
      ))}
      <AppText variant="caption" color="muted" align="center">
        {t("guided.voiceNote")}
      </AppText>
    </Page>
  );
}
