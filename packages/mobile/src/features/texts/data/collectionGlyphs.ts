import type { GlyphName } from "@/components/ui/glyph/glyphRegistry";
import type { CollectionId } from "@/lib/texts/textItem";

export const COLLECTION_GLYPHS: Record<CollectionId, GlyphName> = {
  dhammapada: "book-open",
  suttas: "scroll-text",
  chanting: "moktak",
  mahayana: "lotus",
};
