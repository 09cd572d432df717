import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text/AppText";
import { getInheritedLanguageProps } from "@/components/ui/app-text/getLanguageProps";
import type { CatalogueEntry, Passage } from "@/lib/texts/textItem";
import { SPACE } from "@/theme/tokens";

import { useScriptOptions } from "../../hooks/useScriptOptions";
import { listOriginalLines } from "../../lib/originalLines";
import { ScriptureText } from "../ScriptureText";
import { VerseLine } from "../VerseLine";
import { ChantLine } from "./ChantLine";

type PassageTextProps = {
  entry: CatalogueEntry;
  passage: Passage;
  terms?: string[];
  fontSize: number;
};

export function PassageText({ entry, passage, terms, fontSize }: PassageTextProps) {
  const { language } = entry;
  const scriptOptions = useScriptOptions(entry.collectionId);
  const isChant = listOriginalLines(passage, 0, scriptOptions).length > 0;
  const layout = isChant ? "chant" : passage.kind;
  const Line = layout === "verse" ? VerseLine : ScriptureText;
  const lineProps = { language, fontSize, terms };

  // A passage is one stop for a screen reader. A chant has one for each line, in its own language.
  return (
    <View
      {...getInheritedLanguageProps(language)}
      accessible={!isChant}
      style={[styles.text, styles[layout]]}
    >
      {passage.note ? (
        <AppText variant="caption" color="muted" language={language} style={styles.note}>
          {passage.note}
        </AppText>
      ) : null}
      {passage.lines.map((line, index) =>
        isChant ? (
          <ChantLine
            key={index}
            text={line}
            originals={listOriginalLines(passage, index, scriptOptions)}
            {...lineProps}
          />
        ) : (
          <Line key={index} text={line} {...lineProps} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: SPACE.md },
  verse: { gap: 0 },
  prose: { gap: SPACE.lg },
  chant: { gap: SPACE.md, paddingBottom: SPACE.xxl },
  note: { marginVertical: SPACE.sm },
});
