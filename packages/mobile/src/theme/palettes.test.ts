import { describe, expect, test } from "vitest";

import { PRACTICE_TYPES } from "@/lib/practice/practiceSession";

import { DARK_PALETTE, LIGHT_PALETTE } from "./palettes";

function getLuminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hex.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const SURFACES = ["page", "panel", "raised", "well", "brandWash", "highlightWash", "criticalWash"];
const TEXT_ROLES = ["text", "muted", "brand", "highlightText", "critical"];
const TEXT_PAIRS = [
  ...TEXT_ROLES.flatMap((role) => SURFACES.map((surface) => [role, surface])),
  ["brandLabel", "brand"],
  ["brandLabel", "brandPressed"],
];

describe.each([
  ["light", LIGHT_PALETTE],
  ["dark", DARK_PALETTE],
])("%s palette", (_name, palette) => {
  test.each(TEXT_PAIRS)("%s text on %s has a contrast of 4.5", (role, surface) => {
    expect(getContrastRatio(palette[role], palette[surface])).toBeGreaterThanOrEqual(4.5);
  });

  test.each([...PRACTICE_TYPES, "outline"])(
    "%s graphics on a panel have a contrast of 3",
    (role) => {
      expect(getContrastRatio(palette[role], palette.panel)).toBeGreaterThanOrEqual(3);
    },
  );
});
