import { useTranslation } from "react-i18next";

import { Segments } from "@/components/ui/segments/Segments";
import { useSetting, useUpdateSettings } from "@/hooks/useSetting";
import { useFormatters } from "@/i18n/useFormatters";
import { BOW_GOALS } from "@/store/settings";

export function BowGoalPicker() {
  const { t } = useTranslation();
  const { formatDigits } = useFormatters();
  const goal = useSetting("bowGoal");
  const updateSettings = useUpdateSettings();
  return (
    <Segments
      label={t("common.counter.goal")}
      options={BOW_GOALS.map((value) => ({ value, label: formatDigits(value) }))}
      value={goal}
      onChange={(bowGoal) => updateSettings({ bowGoal })}
      testIDPrefix="bow-goal"
    />
  );
}
