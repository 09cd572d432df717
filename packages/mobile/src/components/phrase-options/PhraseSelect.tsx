import { useState } from "react";

import { RowGroup } from "../ui/list-row/RowGroup";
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
        <RowGroup>
          <PhraseRow phrase={phrase} onPress={() => setIsExpanded(true)} testID={testID} />
        </RowGroup>
      )}
    </Section>
  );
}
