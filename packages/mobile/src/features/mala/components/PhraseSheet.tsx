import { useState } from "react";
import { useTranslation } from "react-i18next";

import { PhraseOptions } from "@/components/phrase-options/PhraseOptions";
import { ButtonRow } from "@/components/ui/pill-button/ButtonRow";
import { PillButton } from "@/components/ui/pill-button/PillButton";
import { FormSheet } from "@/components/ui/sheet/FormSheet";
import { useUpdateSettings } from "@/hooks/useSetting";
import type { Phrase } from "@/lib/phrases/listPhrases";
import { NO_PHRASE_ID } from "@/lib/phrases/selectPhrase";

import { PhraseForm } from "./PhraseForm";

const TITLE_KEYS = {
  select: "mala.phrase",
  add: "mala.addPhrase",
  edit: "mala.editPhrase",
} as const;

type PhraseSheetProps = { phrase: Phrase | undefined; onClose: () => void };

export function PhraseSheet({ phrase, onClose }: PhraseSheetProps) {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const [mode, setMode] = useState<keyof typeof TITLE_KEYS>("select");
  const [typedText, setTypedText] = useState<string | null>(null);
  const editedPhrase = mode === "edit" ? phrase : undefined;
  const initialText = editedPhrase?.text ?? "";
  const text = typedText ?? initialText;
  const hasUnsavedChanges = text !== initialText;

  function changePhrase(phraseId: string | null): void {
    updateSettings({ malaPhraseId: phraseId ?? NO_PHRASE_ID });
    onClose();
  }

  return (
    <FormSheet
      isOpen
      title={t(TITLE_KEYS[mode])}
      hasUnsavedChanges={hasUnsavedChanges}
      onClose={onClose}
      testID="phrase-sheet"
    >
      {mode === "select" ? (
        <>
          <ButtonRow>
            <PillButton
              variant="washed"
              glyph="plus"
              label={t("mala.addPhrase")}
              onPress={() => setMode("add")}
              testID="phrase-add"
            />
            {phrase?.category === "custom" && (
              <PillButton
                variant="washed"
                glyph="pencil"
                label={t("mala.editPhrase")}
                onPress={() => setMode("edit")}
                testID="phrase-edit"
              />
            )}
          </ButtonRow>
          <PhraseOptions value={phrase?.id ?? null} onChange={changePhrase} />
        </>
      ) : (
        <PhraseForm
          phraseId={editedPhrase?.id ?? null}
          text={text}
          onChangeText={setTypedText}
          onDone={onClose}
        />
      )}
    </FormSheet>
  );
}
