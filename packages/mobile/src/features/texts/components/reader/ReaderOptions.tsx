import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { InfoNote } from "@/components/ui/info-note/InfoNote";
import { ToggleRow } from "@/components/ui/list-row/ToggleRow";
import { RangeInput } from "@/components/ui/range-input/RangeInput";
import { RoundButton } from "@/components/ui/round-button/RoundButton";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { useSetting, useUpdateSettings } from "@/hooks/useSetting";
import { useFormatters } from "@/i18n/useFormatters";
import { DEFAULT_VERSE_SOURCE_ID } from "@/lib/texts/selectDailyExcerpt";
import type { TextItem } from "@/lib/texts/textItem";
import { READER_FONT_SIZE_RANGE } from "@/store/settings";

import { ScriptPickers } from "./ScriptPickers";

export function ReaderOptions({ text }: { text: TextItem }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const updateSettings = useUpdateSettings();
  const fontSize = useSetting("readerFontSize");
  const showVerseNumbers = useSetting("showVerseNumbers");
  const verseSourceId = useSetting("verseSourceId");
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <RoundButton
        glyph="a-large-small"
        label={t("texts.options.title")}
        onPress={() => setIsOpen(true)}
        testID="reader-options"
      />
      <Sheet isOpen={isOpen} title={t("texts.options.title")} onClose={() => setIsOpen(false)}>
        <RangeInput
          {...READER_FONT_SIZE_RANGE}
          step={1}
          label={t("texts.options.fontSize")}
          value={fontSize}
          valueText={formatNumber(fontSize)}
          onChange={(readerFontSize) => updateSettings({ readerFontSize })}
          testID="reader-font-size"
        />
        <ScriptPickers text={text} />
        <View>
          <ToggleRow
            title={t("texts.options.verseNumbers")}
            isOn={showVerseNumbers}
            onChange={(isOn) => updateSettings({ showVerseNumbers: isOn })}
            testID="reader-verse-numbers"
          />
          <ToggleRow
            title={t("texts.options.verseSource")}
            isOn={verseSourceId === text.id}
            onChange={(isOn) =>
              updateSettings({ verseSourceId: isOn ? text.id : DEFAULT_VERSE_SOURCE_ID })
            }
            testID="reader-verse-source"
          />
        </View>
        <InfoNote text={t("texts.verse.hint")} />
      </Sheet>
    </>
  );
}
