import nameBoardGlyphs from "@/assets/temple/nameBoardGlyphs.json";

import type { Random } from "../../lib/createRandom";
import { PIGMENTS } from "../pigments";
import { paintFrames } from "./motifs";
import { type Painter, PATTERN_SIZE } from "./painter";

const { vermilion, white, ink } = PIGMENTS;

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
