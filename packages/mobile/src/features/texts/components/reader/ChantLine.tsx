import { View } from "react-native";

import type { OriginalLine } from "../../lib/originalLines";
import { ScriptureText, type ScriptureTextProps } from "../ScriptureText";

const ORIGINAL_SCALE = 1.1;
const TRANSLATION_SCALE = 0.85;

type ChantLineProps = ScriptureTextProps & { originals: OriginalLine[] };

/** The traditional words, then their romanisation if they have one, then the translation. */
export function ChantLine({ originals, ...translation }: ChantLineProps) {
  const { fontSize, terms } = translation;
  return (
    <View>
      {originals.map((original, index) => (
        <ScriptureText
          key={original.language}
          {...original}
          terms={terms}
          color={index === 0 ? "text" : "brand"}
          fontSize={index === 0 ? Math.round(fontSize * ORIGINAL_SCALE) : fontSize}
        />
      ))}
      <ScriptureText
        {...translation}
        color="muted"
        fontSize={Math.round(fontSize * TRANSLATION_SCALE)}
      />
    </View>
  );
}
