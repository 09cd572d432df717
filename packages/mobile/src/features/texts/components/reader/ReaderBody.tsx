import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text/AppText";
import { useSetting } from "@/hooks/useSetting";
import type { CatalogueEntry, Passage, TextItem } from "@/lib/texts/textItem";
import { getFontScale } from "@/theme/fontScale";
import { SPACE } from "@/theme/tokens";

import { useBookmarks } from "../../hooks/useBookmarks";
import { useReadingPosition } from "../../hooks/useReadingPosition";
import { useStagedItems } from "../../hooks/useStagedItems";
import { FOOTER_NUMBER, HEADER_NUMBER, isStartAnchor } from "../../lib/createScrollTracker";
import { TextDirectionView } from "../TextDirectionView";
import { Ornament } from "./Ornament";
import { PassageRow } from "./PassageRow";
import { PassageSheet } from "./PassageSheet";
import { TitleBlock } from "./TitleBlock";

// The page's width in ems. Prose has about 65 characters a line, and verse stays under its title.
const PROSE_WIDTH_EM = 34;
const VERSE_WIDTH_EM = 29;
/** Fills a phone's screen below the title. */
const INITIAL_PASSAGE_COUNT = 4;

type ReaderBodyProps = {
  entry: CatalogueEntry;
  text: TextItem;
  /** The passage that a link names. */
  target: Passage | undefined;
  terms: string[];
  navigation: ReactNode;
};

/** Mounts every passage, so that a screen reader can read past the first screenful. */
export function ReaderBody({ entry, text, target, terms, navigation }: ReaderBodyProps) {
  const fontSize = useSetting("readerFontSize");
  const { findBookmark } = useBookmarks();
  const { scrollViewRef, initialAnchor, handleBlockLayout, handleScroll } = useReadingPosition(
    text,
    target,
    terms,
  );
  // Scrolling to any other position needs the heights of all passages.
  const initialCount = isStartAnchor(initialAnchor) ? INITIAL_PASSAGE_COUNT : Infinity;
  const passages = useStagedItems(text.body, initialCount);
  const [selectedPassage, setSelectedPassage] = useState<Passage | null>(null);
  const widthEm = text.body.some(({ kind }) => kind === "prose") ? PROSE_WIDTH_EM : VERSE_WIDTH_EM;

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        onScroll={handleScroll}
        onMomentumScrollEnd={handleScroll}
        scrollEventThrottle={100}
        style={styles.scrollView}
        contentContainerStyle={[styles.page, { maxWidth: widthEm * fontSize * getFontScale() }]}
        testID="reader-scroll"
      >
        <View onLayout={(event) => handleBlockLayout(HEADER_NUMBER, event)}>
          <TitleBlock entry={entry} introduction={text.introduction} />
        </View>
        <TextDirectionView role="list" language={entry.language}>
          {passages.map((passage) => (
            <View
              key={passage.number}
              role="listitem"
              onLayout={(event) => handleBlockLayout(passage.number, event)}
            >
              <PassageRow
                entry={entry}
                passage={passage}
                terms={passage === target ? terms : undefined}
                isHighlighted={passage === (selectedPassage ?? target)}
                isBookmarked={
                  findBookmark({ textItemId: entry.id, passageNumber: passage.number }) !==
                  undefined
                }
                onSelect={setSelectedPassage}
              />
            </View>
          ))}
        </TextDirectionView>
        {passages.length < text.body.length ? (
          // The key remounts the footer, since a browser observes `onLayout` only from mount.
          <View key="pending" style={styles.pendingPassages} />
        ) : (
          <View onLayout={(event) => handleBlockLayout(FOOTER_NUMBER, event)} style={styles.footer}>
            <Ornament />
            {navigation}
            <AppText variant="caption" color="muted" align="center" language={entry.language}>
              {text.translationNote}
            </AppText>
          </View>
        )}
      </ScrollView>
      {selectedPassage && (
        <PassageSheet
          entry={entry}
          passage={selectedPassage}
          onClose={() => setSelectedPassage(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The verse numbers sit in the page's margin.
  scrollView: { marginHorizontal: -SPACE.lg },
  page: { alignSelf: "center", width: "100%" },
  // Lets a scroll begin before the other passages have rendered.
  pendingPassages: { height: 1500 },
  footer: { gap: SPACE.xxl, padding: SPACE.xl, paddingBottom: SPACE.section },
});
