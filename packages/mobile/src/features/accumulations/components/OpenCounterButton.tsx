import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { PillButton } from "@/components/ui/pill-button/PillButton";
import { useDocument } from "@/hooks/useDocument";
import { useUpdateSettings } from "@/hooks/useSetting";
import { CUSTOM_PHRASES_DOCUMENT, setPhraseDeleted } from "@/store/customPhrases";

/** Opens the mala on `phraseId`, or the bow counter when it is null. */
export function OpenCounterButton({ phraseId }: { phraseId: string | null }) {
  const { t } = useTranslation();
  const router = useRouter();
  const updateSettings = useUpdateSettings();
  const { value: customPhrases, update } = useDocument(CUSTOM_PHRASES_DOCUMENT);

  function openCounter(): void {
    if (phraseId === null) return router.navigate("/practice/bows");
    // The mala skips a deleted phrase, which would leave this target unreachable.
    if (customPhrases.some(({ id, isDeleted }) => id === phraseId && isDeleted)) {
      void update((phrases) => setPhraseDeleted(phrases, phraseId, false));
    }
    updateSettings({ malaPhraseId: phraseId });
    router.navigate("/practice/mala");
  }

  return (
    <PillButton
      variant="washed"
      glyph={phraseId === null ? "bow" : "mala"}
      label={t("common.continue")}
      onPress={openCounter}
      testID="accumulation-continue"
    />
  );
}
