import { lerp } from "../lib/interpolation";

/** 0xRRGGBB. The scene is lit directly in sRGB, so a colour appears as it is written. */
export type HexColor = number;

export function mixColors(from: HexColor, to: HexColor, fraction: number): HexColor {
  const red = lerp(from >> 16, to >> 16, fraction);
  const green = lerp((from >> 8) & 255, (to >> 8) & 255, fraction);
  const blue = lerp(from & 255, to & 255, fraction);
  return (red << 16) | (green << 8) | blue;
}

/** `brightness` is 0 to 1. */
export function dimColor(color: HexColor, brightness: number): HexColor {
  return mixColors(0, color, brightness);
}

export function getGrey(brightness: number): HexColor {
  return Math.round(brightness * 255) * 0x010101;
}

/** The pigments of dancheong, the painted decoration of Korean timber buildings. */
export const PIGMENTS = {
  green: 0x3d8570,
  darkGreen: 0x1f5548,
  lightGreen: 0x86c2a0,
  ironRed: 0x963a28,
  darkRed: 0x5e2219,
  vermilion: 0xdb5430,
  peach: 0xf2a988,
  blue: 0x2b4c96,
  lightBlue: 0x7fa8dc,
  yellow: 0xeebb4a,
  ochre: 0xd9b273,
  white: 0xf7f0de,
  ink: 0x1d1c20,
} as const;
