import type { Random } from "../../lib/createRandom";
import { getGrey, mixColors } from "../color";
import { FULL_TURN, type Pair } from "../geometry/vector";
import { getPolarPoint, paintFan } from "./motifs";
import type { Painter } from "./painter";

const NEEDLES = { shaded: 0x24483c, sunlit: 0x86ab5c };

/** A flat-bottomed cloud of needle tufts, for a sprite twice as wide as it is tall. */
export function paintPineBough(painter: Painter, random: Random): void {
  const tuftsPerRow = [8, 12, 12, 10, 8, 5];
  painter.clearAll(mixColors(NEEDLES.shaded, NEEDLES.sunlit, 0.45));
  painter.fillEllipse(0.5, 0.42, 0.33, 0.22, NEEDLES.shaded);
  tuftsPerRow.forEach((tuftCount, row) => {
    for (let tuft = 0; tuft < tuftCount; tuft++) {
      const offset = (tuft - (tuftCount - 1) / 2) * 0.07 + random(-0.02, 0.02);
      const centre: Pair = [
        0.5 + offset,
        0.2 + row * 0.11 - offset * offset * 0.5 + random(-0.05, 0.05),
      ];
      const tone = mixColors(NEEDLES.shaded, NEEDLES.sunlit, (row + random(0, 1.6)) / 6.6);
      paintFan(
        painter,
        {
          centre,
          radius: random(0.13, 0.18),
          bladeCount: 8,
          heading: offset * 1.4,
          spread: 3,
          bladeWidth: 0.024,
          aspect: 2,
        },
        tone,
      );
    }
  });
}

/** A round spray of five-pointed leaves in grey, tinted for each tree. */
export function paintLeaves(painter: Painter, random: Random): void {
  const leafCount = 130;
  painter.clearAll(getGrey(0.8));
  for (let leaf = 0; leaf < leafCount; leaf++) {
    const centre = getPolarPoint([0.5, 0.5], random(0, FULL_TURN), 0.41 * random() ** 0.6);
    const tone = getGrey(0.5 + 0.3 * centre[1] + 0.22 * (leaf / leafCount));
    paintFan(
      painter,
      {
        centre,
        radius: random(0.05, 0.075),
        bladeCount: 5,
        heading: random(2, 4.3),
        spread: 3.7,
        bladeWidth: 0.024,
      },
      tone,
    );
  }
}

/** A dense mound of small leaves in grey: a shrub, or the crown of a distant broadleaf tree. */
export function paintLeafMound(painter: Painter, random: Random): void {
  const lobes: Pair[] = [
    [0.5, 0.72],
    [0.3, 0.58],
    [0.7, 0.56],
    [0.5, 0.46],
    [0.23, 0.33],
    [0.77, 0.32],
    [0.5, 0.25],
  ];
  painter.clearAll(getGrey(0.7));
  for (const lobe of lobes) {
    painter.fillEllipse(lobe[0], lobe[1], 0.17, 0.17, getGrey(0.36 + 0.4 * lobe[1]));
    for (let leaf = 0; leaf < 90; leaf++) {
      const point = getPolarPoint(lobe, random(0, FULL_TURN), 0.2 * random() ** 0.4);
      painter.fillEllipse(
        point[0],
        point[1],
        0.021,
        0.014,
        getGrey(0.42 + 0.4 * lobe[1] + (point[1] - lobe[1]) * 0.95 + random(0, 0.09)),
      );
    }
  }
}

/** A whole red pine, for the forest beyond the grounds. */
export function paintDistantPine(painter: Painter, random: Random): void {
  const trunk: Pair[] = [
    [0.5, 0.02],
    [0.53, 0.25],
    [0.47, 0.48],
    [0.52, 0.68],
    [0.5, 0.86],
  ];
  const boughs: Pair[] = [
    [0.72, 0.4],
    [0.24, 0.47],
    [0.76, 0.56],
    [0.48, 0.58],
    [0.27, 0.65],
    [0.66, 0.72],
    [0.38, 0.78],
    [0.53, 0.86],
  ];
  painter.clearAll(mixColors(NEEDLES.shaded, NEEDLES.sunlit, 0.3));
  trunk
    .slice(1)
    .forEach((end, index) =>
      painter.strokeLine(
        trunk[index]!,
        end,
        0.05 - index * 0.009,
        0.041 - index * 0.009,
        mixColors(0x57423a, 0x9c5a3c, index / 3),
      ),
    );
  for (const bough of boughs) {
    painter.strokeLine([0.5, bough[1] - 0.07], bough, 0.016, 0.008, 0x744632);
    painter.fillEllipse(bough[0], bough[1] + 0.02, 0.15, 0.035, NEEDLES.shaded);
    for (let tuft = 0; tuft < 26; tuft++) {
      const height = tuft / 26;
      const centre: Pair = [
        bough[0] + random(-0.18, 0.18) * (1 - 0.6 * height * height),
        bough[1] - 0.01 + height * 0.085,
      ];
      paintFan(
        painter,
        { centre, radius: 0.042, bladeCount: 5, heading: 0, spread: 3, bladeWidth: 0.013 },
        mixColors(NEEDLES.shaded, NEEDLES.sunlit, height * 0.8),
      );
    }
  }
}
