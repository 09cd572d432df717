import type { Random } from "../../lib/createRandom";
import { mixColors } from "../color";
import type { Pair } from "../geometry/vector";
import { getPolarPoint, paintFan, paintFlower } from "./motifs";
import type { Painter } from "./painter";

export function paintGrass(painter: Painter, random: Random): void {
  const bladeCount = 22;
  painter.clearAll(0x7d9c50);
  for (let blade = 0; blade < bladeCount; blade++) {
    const lean = random(-0.46, 0.46);
    const height = random(0.6, 0.95) - Math.abs(lean) * 0.7;
    const bend: Pair = [0.5 + lean * 0.6, height * 0.65];
    const tone = mixColors(0x587c40, 0xa9bd66, blade / bladeCount);
    const foot = 0.5 + lean * 0.35;
    painter.fillPolygon(
      [
        [foot - 0.014, 0.03],
        [foot + 0.014, 0.03],
        [bend[0] + 0.016, bend[1]],
        [0.5 + lean, height],
        [bend[0] - 0.016, bend[1]],
      ],
      tone,
    );
  }
}

/** A dome of white blooms over dark leaves, tinted for each pot. */
export function paintChrysanthemums(painter: Painter, random: Random): void {
  painter.clearAll(0xb8b898);
  paintFan(
    painter,
    { centre: [0.5, 0.3], radius: 0.44, bladeCount: 16, heading: 0, spread: 4.4, bladeWidth: 0.12 },
    0x4a7a4a,
  );
  painter.fillEllipse(0.5, 0.26, 0.3, 0.2, 0x3c6640);
  for (let bloom = 0; bloom < 70; bloom++) {
    const centre = getPolarPoint(
      [0.5, 0.36],
      random(-1.65, 1.65),
      0.5 * Math.sqrt(1 - bloom / 70),
      1.2,
    );
    const tone = mixColors(0xd8b890, 0xffffff, Math.min(centre[1] + random(0, 0.4), 1));
    painter.fillEllipse(centre[0], centre[1] - 0.008, 0.052, 0.062, 0xb08c60);
    painter.fillEllipse(centre[0], centre[1], 0.047, 0.054, tone);
    painter.fillEllipse(centre[0], centre[1], 0.012, 0.014, 0xd09040);
  }
}

/** Gujeolcho, the white and pink wild chrysanthemum of Korean hillsides. */
export function paintWildflowers(painter: Painter, random: Random): void {
  painter.clearAll(0xa9b890);
  for (let stem = 0; stem < 11; stem++) {
    const centre: Pair = [random(0.12, 0.88), 0.88 - stem * 0.045];
    painter.strokeLine([0.35 + centre[0] * 0.3, 0.03], centre, 0.022, 0.012, 0x5a8044);
    paintFlower(painter, {
      centre,
      radius: random(0.06, 0.085),
      petalCount: 7,
      colors: [mixColors(0xffffff, 0xf2b3d0, random() ** 2)],
      centreColor: 0xf0c040,
    });
  }
  paintFan(
    painter,
    { centre: [0.5, 0.06], radius: 0.4, bladeCount: 9, heading: 0, spread: 2.4, bladeWidth: 0.035 },
    0x62884a,
  );
}
