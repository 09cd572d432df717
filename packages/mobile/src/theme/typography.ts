import { getScript, type Script } from "@/i18n/scripts";

import type { FONT_FILES } from "./fontFiles";

export const TEXT_VARIANTS = {
  display: { size: 56, weight: "800", leading: 1.2 },
  figure: { size: 38, weight: "800", leading: 1.2 },
  title: { size: 24, weight: "800", leading: 1.3 },
  heading: { size: 20, weight: "800", leading: 1.3 },
  subheading: { size: 17, weight: "700", leading: 1.35 },
  label: { size: 15, weight: "700", leading: 1.35 },
  body: { size: 15, weight: "400", leading: 1.55 },
  captionBold: { size: 13, weight: "700", leading: 1.4 },
  caption: { size: 13, weight: "400", leading: 1.4 },
  tinyBold: { size: 11, weight: "700", leading: 1.35 },
  tiny: { size: 11, weight: "400", leading: 1.35 },
  scripture: { size: 18, weight: "400", leading: 1.7 },
  scriptureTitle: { size: 28, weight: "400", leading: 1.35 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

type FontWeight = (typeof TEXT_VARIANTS)[TextVariant]["weight"];
type FontStyle = { fontFamily: keyof typeof FONT_FILES } | { fontWeight: FontWeight };

const SANS_FAMILIES = {
  "400": "NotoSans_400Regular",
  "700": "NotoSans_700Bold",
  "800": "NotoSans_800ExtraBold",
} as const;

// Phones clip glyphs to the line box, so scripts that stack marks need taller lines.
const MIN_LEADING: Record<Script, number> = {
  latin: 1,
  cjk: 1.4,
  hebrew: 1.35,
  arabic: 1.7,
  indic: 1.6,
  thai: 1.55,
  lao: 1.65,
  sinhala: 1.7,
  khmer: 1.9,
  myanmar: 2.2,
  tibetan: 2,
};

// Tibetan letters are small for their font size, since stacks need the space below them.
const TIBETAN_SIZE_INCREASE = 2;

export function getFontSize(variant: TextVariant, languageTag: string): number {
  const { size } = TEXT_VARIANTS[variant];
  return getScript(languageTag) === "tibetan" ? size + TIBETAN_SIZE_INCREASE : size;
}

/** Selects the font by the language of the text itself, which may differ from the menus'. */
export function getFontStyle(variant: TextVariant, languageTag: string): FontStyle {
  const script = getScript(languageTag);
  const { weight } = TEXT_VARIANTS[variant];
  if (script === "tibetan") return { fontFamily: "Uchen_400Regular" };
  if (script !== "latin") return { fontWeight: weight };
  return {
    fontFamily: variant.startsWith("scripture") ? "NotoSerif_400Regular" : SANS_FAMILIES[weight],
  };
}

export function getLineHeight(variant: TextVariant, languageTag: string, fontSize: number): number {
  const leading = Math.max(TEXT_VARIANTS[variant].leading, MIN_LEADING[getScript(languageTag)]);
  return Math.ceil(fontSize * leading);
}
