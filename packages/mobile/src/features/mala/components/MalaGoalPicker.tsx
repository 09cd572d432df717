import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { Segments } from "@/components/ui/segments/Segments";
import { useSetting, useUpdateSettings } from "@/hooks/useSetting";
import { useFormatters } from "@/i18n/useFormatters";
import { MALA_GOALS } from "@/store/settings";

/** In a narrower window, the word would wrap the goals onto a second row. */
const MIN_WIDTH_FOR_WORD = 360;

export function MalaGoalPicker() {
  const { t } = useTranslation();
  const { formatDigits } = useFormatters();
  const { width } = useWindowDimensions();
  const goal = useSetting("malaGoal");
  const updateSettings = useUpdateSettings();
  const options = [
    ...MALA_GOALS.map((value) => ({ value, label: formatDigits(value) })),
    {
      value: "unlimited" as const,
      label: width < MIN_WIDTH_FOR_WORD ? "∞" : t("mala.unlimited"),
      accessibilityLabel: t("mala.unlimited"),
    },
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
