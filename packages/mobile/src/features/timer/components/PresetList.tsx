import { useState } from "react";
import { useTranslation } from "react-i18next";
import { shallow } from "zustand/vanilla/shallow";

import { RowGroup } from "@/components/ui/list-row/RowGroup";
import { PillButton } from "@/components/ui/pill-button/PillButton";
import { useDocument } from "@/hooks/useDocument";
import { useServices } from "@/hooks/useRuntime";
import { useFormatters } from "@/i18n/useFormatters";
import { TIMER_PRESETS_DOCUMENT } from "@/store/timerPresets";

import { buildTimerForm, parseTimerForm, type TimerForm } from "../lib/timerForm";
import { PresetRow } from "./PresetRow";
import { PresetSheet, type PresetDraft } from "./PresetSheet";

type PresetListProps = { currentForm: TimerForm; onSelect: (form: TimerForm) => void };

export function PresetList({ currentForm, onSelect }: PresetListProps) {
  const { t } = useTranslation();
  const { formatDigits } = useFormatters();
  const { createId } = useServices();
  const presets = useDocument(TIMER_PRESETS_DOCUMENT).value;
  const [draft, setDraft] = useState<PresetDraft | null>(null);

  return (
    <>
      {presets.length > 0 && (
        <RowGroup title={t("timer.presets.title")}>
          {presets.map((preset) => {
            const form = buildTimerForm(preset, formatDigits);
            return (
              <PresetRow
                key={preset.id}
                preset={preset}
                isSelected={shallow(parseTimerForm(form), parseTimerForm(currentForm))}
                onSelect={() => onSelect(form)}
                onEdit={() => setDraft({ id: preset.id, name: preset.name, form, isNew: false })}
              />
            );
          })}
        </RowGroup>
      )}
      <PillButton
        variant="bare"
        glyph="plus"
        label={t("timer.presets.add")}
        disabled={!parseTimerForm(currentForm)}
        onPress={() => setDraft({ id: createId(), name: "", form: currentForm, isNew: true })}
      />
      {draft && <PresetSheet draft={draft} onSave={onSelect} onClose={() => setDraft(null)} />}
    </>
  );
}
