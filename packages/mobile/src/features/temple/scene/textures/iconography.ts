import { SIDES } from "../../data/sitePlan";
import { getGrey, type HexColor, mixColors } from "../color";
import { FULL_TURN, getCellCentres, type Pair } from "../geometry/vector";
import { PIGMENTS } from "../pigments";
import { getPolarPoint, paintArc, paintFlower, paintFrames, paintPetal } from "./motifs";
import type { Painter } from "./painter";

const { green, darkGreen, ironRed, darkRed, vermilion, blue, yellow, white, ink } = PIGMENTS;
const CENTRE: Pair = [0.5, 0.5];

/** The square of the statue, in its own units, that the face pattern is projected onto. */
export const FACE_PROJECTION = { centreY: 0.8, size: 0.24 };

/** The lines painted over the gilding of a Korean Buddha: brows, lowered eyes, urna and lips. */
export function paintBuddhaFace(painter: Painter): void {
  painter.fillAll(0xffffff);
  for (const side of SIDES) {
    const getX = (offset: number) => 0.5 + side * offset;
    paintArc(painter, [getX(0.045), 0.635], [getX(0.3), 0.635], 0.046, 0.014, 0x3b4a48);
    paintArc(painter, [getX(0.075), 0.56], [getX(0.26), 0.572], 0.026, 0.006, 0xc4a688);
    paintArc(painter, [getX(0.068), 0.535], [getX(0.25), 0.545], -0.015, 0.02, 0x2a2428);
    paintArc(painter, [getX(-0.012), 0.281], [getX(0.098), 0.29], 0.004, 0.024, 0xd8706a);
  }
  paintArc(painter, [0.425, 0.277], [0.575, 0.277], -0.021, 0.03, 0xe07c72);
  paintArc(painter, [0.392, 0.293], [0.608, 0.293], -0.02, 0.007, 0x7a3430);
  painter.fillEllipse(0.5, 0.69, 0.019, 0.019, 0xb08050);
  painter.fillEllipse(0.5, 0.69, 0.013, 0.013, 0xffffff);
}

/** Two staggered rows of snail-shell curls. */
export function paintCurls(painter: Painter): void {
  painter.fillAll(getGrey(0.3));
  for (const [x, y] of [
    [0.25, 0.25],
    [0.75, 0.25],
    [0, 0.75],
    [0.5, 0.75],
  ] as const) {
    [0.55, 0.75, 1].forEach((tone, band) =>
      painter.fillEllipse(
        x,
        y + band * 0.025,
        0.25 - band * 0.075,
        0.25 - band * 0.075,
        getGrey(tone),
      ),
    );
  }
}

/** Rings of flame, scroll and rays, for the haloes behind the Buddha. */
export function paintHalo(painter: Painter): void {
  const fillRing = (radius: number, color: HexColor) =>
    painter.fillEllipse(0.5, 0.5, radius, radius, color);
  const rayCount = 40;
  painter.fillAll(yellow);
  fillRing(0.475, ironRed);
  for (let ray = 0; ray < rayCount; ray++) {
    const angle = (ray / rayCount) * FULL_TURN;
    painter.strokeLine(
      getPolarPoint(CENTRE, angle, 0.4),
      getPolarPoint(CENTRE, angle - 0.07 * Math.sin(angle), 0.475),
      0.055,
      0,
      0xe8923a,
    );
  }
  fillRing(0.412, yellow);
  fillRing(0.398, blue);
  fillRing(0.378, 0xf6dc94);
  for (let band = 0; band < 10; band++)
    fillRing(0.368 - band * 0.022, mixColors(0x143a34, green, band / 10));
}

function paintAttendant(
  painter: Painter,
  x: number,
  y: number,
  robe: HexColor,
  isCrowned: boolean,
): void {
  const skin = 0xecd0a4;
  painter.fillEllipse(x, y, 0.146, 0.146, yellow);
  painter.fillEllipse(x, y, 0.138, 0.138, darkGreen);
  painter.fillEllipse(x, y - 0.26, 0.175, 0.185, robe);
  painter.fillPolygon(
    [
      [x - 0.05, y - 0.07],
      [x, y - 0.2],
      [x + 0.05, y - 0.07],
    ],
    skin,
  );
  painter.fillEllipse(x, y + 0.012, 0.07, 0.074, isCrowned ? ink : 0x9aa8a0);
  painter.fillEllipse(x, y - 0.014, 0.063, 0.07, skin);
  for (const side of SIDES) {
    painter.strokeLine(
      [x + side * 0.062, y - 0.085],
      [x + side * 0.02, y - 0.3],
      0.022,
      0.022,
      yellow,
    );
    painter.strokeLine(
      [x + side * 0.11, y - 0.125],
      [x + side * 0.13, y - 0.34],
      0.03,
      0.045,
      green,
    );
    paintArc(
      painter,
      [x + side * 0.012, y - 0.006],
      [x + side * 0.046, y - 0.004],
      -0.005,
      0.007,
      ink,
    );
  }
  painter.fillEllipse(x, y - 0.052, 0.012, 0.005, vermilion);
  paintPetal(painter, [x, y - 0.27], [x, y - 0.16], 0.05, white);
  if (!isCrowned) return;
  for (const offset of [-0.04, 0.04, 0])
    paintPetal(
      painter,
      [x + offset, y + 0.048],
      [x + offset * 1.4, y + 0.125 - Math.abs(offset) / 2],
      0.045,
      yellow,
    );
}

/** The altar painting: bodhisattvas and disciples in staggered rows, in its usual red and green. */
export function paintAssembly(painter: Painter): void {
  painter.fillAll(darkRed);
  paintAttendant(painter, 0.25, 0.85, 0xb8402c, true);
  paintAttendant(painter, 0.75, 0.85, blue, false);
  paintAttendant(painter, 0, 0.35, ironRed, false);
  paintAttendant(painter, 0.5, 0.35, 0xb8402c, true);
}

/** One carved lotus petal between two halves, in grey. */
export function paintLotusPetals(painter: Painter): void {
  painter.fillAll(getGrey(0.45));
  for (const x of [0, 0.5]) {
    [0.55, 1, 0.8, 0.92].forEach((tone, band) =>
      paintPetal(
        painter,
        [x, 0],
        [x, 1 - band * 0.08],
        0.9 - band * 0.12,
        getGrey(tone * (x ? 1 : 0.85)),
      ),
    );
  }
}

/** A quarter of the great bell: scroll bands, nine bosses, and the lotus where the log strikes. */
export function paintBellRelief(painter: Painter): void {
  const raised = getGrey(1);
  const recessed = getGrey(0.5);
  const aspect = 0.6;
  painter.fillAll(getGrey(0.7));
  for (const y of [0.01, 0.78]) {
    paintFrames(painter, [0, y], [1, 0.1], [0, 0.01], [raised, recessed]);
    for (const x of getCellCentres(1, 6))
      paintFlower(painter, {
        centre: [0.5 + x, y + 0.05],
        radius: 0.034,
        petalCount: 5,
        colors: [raised],
        centreColor: recessed,
        aspect,
      });
  }
  paintFrames(
    painter,
    [0.24, 0.54],
    [0.52, 0.24],
    [0.025, 0.013],
    [raised, getGrey(0.8), recessed],
  );
  for (const x of getCellCentres(0.39, 3)) {
    for (const y of getCellCentres(0.18, 3))
      painter.fillEllipse(0.5 + x, 0.66 + y, 0.04, 0.02, raised);
  }
  paintFlower(painter, {
    centre: [0, 0.3],
    radius: 0.1,
    petalCount: 8,
    colors: [raised, recessed, raised],
    centreColor: recessed,
    aspect,
  });
  for (const y of [0.24, 0.3, 0.36]) {
    paintArc(painter, [y + 0.02, y], [y + 0.22, y + 0.02], -0.025, 0.02, raised);
    paintArc(painter, [y + 0.2, y + 0.02], [y + 0.38, y + 0.05], 0.025, 0.016, raised);
  }
}
