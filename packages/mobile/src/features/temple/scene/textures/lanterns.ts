import { getGrey, mixColors } from "../color";
import { getCellCentres } from "../geometry/vector";
import { PIGMENTS } from "../pigments";
import { paintArc, paintPetal } from "./motifs";
import type { Painter } from "./painter";

/** Height over width of a lantern sprite, with its cord above and its prayer tag below. */
export const LANTERN_ASPECT = 1.7;

const BODY_Y = 0.64;

function paintCordAndTag(painter: Painter): void {
  painter.fillRectangle(0.485, 0.2, 0.03, 0.78, getGrey(0.25));
  painter.fillRectangle(0.41, 0.04, 0.18, 0.27, 0xe9e0cc);
  for (const y of [0.09, 0.16, 0.23]) painter.fillRectangle(0.475, y, 0.05, 0.04, getGrey(0.5));
}

/** Rows of pink paper petals above green leaves. */
export function paintLotusLantern(painter: Painter): void {
  const rows = [
    { y: 0.72, width: 0.6, petalCount: 4 },
    { y: 0.63, width: 0.84, petalCount: 5 },
    { y: 0.53, width: 0.92, petalCount: 6 },
    { y: 0.44, width: 0.8, petalCount: 5 },
  ];
  painter.clearAll(0xee7fa0);
  paintCordAndTag(painter);
  for (const x of getCellCentres(0.76, 4))
    paintPetal(
      painter,
      [0.5 + x * 0.5, 0.52],
      [0.5 + x * 1.15, 0.35 + Math.abs(x) * 0.12],
      0.22,
      0x5ba05c,
    );
  painter.fillEllipse(0.5, BODY_Y, 0.36, 0.19, 0xffd9c8);
  for (const { y, width, petalCount } of rows) {
    for (const x of getCellCentres(width, petalCount).sort(
      (left, right) => Math.abs(right) - Math.abs(left),
    )) {
      paintPetal(painter, [0.5 + x * 0.8, y], [0.5 + x * 1.14, y + 0.21], 0.21, 0xe8507e);
      paintPetal(
        painter,
        [0.5 + x * 0.8, y],
        [0.5 + x * 1.06, y + 0.16],
        0.16,
        mixColors(0xffdcd2, 0xf78aa8, Math.abs(x) * 2.2),
      );
    }
  }
}

/** A ribbed paper globe in grey, tinted for each lantern. */
export function paintRoundLantern(painter: Painter): void {
  const bandCount = 8;
  painter.clearAll(getGrey(0.75));
  paintCordAndTag(painter);
  painter.fillRectangle(0.33, 0.37, 0.34, 0.54, mixColors(PIGMENTS.darkGreen, 0xffffff, 0.15));
  for (let band = 0; band < bandCount; band++) {
    const scale = 1 - (band / bandCount) ** 1.5;
    painter.fillEllipse(
      0.5,
      BODY_Y,
      0.46 * scale,
      0.25 * scale,
      getGrey(0.72 + (0.28 * band) / (bandCount - 1)),
    );
  }
  for (const height of getCellCentres(1.8, 6)) {
    const halfWidth = 0.45 * Math.sqrt(1 - height * height);
    const y = BODY_Y + height * 0.24;
    paintArc(painter, [0.5 - halfWidth, y], [0.5 + halfWidth, y], 0.018, 0.007, getGrey(0.76));
  }
}
