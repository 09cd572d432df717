import nameBoardGlyphs from "@/assets/temple/nameBoardGlyphs.json";

import type { Random } from "../../lib/createRandom";
import { getGrey, PIGMENTS } from "../color";
import { paintFlower, paintFrames } from "./motifs";
import { type Painter, PATTERN_SIZE } from "./painter";

const { green, darkGreen, lightGreen, ironRed, darkRed, vermilion, peach, yellow, white, ink } =
  PIGMENTS;
const PAPER = 0xf0e4c6;
const DOOR_ASPECT = 0.28;

/** One door leaf: a diagonal lattice over paper, above a painted panel. */
export function paintLatticeDoor(painter: Painter): void {
  const rise = DOOR_ASPECT;
  painter.clearAll(PAPER);
  for (let y = 0; y < 0.96; y += rise / 4) {
    painter.fillPolygon(
      [
        [0, y],
        [1, y + rise],
        [1, y + rise + 0.014],
        [0, y + 0.014],
      ],
      darkGreen,
    );
    painter.fillPolygon(
      [
        [1, y],
        [0, y + rise],
        [0, y + rise + 0.014],
        [1, y + 0.014],
      ],
      green,
    );
  }
  painter.fillRectangle(0, -0.035, 1, 0.29, green);
  painter.fillRectangle(-0.11, 0, 0.22, 1, green);
  painter.fillRectangle(-0.018, 0, 0.036, 1, 0x16352e);
  paintFrames(painter, [0.13, 0.035], [0.74, 0.185], [0.03, 0.008], [lightGreen, darkRed, ironRed]);
  paintFlower(painter, {
    centre: [0.5, 0.128],
    radius: 0.06,
    petalCount: 8,
    tones: [white, peach, vermilion],
    heart: yellow,
    aspect: DOOR_ASPECT,
  });
}

export function paintPlanks(painter: Painter, random: Random): void {
  const plankCount = 6;
  const width = 1 / plankCount;
  for (let plank = 0; plank < plankCount; plank++) {
    const tone = random(0.82, 0.97);
    painter.fillRectangle(plank * width, 0, width, 1, getGrey(tone));
    for (let streak = 0; streak < 4; streak++) {
      painter.fillRectangle(
        (plank + random(0, 0.9)) * width,
        random(),
        random(0.004, 0.012),
        random(0.2, 0.5),
        getGrey(tone - 0.05),
      );
    }
    painter.fillRectangle(plank * width, 0, 0.006, 1, getGrey(0.55));
    painter.fillRectangle(plank * width, random(), width, 0.006, getGrey(0.6));
  }
}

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
    tones: [getGrey(0.95)],
    heart: getGrey(0.6),
  });
}

/** A sheet of paper with columns of brush marks and a red seal. */
export function paintNotice(painter: Painter, random: Random): void {
  painter.clearAll(0xfaf3e0);
  for (let x = 0.82; x > 0.2; x -= 0.15) {
    const end = random(0.1, 0.45);
    for (let y = 0.88; y > end; y -= 0.075) {
      for (let stroke = 0; stroke < 2; stroke++) {
        const height = y + random(-0.022, 0.022);
        painter.strokeLine(
          [x - 0.035, height],
          [x + 0.035, height + 0.008],
          0.011,
          0.006,
          0x4a443f,
        );
        painter.strokeLine(
          [x + random(-0.02, 0.02), y + 0.026],
          [x + random(-0.04, 0.04), y - 0.026],
          0.014,
          0.005,
          0x4a443f,
        );
      }
    }
  }
  paintFrames(painter, [0.1, 0.07], [0.13, 0.09], [0.018, 0.012], [vermilion, white, vermilion]);
}

/** The name boards' characters in a grid. `runs` alternates blank and inked pixels, row by row. */
export function paintGlyphs(painter: Painter): void {
  const pixel = 1 / PATTERN_SIZE;
  painter.fillAll(ink);
  let offset = 0;
  nameBoardGlyphs.runs.forEach((length, index) => {
    if (index % 2 === 1) {
      painter.fillRectangle(
        (offset % PATTERN_SIZE) * pixel,
        Math.floor(offset / PATTERN_SIZE) * pixel,
        length * pixel,
        pixel,
        0xffe29a,
      );
    }
    offset += length;
  });
}
