import { StyleSheet } from "react-native";

import { useLayout } from "@/hooks/useLayout";

import { AppPressable } from "../ui/app-pressable/AppPressable";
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
  const rowStyles = useRowStyles();
  const { isCompact } = useLayout();
  return (
    <AppPressable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      onPress={onPress}
      testID={testID}
      style={({ pressed }) => [
        rowStyles.row,
        isCompact && styles.compactRow,
        pressed && rowStyles.pressed,
      ]}
    >
      <PhraseText phrase={phrase} />
      {isSelected && <Glyph name="check" color="brand" />}
      {isSelected === undefined && <Glyph name="chevron-down" color="muted" />}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  compactRow: { flexWrap: "wrap", justifyContent: "flex-end", rowGap: 0 },
});
