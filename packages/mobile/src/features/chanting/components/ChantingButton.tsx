import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { RoundButton } from "@/components/ui/round-button/RoundButton";
import { useRuntime } from "@/hooks/useRuntime";
import { useSetting, useUpdateSettings } from "@/hooks/useSetting";

import { getChantingController } from "../store/chantingController";

export function ChantingButton() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isEnabled = useSetting("chantingOn");
  const updateSettings = useUpdateSettings();
  const isPausedBySystem = useStore(
    runtime.services.audio.chant.store,
    (status) => status.isPausedBySystem,
  );
  const isOn = isEnabled && !isPausedBySystem;

  function toggleChanting(): void {
    if (isEnabled && isPausedBySystem) getChantingController(runtime).resumePlayback();
    else updateSettings({ chantingOn: !isEnabled });
  }

  return (
    <RoundButton
      variant="floating"
      glyph={isOn ? "volume-2" : "volume-x"}
      label={t("chanting.title")}
      isOn={isOn}
      onPress={toggleChanting}
      testID="temple-chanting"
    />
  );
}
