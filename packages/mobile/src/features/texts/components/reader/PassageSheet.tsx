import { useTranslation } from "react-i18next";

import { ButtonRow } from "@/components/ui/pill-button/ButtonRow";
import { PillButton } from "@/components/ui/pill-button/PillButton";
import { Sheet } from "@/components/ui/sheet/Sheet";
import { useServices } from "@/hooks/useRuntime";
import { formatReference } from "@/lib/texts/formatReference";
import type { CatalogueEntry, Passage } from "@/lib/texts/textItem";
import { showSnack } from "@/store/snackStore";

import { useBookmarks } from "../../hooks/useBookmarks";
import { useScriptOptions } from "../../hooks/useScriptOptions";
import { formatQuotation } from "../../lib/formatQuotation";
import { ScriptureText } from "../ScriptureText";
import { TextDirectionView } from "../TextDirectionView";

type PassageSheetProps = { entry: CatalogueEntry; passage: Passage; onClose: () => void };

export function PassageSheet({ entry, passage, onClose }: PassageSheetProps) {
  const { t } = useTranslation();
  const { copyText, shareText } = useServices().sharing;
  const { addBookmark, removeBookmark, findBookmark } = useBookmarks();
  const quotation = formatQuotation(entry, passage, useScriptOptions(entry.collectionId));
  const location = { textItemId: entry.id, passageNumber: passage.number };
  const bookmark = findBookmark(location);

  function toggleBookmark(): void {
    if (bookmark) removeBookmark(bookmark);
    else addBookmark(location);
    onClose();
  }

  async function copyQuotation(): Promise<void> {
    const isCopied = await copyText(quotation).catch(() => false);
    showSnack({ text: t(isCopied ? "texts.verse.copied" : "common.crash.title") });
    onClose();
  }

  // On iOS, closing this modal first would dismiss the share sheet that it presents.
  async function shareQuotation(): Promise<void> {
    await shareText?.(quotation).catch(() => showSnack({ text: t("common.crash.title") }));
    onClose();
  }

  return (
    <Sheet
      isOpen
      title={formatReference(entry, passage.number)}
      titleLanguage={entry.language}
      onClose={onClose}
      testID="passage-sheet"
    >
      <TextDirectionView language={entry.language}>
        <ScriptureText
          text={passage.lines.join(" ")}
          language={entry.language}
          fontSize={15}
          color="muted"
          numberOfLines={3}
        />
      </TextDirectionView>
      <PillButton
        glyph="bookmark"
        label={t(bookmark ? "texts.bookmarks.remove" : "texts.bookmarks.add")}
        onPress={toggleBookmark}
        testID="passage-bookmark"
      />
      <ButtonRow>
        <PillButton
          variant="washed"
          glyph="copy"
          label={t("texts.verse.copy")}
          onPress={() => void copyQuotation()}
        />
        {shareText && (
          <PillButton
            variant="washed"
            glyph="share-2"
            label={t("texts.verse.share")}
            onPress={() => void shareQuotation()}
          />
        )}
      </ButtonRow>
    </Sheet>
  );
}
