import { useState } from "react";
import { View } from "react-native";

import { createThemedStyles } from "@/theme/createThemedStyles";
import { SPACE } from "@/theme/tokens";

import { getFieldBoxStyle } from "../ui/field/getFieldBoxStyle";
import { Section } from "../ui/section/Section";
import { PhraseOptions } from "./PhraseOptions";
import { PhraseRow } from "./PhraseRow";
import { usePhraseContent } from "./usePhraseContent";

type PhraseSelectProps = {
  label: string;
  nullLabel: string;
  value: string | null;
  onChange: (phraseId: string | null) => void;
  testID: string;
};

/** A form field that shows the selected phrase, and expands into the options when pressed. */
export function PhraseSelect({ label, nullLabel, value, onChange, testID }: PhraseSelectProps) {
  const styles = useStyles();
  const phrase = usePhraseContent(value, nullLabel);
  const [isExpanded, setIsExpanded] = useState(false);

  function selectOption(phraseId: string | null): void {
    setIsExpanded(false);
    onChange(phraseId);
  }

  return (
    <Section title={label}>
      {isExpanded ? (
        <PhraseOptions value={value} onChange={selectOption} nullLabel={nullLabel} />
      ) : (
        <View style={styles.box}>
          <PhraseRow phrase={phrase} onPress={() => setIsExpanded(true)} testID={testID} />
        </View>
      )}
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: { ...getFieldBoxStyle(colors), paddingHorizontal: SPACE.md },
}));
