import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { usePhrases } from "@/hooks/usePhrases";
import type { Phrase } from "@/lib/phrases/listPhrases";
import { SPACE } from "@/theme/tokens";

import { RowGroup } from "../ui/list-row/RowGroup";
import { PhraseRow } from "./PhraseRow";

type PhraseOptionsProps = {
  value: string | null;
  onChange: (phraseId: string | null) => void;
  /** The label of the null option. Defaults to "No phrase". */
  nullLabel?: string;
};

export function PhraseOptions({ value, onChange, nullLabel }: PhraseOptionsProps) {
  const { t } = useTranslation();
  const phrases = usePhrases();

  function renderRows(category: Phrase["category"]) {
    return phrases
      .filter((phrase) => phrase.category === category)
      .map((phrase) => (
        <PhraseRow
          key={phrase.id}
          phrase={phrase}
          isSelected={phrase.id === value}
          onPress={() => onChange(phrase.id)}
          testID={`phrase-${phrase.id}`}
        />
      ));
  }

  return (
    <View role="radiogroup" aria-label={t("mala.phrase")} style={styles.groups}>
      <RowGroup>
        <PhraseRow
          phrase={{ text: nullLabel ?? t("mala.noPhrase") }}
          isSelected={value === null}
          onPress={() => onChange(null)}
          testID="phrase-none"
        />
        {renderRows("custom")}
        {renderRows("tradition")}
      </RowGroup>
      <RowGroup title={t("mala.otherPhrases")}>{renderRows("other")}</RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ groups: { gap: SPACE.lg } });
