import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppPressable } from "@/components/ui/app-pressable/AppPressable";
import { AppText } from "@/components/ui/app-text/AppText";
import { getInheritedLanguageProps } from "@/components/ui/app-text/getLanguageProps";
import { Glyph } from "@/components/ui/glyph/Glyph";
import { useSetting } from "@/hooks/useSetting";
import { formatReference } from "@/lib/texts/formatReference";
import type { CatalogueEntry, Passage } from "@/lib/texts/textItem";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { getFontScale } from "@/theme/fontScale";
import { CONTROL_SIZE, RADIUS, SPACE } from "@/theme/tokens";
import { getLineHeight } from "@/theme/typography";

import { PassageText } from "./PassageText";

// Without a delay, the passage under the finger flashes at the start of every scroll.
const PRESS_DELAY_MS = 120;
const LARGE_FONT_SIZE = 24;

type PassageRowProps = {
  entry: CatalogueEntry;
  passage: Passage;
  terms?: string[];
  isHighlighted: boolean;
  isBookmarked: boolean;
  onSelect: (passage: Passage) => void;
};

/** The whole row takes a tap. Only the number is a button, so the passage is read as plain text. */
export function PassageRow({
  entry,
  passage,
  terms,
  isHighlighted,
  isBookmarked,
  onSelect,
}: PassageRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const fontSize = useSetting("readerFontSize");
  const hasNumber = useSetting("showVerseNumbers") && entry.lastNumber > entry.firstNumber;
  const firstLineHeight = getLineHeight("scripture", entry.language, fontSize) * getFontScale();
  const reference = formatReference(entry, passage.number);
  return (
    <AppPressable
      accessible={false}
      importantForAccessibility="no"
      tabIndex={-1}
      unstable_pressDelay={PRESS_DELAY_MS}
      onPress={() => onSelect(passage)}
      style={({ pressed }) => [styles.row, (pressed || isHighlighted) && styles.highlighted]}
      testID={`passage-${passage.number}`}
    >
      <AppPressable
        {...getInheritedLanguageProps(entry.language)}
        role="button"
        aria-label={isBookmarked ? `${reference}, ${t("texts.bookmarks.marked")}` : reference}
        onPress={() => onSelect(passage)}
        style={({ pressed }) => [styles.gutter, pressed && styles.pressed]}
      >
        <View style={[styles.marker, { height: firstLineHeight }]}>
          {hasNumber && (
            <AppText
              variant={fontSize >= LARGE_FONT_SIZE ? "body" : "tiny"}
              color={isBookmarked ? "highlightText" : "muted"}
              language={entry.language}
            >
              {passage.number}
            </AppText>
          )}
          {isBookmarked && (
            <View style={hasNumber && styles.belowNumber}>
              <Glyph name="bookmark" size={16} color="highlightText" />
            </View>
          )}
        </View>
      </AppPressable>
      <PassageText entry={entry} passage={passage} terms={terms} fontSize={fontSize} />
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    marginHorizontal: SPACE.xs,
    paddingEnd: SPACE.md,
    borderRadius: RADIUS.field,
  },
  highlighted: { backgroundColor: colors.panel },
  gutter: { minWidth: CONTROL_SIZE.regular, paddingTop: SPACE.md, paddingHorizontal: SPACE.xs },
  pressed: { opacity: 0.5 },
  marker: { alignItems: "center", justifyContent: "center", paddingTop: SPACE.xs },
  belowNumber: { position: "absolute", top: "100%" },
}));
