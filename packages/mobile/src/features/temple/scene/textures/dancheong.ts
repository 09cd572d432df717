import { SIDES } from "../../data/sitePlan";
import { PIGMENTS } from "../pigments";
import { paintArc, paintFlower, paintFrames, paintPetal } from "./motifs";
import type { Painter } from "./painter";

const {
  green,
  darkGreen,
  lightGreen,
  ironRed,
  darkRed,
  vermilion,
  peach,
  blue,
  lightBlue,
  yellow,
  ochre,
  white,
  ink,
} = PIGMENTS;
const BEAM_ASPECT = 6;
const LOTUS_COLORS = [white, peach, vermilion];
/** From the middle of the beam outwards. */
const WAVE_COLORS = [
  ink,
  white,
  lightBlue,
  blue,
  yellow,
  peach,
  vermilion,
  darkRed,
  lightGreen,
  darkGreen,
];

/** Meoricho: a lotus and rainbow waves at each end of a plain green beam. */
export function paintBeam(painter: Painter): void {
  painter.fillAll(green);
  painter.fillRectangle(0, 0.44, 1, 0.06, ink);
  painter.fillRectangle(0, 0.5, 1, 0.05, white);
  for (const side of SIDES) {
    WAVE_COLORS.forEach((tone, index) => {
      for (const y of [0.2, 0.8, 0.5]) {
        painter.fillEllipse(
          0.5 + side * (0.19 + index * 0.02 + Math.abs(y - 0.5) * 0.06),
          y,
          0.045,
          0.2,
          tone,
        );
      }
    });
    painter.fillRectangle(0.44 + side * 0.44, 0, 0.12, 1, darkGreen);
    paintFlower(painter, {
      centre: [0.5 + side * 0.395, 0.5],
      radius: 0.38,
      petalCount: 8,
      colors: LOTUS_COLORS,
      centreColor: yellow,
      aspect: BEAM_ASPECT,
    });
    paintFrames(
      painter,
      [0.482 + side * 0.482, 0],
      [0.036, 1],
      [0.006, 0],
      [white, lightBlue, blue],
    );
  }
  painter.fillRectangle(0, 0.93, 1, 0.07, darkGreen);
  painter.fillRectangle(0, 0, 1, 0.08, vermilion);
}

/** A green timber outlined in white, with a curling vine. */
export function paintBracket(painter: Painter): void {
  paintFrames(painter, [0, 0], [1, 1], [0.03, 0.07], [0xcfe3c8, darkGreen, green]);
  paintArc(painter, [0.14, 0.4], [0.54, 0.5], 0.2, 0.14, lightGreen);
  paintArc(painter, [0.46, 0.5], [0.86, 0.6], -0.2, 0.14, lightGreen);
}

/** One square of a coffered ceiling: a lotus in a dark roundel. */
export function paintCoffer(painter: Painter): void {
  paintFrames(painter, [0, 0], [1, 1], [0.03, 0.03], [darkRed, ironRed, green, darkGreen]);
  painter.fillEllipse(0.5, 0.5, 0.35, 0.35, 0xa8823c);
  painter.fillEllipse(0.5, 0.5, 0.33, 0.33, 0x1c2a44);
  paintFlower(painter, {
    centre: [0.5, 0.5],
    radius: 0.24,
    petalCount: 8,
    colors: [ochre, ironRed, ochre, darkRed],
    centreColor: yellow,
  });
}

/** The flower on the end of a rafter. */
export function paintRosette(painter: Painter): void {
  paintFrames(painter, [0, 0], [1, 1], [0.03, 0.03], [ironRed, lightGreen, darkGreen]);
  paintFlower(painter, {
    centre: [0.5, 0.5],
    radius: 0.42,
    petalCount: 6,
    colors: LOTUS_COLORS,
    centreColor: yellow,
  });
}

/** The plaster between bracket sets: a lotus in an ochre niche. */
export function paintFrieze(painter: Painter): void {
  painter.fillAll(darkGreen);
  [vermilion, white, ochre].forEach((tone, index) =>
    paintPetal(painter, [0.5, 0], [0.5, 0.8 - index * 0.05], 0.72 - index * 0.06, tone),
  );
  for (const lean of [-0.18, 0.18, 0]) {
    paintPetal(
      painter,
      [0.5, 0.14],
      [0.5 + lean, 0.48 - Math.abs(lean) * 0.6],
      0.17,
      lean ? ironRed : vermilion,
    );
  }
  painter.fillEllipse(0.5, 0.12, 0.17, 0.04, green);
}

/** One carved panel of the altar or of a railing. */
export function paintCarvedPanel(painter: Painter): void {
  paintFrames(painter, [0, 0], [1, 1], [0.03, 0.06], [ironRed, ironRed, 0xc08a3a, 0x3a1712]);
  for (const side of SIDES) {
    paintArc(painter, [0.5, 0.45], [0.5 + side * 0.37, 0.55], 0.14, 0.16, green);
    paintArc(painter, [0.5, 0.45], [0.5 + side * 0.33, 0.36], -0.1, 0.12, lightGreen);
  }
  paintFlower(painter, {
    centre: [0.5, 0.5],
    radius: 0.27,
    petalCount: 6,
    colors: [peach, vermilion],
    centreColor: yellow,
    aspect: 2,
  });
}
