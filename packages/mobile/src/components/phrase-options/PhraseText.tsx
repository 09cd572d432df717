import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useLayout } from "@/hooks/useLayout";
import type { Phrase } from "@/lib/phrases/listPhrases";

import { AppText } from "../ui/app-text/AppText";

/** An option that is not a phrase has only `text`. */
export type PhraseContent = Partial<Phrase> & { text: string };

/** A phrase in its own script, with its romanisation and meaning. */
export function PhraseText({ phrase }: { phrase: PhraseContent }) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const { text, language, romanisation, meaningKey } = phrase;
  return (
    <View style={[styles.column, isCompact && styles.fullWidth]}>
      <AppText
        variant="subheading"
        fontSize={romanisation && !isCompact ? 21 : undefined}
        language={language}
        style={styles.text}
      >
        {text}
      </AppText>
      {Boolean(romanisation) && (
        <AppText
          variant="scripture"
          fontSize={isCompact ? 14 : 16}
          color="highlightText"
          language="pi-Latn"
          style={styles.text}
        >
          {romanisation}
        </AppText>
      )}
      {meaningKey && (
        <AppText variant="caption" color="muted" style={styles.text}>
          {t(meaningKey)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: "flex-start" },
  fullWidth: { minWidth: "100%" },
  text: { maxWidth: "100%" },
});
