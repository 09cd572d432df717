import type { HexColor } from "../color";
import type { Pair } from "../geometry/vector";

export const PATTERN_SIZE = 384;

export type Painter = ReturnType<typeof createPainter>;

const OPAQUE = 0xff000000;

/** RGBA bytes as a little-endian word, with alpha 0. */
function packColor(color: HexColor): number {
  return ((color & 255) << 16) | (color & 0xff00) | (color >> 16);
}

/**
 * A scanline rasterizer for one square pattern, since phones have no 2D canvas. Coordinates run
 * from 0 to 1 with y up, and shapes wrap round the edges so that patterns tile. Each span is one
 * native `fill`, which keeps it fast without a JIT.
 */
export function createPainter(pixels: Int32Array) {
  const size = PATTERN_SIZE;
  // Pixel coordinates are offset by one tile, so they are positive and `| 0` rounds them.
  const toPixel = (coordinate: number) => (coordinate + 1) * size + 0.5;
  const risingEdges = new Int16Array(3 * size + 1);
  const fallingEdges = new Int16Array(3 * size + 1);

  function fillSpan(row: number, left: number, right: number, value: number): void {
    const rowStart = (row % size) * size;
    const start = left % size;
    const end = start + right - left;
    pixels.fill(value, rowStart + start, rowStart + (end > size ? size : end));
    if (end > size) pixels.fill(value, rowStart, rowStart + end - size);
  }

  /** Each row must cross the outline at most twice. */
  function fillPolygon(corners: readonly Pair[], color: HexColor): void {
    let firstRow = 3 * size;
    let endRow = 0;
    for (let index = 0; index < corners.length; index++) {
      const from = corners[index]!;
      const to = corners[(index + 1) % corners.length]!;
      const isRising = to[1] > from[1];
      const lower = isRising ? from : to;
      const edges = isRising ? risingEdges : fallingEdges;
      const bottom = toPixel(lower[1]) | 0;
      const top = toPixel(isRising ? to[1] : from[1]) | 0;
      const slope = (to[0] - from[0]) / (to[1] - from[1]);
      let x = toPixel(lower[0]) + (bottom + 1 - toPixel(lower[1])) * slope;
      for (let row = bottom; row < top; row++, x += slope) edges[row] = x;
      if (bottom < firstRow) firstRow = bottom;
      if (top > endRow) endRow = top;
    }
    const value = packColor(color) | OPAQUE;
    for (let row = firstRow; row < endRow; row++) {
      const rising = risingEdges[row]!;
      const falling = fallingEdges[row]!;
      if (rising < falling) fillSpan(row, rising, falling, value);
      else fillSpan(row, falling, rising, value);
    }
  }

  return {
    fillPolygon,

    fillAll(color: HexColor): void {
      pixels.fill(packColor(color) | OPAQUE);
    },

    /** Alpha 0 is cut out of a sprite, and is translucent paper on a solid. */
    clearAll(color: HexColor): void {
      pixels.fill(packColor(color));
    },

    fillRectangle(x: number, y: number, width: number, height: number, color: HexColor): void {
      const value = packColor(color) | OPAQUE;
      const left = toPixel(x) | 0;
      const right = toPixel(x + width) | 0;
      const top = toPixel(y + height) | 0;
      for (let row = toPixel(y) | 0; row < top; row++) fillSpan(row, left, right, value);
    },

    fillEllipse(x: number, y: number, radiusX: number, radiusY: number, color: HexColor): void {
      const value = packColor(color) | OPAQUE;
      const centreX = toPixel(x);
      const centreRow = toPixel(y) | 0;
      const rowRadius = radiusY * size;
      for (let offset = 0; offset + 0.5 < rowRadius; offset++) {
        const height = (offset + 0.5) / rowRadius;
        const halfWidth = radiusX * size * Math.sqrt(1 - height * height);
        const left = (centreX - halfWidth) | 0;
        const right = (centreX + halfWidth) | 0;
        fillSpan(centreRow + offset, left, right, value);
        fillSpan(centreRow - offset - 1, left, right, value);
      }
    },

    /** A straight stroke whose width changes from `startWidth` to `endWidth`. */
    strokeLine(from: Pair, to: Pair, startWidth: number, endWidth: number, color: HexColor): void {
      const scale = 0.5 / Math.hypot(to[0] - from[0], to[1] - from[1]);
      const x = (from[1] - to[1]) * scale;
      const y = (to[0] - from[0]) * scale;
      fillPolygon(
        [
          [from[0] + x * startWidth, from[1] + y * startWidth],
          [from[0] - x * startWidth, from[1] - y * startWidth],
          [to[0] - x * endWidth, to[1] - y * endWidth],
          [to[0] + x * endWidth, to[1] + y * endWidth],
        ],
        color,
      );
    },
  };
}
