import { useState } from "react";
import { useTranslation } from "react-i18next";
import * as v from "valibot";

import { ConfirmedDeleteButton } from "@/components/counter/ConfirmedDeleteButton";
import { Field } from "@/components/ui/field/Field";
import { ButtonRow } from "@/components/ui/pill-button/ButtonRow";
import { PillButton } from "@/components/ui/pill-button/PillButton";
import { useDocument } from "@/hooks/useDocument";
import { useServices } from "@/hooks/useRuntime";
import { useUpdateSettings } from "@/hooks/useSetting";
import { upsertById } from "@/lib/upsertById";
import {
  CUSTOM_PHRASES_DOCUMENT,
  MAX_PHRASE_LENGTH,
  phraseTextSchema,
  setPhraseDeleted,
} from "@/store/customPhrases";

type PhraseFormProps = {
  /** null adds a phrase. */
  phraseId: string | null;
  text: string;
  onChangeText: (text: string) => void;
  onDone: () => void;
};

export function PhraseForm({ phraseId, text, onChangeText, onDone }: PhraseFormProps) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const updateSettings = useUpdateSettings();
  const { value: customPhrases, update } = useDocument(CUSTOM_PHRASES_DOCUMENT);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const parsedText = v.safeParse(phraseTextSchema, text);

  function savePhrase(): void {
    setHasSubmitted(true);
    if (!parsedText.success) return;
    // Adding the same text again reuses its id, so that its counts stay together.
    const duplicate = customPhrases.find((phrase) => phrase.text === parsedText.output);
    const id = phraseId ?? duplicate?.id ?? createId();
    void update((phrases) =>
      upsertById(phrases, { id, text: parsedText.output, isDeleted: false }),
    );
    updateSettings({ malaPhraseId: id });
    onDone();
  }

  function deletePhrase(id: string): void {
    void update((phrases) => setPhraseDeleted(phrases, id, true));
    onDone();
  }

  return (
    <>
      <Field
        label={t("mala.phrase")}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={savePhrase}
        returnKeyType="done"
        autoCorrect={false}
        autoFocus
        error={
          hasSubmitted && !parsedText.success
            ? t("common.textLength", { max: MAX_PHRASE_LENGTH })
            : undefined
        }
        testID="phrase-text"
      />
      <ButtonRow>
        {phraseId !== null && (
          <ConfirmedDeleteButton
            title={t("mala.deleteTitle")}
            onDelete={() => deletePhrase(phraseId)}
            testID="phrase-delete"
          />
        )}
        <PillButton label={t("common.save")} onPress={savePhrase} testID="phrase-save" />
      </ButtonRow>
    </>
  );
}
