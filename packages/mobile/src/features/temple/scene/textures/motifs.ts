import type { HexColor } from "../color";
import { FULL_TURN, type Pair, sampleRange } from "../geometry/vector";
import type { Painter } from "./painter";

/** Angle 0 points up and grows clockwise. */
export function getPolarPoint(centre: Pair, angle: number, radius: number, aspect = 1): Pair {
  return [centre[0] + (Math.sin(angle) * radius) / aspect, centre[1] + Math.cos(angle) * radius];
}

/** `aspect` is the width over the height of the face that the pattern is stretched on. */
type Flower = {
  centre: Pair;
  radius: number;
  petalCount: number;
  colors: HexColor[];
  centreColor: HexColor;
  aspect?: number;
};

/** Petals are banded through `colors` from the rim inwards, as dancheong grades each colour. */
export function paintFlower(
  painter: Painter,
  { centre, radius, petalCount, colors, centreColor, aspect = 1 }: Flower,
): void {
  colors.forEach((tone, band) => {
    const bandRadius = radius * (1 - 0.16 * band);
    const petalRadius = bandRadius * 0.34;
    for (let petal = 0; petal < petalCount; petal++) {
      const point = getPolarPoint(
        centre,
        (petal / petalCount) * FULL_TURN,
        bandRadius - petalRadius,
        aspect,
      );
      painter.fillEllipse(point[0], point[1], petalRadius / aspect, petalRadius, tone);
    }
  });
  painter.fillEllipse(centre[0], centre[1], (radius * 0.3) / aspect, radius * 0.3, centreColor);
}

/** Nested rectangles, each `step` inside the last. */
export function paintFrames(
  painter: Painter,
  corner: Pair,
  size: Pair,
  step: Pair,
  colors: HexColor[],
): void {
  colors.forEach((tone, index) => {
    const insetX = step[0] * index;
    const insetY = step[1] * index;
    painter.fillRectangle(
      corner[0] + insetX,
      corner[1] + insetY,
      size[0] - 2 * insetX,
      size[1] - 2 * insetY,
      tone,
    );
  });
}

/** Half widths of a lotus petal from its base to its tip. */
const PETAL_OUTLINE = [0.3, 0.44, 0.5, 0.49, 0.41, 0.24, 0];

export function paintPetal(
  painter: Painter,
  base: Pair,
  tip: Pair,
  width: number,
  color: HexColor,
): void {
  const getEdge = (side: number) =>
    sampleRange(PETAL_OUTLINE.length - 1, (fraction, index): Pair => [
      base[0] + (tip[0] - base[0]) * fraction + side * width * PETAL_OUTLINE[index]!,
      base[1] + (tip[1] - base[1]) * fraction,
    ]);
  painter.fillPolygon(getEdge(1).concat(getEdge(-1).reverse()), color);
}

/** A brush stroke that bows upwards by `bulge` and tapers at both ends. */
export function paintArc(
  painter: Painter,
  from: Pair,
  to: Pair,
  bulge: number,
  width: number,
  color: HexColor,
): void {
  const samples = sampleRange(10, (fraction) => {
    const swell = 4 * fraction * (1 - fraction);
    return {
      x: from[0] + (to[0] - from[0]) * fraction,
      y: from[1] + (to[1] - from[1]) * fraction + bulge * swell,
      radius: (width / 2) * (0.25 + 0.75 * swell),
    };
  });
  samples.slice(1).forEach((end, index) => {
    const start = samples[index]!;
    painter.fillPolygon(
      [
        [start.x, start.y - start.radius],
        [end.x, end.y - end.radius],
        [end.x, end.y + end.radius],
        [start.x, start.y + start.radius],
      ],
      color,
    );
  });
}

type Fan = {
  centre: Pair;
  radius: number;
  bladeCount: number;
  heading: number;
  spread: number;
  bladeWidth: number;
  aspect?: number;
};

/** Pointed blades from one point: a tuft of needles, or a maple leaf. */
export function paintFan(
  painter: Painter,
  { centre, radius, bladeCount, heading, spread, bladeWidth, aspect }: Fan,
  color: HexColor,
): void {
  for (let blade = 0; blade < bladeCount; blade++) {
    const angle = heading + (blade / (bladeCount - 1) - 0.5) * spread;
    painter.fillPolygon(
      [
        getPolarPoint(centre, angle - 1.4, bladeWidth, aspect),
        getPolarPoint(centre, angle, radius, aspect),
        getPolarPoint(centre, angle + 1.4, bladeWidth, aspect),
      ],
      color,
    );
  }
}
