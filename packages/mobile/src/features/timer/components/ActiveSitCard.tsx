import { useTranslation } from "react-i18next";

import { ActiveMeditationCard } from "@/components/meditation/ActiveMeditationCard";

import { useSit } from "../hooks/useSit";
import { useSitClock } from "../hooks/useSitClock";
import { getSitReading } from "../lib/getSitReading";
import type { Sit } from "../lib/sit";

/** Renders nothing while there is no sit. */
export function ActiveSitCard({ isFloating }: { isFloating?: boolean }) {
  const { sit, isAudioInterrupted } = useSit();
  return (
    sit && <SitCard sit={sit} isAudioInterrupted={isAudioInterrupted} isFloating={isFloating} />
  );
}

type SitCardProps = { sit: Sit; isAudioInterrupted: boolean; isFloating?: boolean };

function SitCard({ sit, isAudioInterrupted, isFloating }: SitCardProps) {
  const { t } = useTranslation();
  const { label, valueSec } = getSitReading(sit, useSitClock(sit));
  return (
    <ActiveMeditationCard
      title={t("common.practiceTypes.meditation")}
      detail={t(isAudioInterrupted ? "timer.interrupted" : `timer.${label}`)}
      glyph={isAudioInterrupted ? "volume-x" : "timer"}
      valueSec={valueSec}
      route="/practice/timer"
      isFloating={isFloating}
      testID="active-sit"
    />
  );
}
