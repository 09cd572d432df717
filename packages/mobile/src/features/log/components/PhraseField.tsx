import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ChipGroup } from "@/components/ui/chip/ChipGroup";
import { ListRow } from "@/components/ui/list-row/ListRow";
import { Section } from "@/components/ui/section/Section";
import { usePhrases } from "@/hooks/usePhrases";

type PhraseFieldProps = { phraseId: string | null; onChange: (phraseId: string | null) => void };

export function PhraseField({ phraseId, onChange }: PhraseFieldProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const phrases = usePhrases().filter(
    ({ id, category }) => category !== "deleted" || id === phraseId,
  );
  const selectedPhrase = phrases.find(({ id }) => id === phraseId);

  function selectPhrase(id: string | null): void {
    setIsExpanded(false);
    onChange(id);
  }

  if (!isExpanded) {
    return (
      <ListRow
        title={t("log.phrase")}
        detail={selectedPhrase?.text ?? t("log.noPhrase")}
        detailLanguage={selectedPhrase?.language}
        onPress={() => setIsExpanded(true)}
        testID="session-phrase"
      />
    );
  }
  const phraseOptions = phrases.map(({ id, text, language }) => ({
    value: id,
    label: text,
    language,
  }));
  return (
    <Section title={t("log.phrase")}>
      <ChipGroup
        label={t("log.phrase")}
        options={[{ value: null, label: t("log.noPhrase") }, ...phraseOptions]}
        value={phraseId}
        onChange={selectPhrase}
        testIDPrefix="session-phrase"
      />
    </Section>
  );
}
