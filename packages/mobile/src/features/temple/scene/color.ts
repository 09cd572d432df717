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
