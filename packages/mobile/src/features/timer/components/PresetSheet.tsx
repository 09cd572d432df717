import { useState } from "react";
import { useTranslation } from "react-i18next";
import { shallow } from "zustand/vanilla/shallow";

import { Field } from "@/components/ui/field/Field";
import { ButtonRow } from "@/components/ui/pill-button/ButtonRow";
import { PillButton } from "@/components/ui/pill-button/PillButton";
import { FormSheet } from "@/components/ui/sheet/FormSheet";
import { useDocument } from "@/hooks/useDocument";
import { upsertById } from "@/lib/upsertById";
import { showSnack } from "@/store/snackStore";
import {
  MAX_PRESET_NAME_LENGTH,
  TIMER_PRESETS_DOCUMENT,
  type TimerPreset,
} from "@/store/timerPresets";

import { parsePresetName } from "../lib/parsePresetName";
import { parseTimerForm, type TimerForm } from "../lib/timerForm";
import { BellFields } from "./BellFields";
import { DurationPicker } from "./DurationPicker";

export type PresetDraft = { id: string; name: string; form: TimerForm; isNew: boolean };

type PresetSheetProps = {
  draft: PresetDraft;
  onSave: (form: TimerForm) => void;
  onClose: () => void;
};

/** A failed write stays pending in the document, and the app's storage notice offers the retry. */
export function PresetSheet({ draft, onSave, onClose }: PresetSheetProps) {
  const { t } = useTranslation();
  const { value: presets, update } = useDocument(TIMER_PRESETS_DOCUMENT);
  const [nameText, setNameText] = useState(draft.name);
  const [form, setForm] = useState(draft.form);
  const name = parsePresetName(nameText);
  const config = parseTimerForm(form);
  const isNameChanged = nameText !== draft.name;
  const hasUnsavedChanges = isNameChanged || !shallow(form, draft.form);

  const storePreset = (preset: TimerPreset) =>
    void update((current) => upsertById(current, preset));

  function savePreset(): void {
    if (name === null || config === null) return;
    storePreset({ ...config, id: draft.id, name });
    onSave(form);
    onClose();
  }

  function deletePreset(): void {
    const deletedPreset = presets.find(({ id }) => id === draft.id);
    void update((current) => current.filter(({ id }) => id !== draft.id));
    showSnack({
      text: t("timer.presets.deleted"),
      action: deletedPreset && {
        label: t("common.undo"),
        onPress: () => storePreset(deletedPreset),
      },
    });
    onClose();
  }

  return (
    <FormSheet
      isOpen
      title={draft.isNew ? t("timer.presets.add") : t("common.edit")}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
      footer={
        <ButtonRow>
          {!draft.isNew && (
            <PillButton
              variant="destructive"
              glyph="trash-2"
              label={t("common.delete")}
              onPress={deletePreset}
            />
          )}
          <PillButton
            label={t("common.save")}
            disabled={name === null || config === null}
            onPress={savePreset}
          />
        </ButtonRow>
      }
      testID="preset-sheet"
    >
      <Field
        label={t("common.name")}
        value={nameText}
        onChangeText={setNameText}
        error={
          isNameChanged && name === null
            ? t("common.textLength", { max: MAX_PRESET_NAME_LENGTH })
            : undefined
        }
        autoFocus={draft.isNew}
        enterKeyHint="done"
        onSubmitEditing={savePreset}
      />
      {!draft.isNew && (
        <>
          <DurationPicker form={form} onChange={setForm} />
          <BellFields form={form} onChange={setForm} />
        </>
      )}
    </FormSheet>
  );
}
