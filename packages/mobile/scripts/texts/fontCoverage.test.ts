import { createRequire } from "node:module";
import path from "node:path";

import { type Font, openSync } from "fontkit";
import { expect, test } from "vitest";

import type { TextItem } from "@/lib/texts/textItem";
import { getFontStyle, type TextVariant } from "@/theme/typography";

import { listSubdirectories, readTextItems, TEXTS_DIRECTORY } from "./buildCatalogue";

type TextRun = { text: string; language: string; variant: TextVariant };

// A title also appears in lists, references and headings.
const TITLE_VARIANTS: TextVariant[] = ["scriptureTitle", "caption", "captionBold", "heading"];

function openFont(specifier: string): Font {
  return openSync(
    createRequire(import.meta.url).resolve(`@expo-google-fonts/${specifier}`),
  ) as Font;
}

const FONTS = {
  NotoSans_400Regular: openFont("noto-sans/400Regular/NotoSans_400Regular.ttf"),
  NotoSans_700Bold: openFont("noto-sans/700Bold/NotoSans_700Bold.ttf"),
  NotoSans_800ExtraBold: openFont("noto-sans/800ExtraBold/NotoSans_800ExtraBold.ttf"),
  NotoSerif_400Regular: openFont("noto-serif/400Regular/NotoSerif_400Regular.ttf"),
  Uchen_400Regular: openFont("uchen/400Regular/Uchen_400Regular.ttf"),
};

function listTextRuns(item: TextItem, language: string): TextRun[] {
  const titles = [item.title, item.originalTitle, item.reference].join(" · ");
  const notes = [item.introduction, item.translationNote, ...item.body.map(({ note }) => note)];
  const linesByLanguage = item.body.flatMap(({ lines, original }) =>
    Object.entries({ ...original, [language]: lines }),
  );
  return [
    ...TITLE_VARIANTS.map((variant) => ({ text: titles, language, variant })),
    { text: notes.join(""), language, variant: "body" },
    ...linesByLanguage.map(([tag, lines]): TextRun => ({
      text: lines.join(""),
      language: tag,
      variant: "scripture",
    })),
  ];
}

/** A script without a bundled font is drawn in the system's, which the browser tests check. */
function listMissingCharacters({ text, language, variant }: TextRun): string[] {
  const style = getFontStyle(variant, language);
  if (!("fontFamily" in style)) return [];
  return [...new Set(text)]
    .filter((character) => !FONTS[style.fontFamily].hasGlyphForCodePoint(character.codePointAt(0)!))
    .map((character) => `${character} in ${style.fontFamily}`);
}

test.each(listSubdirectories(TEXTS_DIRECTORY))(
  "every character of the %s texts is in the font that draws it",
  (language) => {
    const items = readTextItems(path.join(TEXTS_DIRECTORY, language));
    const runs = items.flatMap((item) => listTextRuns(item, language));
    expect(runs.flatMap(listMissingCharacters)).toEqual([]);
  },
);

test("the scripture font has every Pali letter", () => {
  const text = "āīūṃṁṅñṭḍṇḷĀĪŪṂṀṄÑṬḌṆḶ";
  expect(listMissingCharacters({ text, language: "pi", variant: "scripture" })).toEqual([]);
});

test("a Tibetan letter in an English line is reported", () => {
  expect(listMissingCharacters({ text: "ཀ", language: "en", variant: "scripture" })).toEqual([
    "ཀ in NotoSerif_400Regular",
  ]);
});
