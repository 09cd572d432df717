import { useState } from "react";
import { useTranslation } from "react-i18next";

import { PillButton } from "@/components/ui/pill-button/PillButton";
import { RangeInput } from "@/components/ui/range-input/RangeInput";
import { Section } from "@/components/ui/section/Section";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { useSetting, useUpdateSettings } from "@/hooks/useSetting";
import { useFormatters } from "@/i18n/useFormatters";
import { BOW_PACE_SEC_RANGE } from "@/store/settings";

import { BowGoalPicker } from "./BowGoalPicker";

/** The goal and pace are in a sheet, where a hand that misses the pad cannot change them. */
export function BowOptions() {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const paceSec = useSetting("bowPaceSec");
  const updateSettings = useUpdateSettings();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PillButton
        variant="outlined"
        size="large"
        label={t("bows.options")}
        onPress={() => setIsOpen(true)}
        testID="bows-options"
      />
      <Sheet isOpen={isOpen} title={t("bows.options")} onClose={() => setIsOpen(false)}>
        <Section title={t("common.counter.goal")}>
          <BowGoalPicker />
        </Section>
        <RangeInput
          label={t("bows.pace")}
          value={paceSec}
          valueText={formatDuration(paceSec)}
          {...BOW_PACE_SEC_RANGE}
          step={1}
          onChange={(bowPaceSec) => updateSettings({ bowPaceSec })}
          testID="bows-pace"
        />
      </Sheet>
    </>
  );
}
