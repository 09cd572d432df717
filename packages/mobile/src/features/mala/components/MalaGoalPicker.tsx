import { useTranslation } from "react-i18next";

import { Segments } from "@/components/ui/segments/Segments";
import { useSetting, useUpdateSettings } from "@/hooks/useSetting";
import { useFormatters } from "@/i18n/useFormatters";
import { MALA_GOALS } from "@/store/settings";

export function MalaGoalPicker() {
  const { t } = useTranslation();
  const { formatDigits } = useFormatters();
  const goal = useSetting("malaGoal");
  const updateSettings = useUpdateSettings();
  const options = [
    ...MALA_GOALS.map((value) => ({ value, label: formatDigits(value) })),
    { value: "unlimited" as const, label: t("mala.unlimited") },
  ];
  return (
    <Segments<(typeof options)[number]["value"]>
      label={t("common.counter.goal")}
      options={options}
      value={goal ?? "unlimited"}
      onChange={(value) => updateSettings({ malaGoal: value === "unlimited" ? null : value })}
      testIDPrefix="mala-goal"
    />
  );
}
