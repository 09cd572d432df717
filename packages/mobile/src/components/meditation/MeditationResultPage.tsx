import { useTranslation } from "react-i18next";

import type { MeditationResult } from "@/lib/practice/meditationResult";

import { Announcement } from "../ui/announcement/Announcement";
import { AppText } from "../ui/app-text/AppText";
import { PillButton } from "../ui/pill-button/PillButton";
import { MeditationDial } from "./MeditationDial";
import { MeditationPage } from "./MeditationPage";

const MESSAGE_KEYS = {
  logged: "timer.logged",
  tooShort: "timer.tooShort",
  saveFailed: "common.storage.unwritable",
} as const;

type MeditationResultPageProps = {
  title: string;
  type: "meditation" | "guided";
  result: MeditationResult;
  onDone: () => void;
};

export function MeditationResultPage({ title, type, result, onDone }: MeditationResultPageProps) {
  const { t } = useTranslation();
  const message = t(MESSAGE_KEYS[result.outcome]);
  return (
    <MeditationPage
      title={title}
      controls={
        <PillButton
          size="large"
          label={t("common.done")}
          onPress={onDone}
          testID="meditation-done"
        />
      }
      testID="meditation-result"
    >
      <MeditationDial
        valueSec={result.durationSec}
        label={t(`common.practiceTypes.${type}`)}
        color={result.outcome === "tooShort" ? "rule" : type}
        fraction={1}
      />
      <AppText
        variant="subheading"
        align="center"
        color={result.outcome === "saveFailed" ? "critical" : "text"}
        testID="meditation-outcome"
      >
        {message}
      </AppText>
      <Announcement text={message} />
    </MeditationPage>
  );
}
