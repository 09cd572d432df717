import type { TraditionId } from "@pinegate/calendar/traditions";
import { useLocales } from "expo-localization";
import { Redirect, router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { LanguagePicker } from "@/components/language-picker/LanguagePicker";
import { TraditionPicker } from "@/components/tradition-picker/TraditionPicker";
import { PillButton } from "@/components/ui/pill-button/PillButton";
import { useSetting, useUpdateSettings } from "@/hooks/useSetting";
import { useLanguage } from "@/i18n/useLanguage";

import { suggestTradition } from "../lib/suggestTradition";
import { OnboardingLayout } from "./OnboardingLayout";

const STEPS = ["language", "tradition", "reminders"] as const;

export function OnboardingScreen({ reminderOptions }: { reminderOptions: ReactNode }) {
  const { t } = useTranslation();
  const hasOnboarded = useSetting("hasOnboarded");
  const updateSettings = useUpdateSettings();
  const suggestedTraditionId = suggestTradition(useLanguage(), useLocales()[0].regionCode);
  const [chosenTraditionId, setChosenTraditionId] = useState<TraditionId | null>(null);
  const [stepIndex, setStepIndex] = useState(0);

  if (hasOnboarded) return <Redirect href="/" />;

  const step = STEPS[stepIndex] ?? "language";
  const traditionId = chosenTraditionId ?? suggestedTraditionId;
  const isLastStep = stepIndex === STEPS.length - 1;

  function advanceStep(): void {
    if (isLastStep) updateSettings({ traditionId, hasOnboarded: true });
    else setStepIndex(stepIndex + 1);
  }

  return (
    <OnboardingLayout
      stepIndex={stepIndex}
      stepCount={STEPS.length}
      title={t(`onboarding.${step}.title`)}
      message={t(`onboarding.${step}.message`)}
      primaryAction={
        <PillButton
          // Each step has its own button, so that a double tap does not skip one.
          key={step}
          size="large"
          label={t(isLastStep ? "onboarding.enter" : "common.continue")}
          onPress={advanceStep}
          testID="onboarding-continue"
        />
      }
      secondaryAction={
        stepIndex === 0 ? (
          <PillButton
            variant="bare"
            label={t("onboarding.restore")}
            onPress={() => router.navigate("/backup")}
            testID="onboarding-restore"
          />
        ) : (
          <PillButton
            variant="bare"
            label={t("common.back")}
            onPress={() => setStepIndex(stepIndex - 1)}
            testID="onboarding-back"
          />
        )
      }
    >
      {step === "language" && <LanguagePicker />}
      {step === "tradition" && (
        <TraditionPicker value={traditionId} onChange={setChosenTraditionId} />
      )}
      {step === "reminders" && reminderOptions}
    </OnboardingLayout>
  );
}
