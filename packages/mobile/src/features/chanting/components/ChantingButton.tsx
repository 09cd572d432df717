import { useTranslation } from "react-i18next";

import { RoundButton } from "@/components/ui/round-button/RoundButton";
import { useSetting, useUpdateSettings } from "@/hooks/useSetting";

export function ChantingButton() {
  const { t } = useTranslation();
  const isOn = useSetting("chantingOn");
  const updateSettings = useUpdateSettings();
  return (
    <RoundButton
      variant="floating"
      glyph={isOn ? "volume-2" : "volume-x"}
      label={t("chanting.title")}
      isOn={isOn}
      onPress={() => updateSettings({ chantingOn: !isOn })}
      testID="temple-chanting"
    />
  );
}
