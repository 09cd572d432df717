import { useTranslation } from "react-i18next";

import { ActiveMeditationCard } from "@/components/meditation/ActiveMeditationCard";

import { useGuided } from "../hooks/useGuided";

/** Renders nothing while no guided meditation is in progress. */
export function ActiveGuidedCard({ isFloating }: { isFloating?: boolean }) {
  const { t } = useTranslation();
  const { playback } = useGuided();
  if (!playback) return null;
  return (
    <ActiveMeditationCard
      title={t(`guided.${playback.meditationId}.title`)}
      detail={t(playback.state === "paused" ? "timer.paused" : "timer.elapsed")}
      glyph="headphones"
      valueSec={playback.positionSec}
      route="/practice/guided"
      isFloating={isFloating}
      testID="active-guided"
    />
  );
}
