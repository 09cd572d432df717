import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmedDeleteButton } from "@/components/counter/ConfirmedDeleteButton";
import { PhraseSelect } from "@/components/phrase-options/PhraseSelect";
import { Field } from "@/components/ui/field/Field";
import { FieldMessage } from "@/components/ui/field/FieldMessage";
import { ButtonRow } from "@/components/ui/pill-button/ButtonRow";
import { PillButton } from "@/components/ui/pill-button/PillButton";
import { FormSheet } from "@/components/ui/sheet/FormSheet";
import { useDocument } from "@/hooks/useDocument";
import { useFormatters } from "@/i18n/useFormatters";
import { type IntegerRange, parseIntegerInRange } from "@/lib/parseInteger";
import { upsertById } from "@/lib/upsertById";
import {
  type Accumulation,
  ACCUMULATIONS_DOCUMENT,
  OPENING_COUNT_RANGE,
  TARGET_COUNT_RANGE,
} from "@/store/accumulations";

type AccumulationSheetProps = { accumulation: Accumulation; onClose: () => void };

/** Edits `accumulation`, or adds it if it is not stored yet. */
export function AccumulationSheet({ accumulation, onClose }: AccumulationSheetProps) {
  const { t } = useTranslation();
  const { formatDate, formatDigits } = useFormatters();
  const { value: accumulations, update } = useDocument(ACCUMULATIONS_DOCUMENT);
  const [phraseId, setPhraseId] = useState(accumulation.phraseId);
  const [targetText, setTargetText] = useState(formatDigits(accumulation.targetCount));
  const [openingText, setOpeningText] = useState(
    accumulation.openingCount > 0 ? formatDigits(accumulation.openingCount) : "",
  );
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const isStored = accumulations.some(({ id }) => id === accumulation.id);
  const targetCount = parseIntegerInRange(targetText, TARGET_COUNT_RANGE);
  const openingCount = parseIntegerInRange(openingText.trim() || "0", OPENING_COUNT_RANGE);
  const isInvalid = targetCount === null || openingCount === null;
  const hasUnsavedChanges =
    phraseId !== accumulation.phraseId ||
    targetCount !== accumulation.targetCount ||
    openingCount !== accumulation.openingCount;

  function getRangeError(value: number | null, range: IntegerRange): string | undefined {
    return hasSubmitted && value === null ? t("common.numberRange", range) : undefined;
  }

  function saveAccumulation(): void {
    setHasSubmitted(true);
    if (isInvalid) return;
    void update((items) =>
      upsertById(items, { ...accumulation, phraseId, targetCount, openingCount }),
    );
    onClose();
  }

  function deleteAccumulation(): void {
    void update((items) => items.filter(({ id }) => id !== accumulation.id));
    onClose();
  }

  return (
    <FormSheet
      isOpen
      title={t(isStored ? "accumulations.edit" : "accumulations.add")}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
      footer={
        <>
          {hasSubmitted && isInvalid && <FieldMessage error={t("common.invalidNumbers")} />}
          <ButtonRow>
            {isStored && (
              <ConfirmedDeleteButton
                title={t("accumulations.deleteTitle")}
                onDelete={deleteAccumulation}
                testID="accumulation-delete"
              />
            )}
            <PillButton
              label={t("common.save")}
              onPress={saveAccumulation}
              testID="accumulation-save"
            />
          </ButtonRow>
        </>
      }
      testID="accumulation-sheet"
    >
      <PhraseSelect
        label={t("accumulations.subject")}
        nullLabel={t("common.practiceTypes.bow")}
        value={phraseId}
        onChange={setPhraseId}
        testID="accumulation-subject"
      />
      <Field
        label={t("accumulations.target")}
        value={targetText}
        onChangeText={setTargetText}
        inputMode="numeric"
        error={getRangeError(targetCount, TARGET_COUNT_RANGE)}
        testID="accumulation-target"
      />
      <Field
        label={t("accumulations.openingCount", { date: formatDate(accumulation.startDate) })}
        value={openingText}
        onChangeText={setOpeningText}
        placeholder={formatDigits(0)}
        inputMode="numeric"
        error={getRangeError(openingCount, OPENING_COUNT_RANGE)}
        testID="accumulation-opening"
      />
    </FormSheet>
  );
}
