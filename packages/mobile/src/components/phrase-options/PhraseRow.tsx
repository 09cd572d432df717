import { Pressable } from "react-native";

import { Glyph } from "../ui/glyph/Glyph";
import { useRowStyles } from "../ui/list-row/useRowStyles";
import { type PhraseContent, PhraseText } from "./PhraseText";

type PhraseRowProps = {
  phrase: PhraseContent;
  onPress: () => void;
  /** When set, the row is a radio option. Otherwise it is the button that opens the options. */
  isSelected?: boolean;
  testID: string;
};

export function PhraseRow({ phrase, onPress, isSelected, testID }: PhraseRowProps) {
  const styles = useRowStyles();
  return (
    <Pressable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      onPress={() => onPress()}
      testID={testID}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <PhraseText phrase={phrase} />
      {isSelected && <Glyph name="check" color="brand" />}
      {isSelected === undefined && <Glyph name="chevron-down" color="muted" />}
    </Pressable>
  );
}
