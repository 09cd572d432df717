import type { Random } from "../../lib/createRandom";
import { getGrey } from "../color";
import { paintFlower, paintFrames } from "./motifs";
import { type Painter } from "./painter";

/** Three overlapping courses of roof tiles. */
export function paintTileCourses(painter: Painter, random: Random): void {
  for (const y of [0, 1 / 3, 2 / 3]) {
    painter.fillRectangle(0, y, 1, 1 / 3, getGrey(random(0.86, 1)));
    painter.fillRectangle(0, y, 1, 0.035, getGrey(0.62));
  }
}

/** One row of tiles painted flat, for copings too small to be worth raised rows. */
export function paintRoofTiles(painter: Painter): void {
  painter.fillAll(getGrey(0.6));
  paintFrames(painter, [0.2, 0], [0.6, 1], [0.07, 0], [0.4, 0.74, 0.88, 1].map(getGrey));
}

/** The lotus stamped on the round end of a tile row. */
export function paintTileEnd(painter: Painter): void {
  painter.fillAll(getGrey(1));
  painter.fillEllipse(0.5, 0.5, 0.33, 0.33, getGrey(0.55));
  paintFlower(painter, {
    centre: [0.5, 0.5],
    radius: 0.26,
    petalCount: 6,
    colors: [getGrey(0.95)],
    centreColor: getGrey(0.6),
  });
}
