import { useState } from "react";
import { useTranslation } from "react-i18next";

import { PhraseSelect } from "@/components/phrase-options/PhraseSelect";
import { AlertText } from "@/components/ui/announcement/AlertText";
import { ChipGroup } from "@/components/ui/chip/ChipGroup";
import { Field } from "@/components/ui/field/Field";
import { FieldMessage } from "@/components/ui/field/FieldMessage";
import { PillButton } from "@/components/ui/pill-button/PillButton";
import { FormSheet } from "@/components/ui/sheet/FormSheet";
import {
  isCountedType,
  MAX_NOTE_LENGTH,
  PRACTICE_TYPES,
  type PracticeSession,
} from "@/lib/practice/practiceSession";

import { useSessionActions } from "../hooks/useSessionActions";
import {
  applySessionForm,
  COUNT_RANGE,
  createSessionForm,
  MINUTES_RANGE,
  type SessionForm,
} from "../lib/sessionForm";
import { DateStepper } from "./DateStepper";

type SessionSheetProps = { title: string; original: PracticeSession; onClose: () => void };

export function SessionSheet({ title, original, onClose }: SessionSheetProps) {
  const { t } = useTranslation();
  const { replaceSession } = useSessionActions();
  const [changes, setChanges] = useState<Partial<SessionForm>>({});
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  const form = { ...createSessionForm(original), ...changes };
  const result = applySessionForm(form, original);
  const invalidFields = hasSubmitted && "invalidFields" in result ? result.invalidFields : [];
  const hasUnsavedChanges = Object.keys(changes).length > 0;

  function updateForm(update: Partial<SessionForm>): void {
    setChanges((current) => ({ ...current, ...update }));
  }

  function submitForm(): void {
    setHasSubmitted(true);
    if ("session" in result)
      replaceSession(original, result.session).then(onClose, () => setHasSaveFailed(true));
  }

  return (
    <FormSheet
      isOpen
      title={title}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
      footer={
        <>
          {invalidFields.length > 0 && <FieldMessage error={t("common.invalidNumbers")} />}
          {hasSaveFailed && <AlertText color="critical">{t("common.saveFailed")}</AlertText>}
          <PillButton
            size="large"
            label={t("common.save")}
            onPress={submitForm}
            testID="session-save"
          />
        </>
      }
    >
      <DateStepper date={form.localDate} onChange={(localDate) => updateForm({ localDate })} />
      <ChipGroup
        label={t("log.kind")}
        options={PRACTICE_TYPES.map((value) => ({
          value,
          label: t(`common.practiceTypes.${value}`),
        }))}
        value={form.type}
        onChange={(type) => updateForm({ type })}
        testIDPrefix="session-type"
      />
      {isCountedType(form.type) && (
        <Field
          label={t("log.count")}
          inputMode="numeric"
          value={form.countText}
          onChangeText={(countText) => updateForm({ countText })}
          error={invalidFields.includes("count") ? t("common.numberRange", COUNT_RANGE) : undefined}
          testID="session-count"
        />
      )}
      <Field
        label={t("log.minutes")}
        inputMode="numeric"
        value={form.minutesText}
        onChangeText={(minutesText) => updateForm({ minutesText })}
        error={
          invalidFields.includes("minutes") ? t("common.numberRange", MINUTES_RANGE) : undefined
        }
        testID="session-minutes"
      />
      <Field
        label={t("log.note")}
        multiline
        maxLength={MAX_NOTE_LENGTH}
        value={form.note}
        onChangeText={(note) => updateForm({ note })}
        testID="session-note"
      />
      {form.type === "mala" && (
        <PhraseSelect
          label={t("mala.phrase")}
          nullLabel={t("mala.noPhrase")}
          testID="session-phrase"
          value={form.phraseId}
          onChange={(phraseId) => updateForm({ phraseId })}
        />
      )}
    </FormSheet>
  );
}
