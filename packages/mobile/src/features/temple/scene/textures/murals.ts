import { type Pair, sampleRange } from "../geometry/vector";
import { PIGMENTS } from "../pigments";
import { paintArc, paintFrames, paintPetal } from "./motifs";
import type { Painter } from "./painter";

const { green, darkGreen, lightGreen, ironRed, peach, ochre, white, ink } = PIGMENTS;
/** The painted area inside the border. */
const PICTURE = { left: 0.176, bottom: 0.387, width: 0.648 };
const LOTUS_LEAVES: Pair[] = [
  [0.33, 0.54],
  [0.67, 0.61],
  [0.56, 0.46],
];
const LOTUS_BLOOMS: Pair[] = [
  [0.42, 0.69],
  [0.68, 0.73],
];

/** One bay of ochre plaster between red rails, with a bordered panel. */
function paintWallBay(painter: Painter): void {
  painter.fillAll(ochre);
  paintFrames(painter, [0.14, 0.36], [0.72, 0.54], [0.012, 0.009], [ink, white, green, 0xeadfc0]);
  painter.fillRectangle(0, 0.24, 1, 0.05, ironRed);
  painter.fillRectangle(0, -0.03, 1, 0.09, ironRed);
}

export function paintMountainMural(painter: Painter): void {
  paintWallBay(painter);
  [0xbccab4, 0x88ab9a, 0x4c7f70].forEach((tone, layer) => {
    const crest = sampleRange(24, (fraction): Pair => [
      PICTURE.left + fraction * PICTURE.width,
      0.8 -
        layer * 0.12 -
        0.11 * Math.abs(Math.sin(fraction * 5 + layer * 2 - 1.6)) +
        0.012 * Math.sin(fraction * 31),
    ]);
    crest.slice(1).forEach((right, index) => {
      const left = crest[index]!;
      painter.fillPolygon(
        [[left[0], PICTURE.bottom], [right[0], PICTURE.bottom], right, left],
        tone,
      );
    });
    paintArc(
      painter,
      [0.5 - layer * 0.15, 0.67 - layer * 0.12],
      [0.8 - layer * 0.12, 0.67 - layer * 0.12],
      0,
      0.026,
      white,
    );
  });
}

export function paintLotusMural(painter: Painter): void {
  paintWallBay(painter);
  painter.fillRectangle(PICTURE.left, PICTURE.bottom, PICTURE.width, 0.05, 0x9dbcb8);
  for (const top of [...LOTUS_LEAVES, ...LOTUS_BLOOMS])
    painter.strokeLine([0.25 + top[0] / 2, 0.41], top, 0.01, 0.007, darkGreen);
  for (const [x, y] of LOTUS_LEAVES) {
    painter.fillEllipse(x, y, 0.115, 0.036, green);
    painter.fillEllipse(x, y + 0.01, 0.085, 0.02, lightGreen);
  }
  for (const [x, y] of LOTUS_BLOOMS) {
    for (const lean of [-0.1, 0.1, -0.055, 0.055, 0]) {
      const tip: Pair = [x + lean, y + 0.1 - 5 * lean * lean];
      paintPetal(painter, [x, y], tip, 0.07, 0xd4685c);
      paintPetal(painter, [x, y], tip, 0.05, peach);
    }
  }
}
