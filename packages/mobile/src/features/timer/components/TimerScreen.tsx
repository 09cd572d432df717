import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MeditationResultPage } from "@/components/meditation/MeditationResultPage";

import { useSit } from "../hooks/useSit";
import { RunningSit } from "./RunningSit";
import { TimerSetup } from "./TimerSetup";

/** `otherMeditation` links to a guided meditation that is in progress. */
export function TimerScreen({ otherMeditation }: { otherMeditation: ReactNode }) {
  const { t } = useTranslation();
  const { controller, sit, result } = useSit();

  useEffect(() => controller.dismissResult, [controller]);

  if (result) {
    return (
      <MeditationResultPage
        title={t("practice.timer.title")}
        type="meditation"
        result={result}
        onDone={controller.dismissResult}
      />
    );
  }
  return sit ? <RunningSit sit={sit} /> : <TimerSetup otherMeditation={otherMeditation} />;
}
