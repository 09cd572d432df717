import type { Random } from "../../lib/createRandom";
import { dimColor, getGrey, type HexColor, mixColors } from "../color";
import { FULL_TURN, type Pair, sampleRange } from "../geometry/vector";
import type { Painter } from "./painter";

const WARM_STONE = 0xfff1dc;
const COOL_STONE = 0xe9eef0;

function getRandomStoneColor(random: Random, minBrightness: number): HexColor {
  return dimColor(mixColors(WARM_STONE, COOL_STONE, random()), random(minBrightness, 1));
}

function paintSpeckles(painter: Painter, random: Random, count: number): void {
  for (let index = 0; index < count; index++) {
    painter.fillRectangle(
      random(),
      random(),
      random(0.003, 0.01),
      0.005,
      getGrey(random(0.7, 0.95)),
    );
  }
}

/** Calls `paintStone` for each stone of courses that tile in both directions. */
function forEachStone(
  random: Random,
  courseCount: number,
  stonesPerCourse: number,
  paintStone: (corner: Pair, size: Pair) => void,
): void {
  for (let course = 0; course < courseCount; course++) {
    const shift = ((course % 2) * 0.5 + random(0, 0.2)) / stonesPerCourse;
    const joints = sampleRange(
      stonesPerCourse,
      (fraction) => shift + fraction + (fraction % 1 ? random(-0.28, 0.28) / stonesPerCourse : 0),
    );
    joints
      .slice(1)
      .forEach((right, index) =>
        paintStone(
          [joints[index]!, course / courseCount],
          [right - joints[index]!, 1 / courseCount],
        ),
      );
  }
}

export function paintGranite(painter: Painter, random: Random): void {
  painter.fillAll(getGrey(0.92));
  for (let index = 0; index < 150; index++) {
    const radius = 0.07 * (1 - index / 170);
    painter.fillEllipse(
      random(),
      random(),
      radius * random(1, 1.8),
      radius,
      mixColors(0xf4f0e8, 0xdfdfd8, random()),
    );
  }
  paintSpeckles(painter, random, 900);
}

/** Dressed blocks, for terraces and paving. */
export function paintAshlar(painter: Painter, random: Random): void {
  const joint = 0.007;
  painter.fillAll(0x84846c);
  forEachStone(random, 6, 3, ([x, y], [width, height]) => {
    const tone = getRandomStoneColor(random, 0.84);
    painter.fillRectangle(x, y, width - joint, height - joint, tone);
    painter.fillRectangle(
      x + joint,
      y,
      width - 2 * joint,
      height - 2 * joint,
      dimColor(tone, 0.95),
    );
    for (let stain = 0; stain < 5; stain++) {
      painter.fillEllipse(
        x + width * random(0.25, 0.75),
        y + height * random(0.25, 0.7),
        width * random(0.08, 0.22),
        height * random(0.08, 0.2),
        dimColor(tone, random(0.91, 0.97)),
      );
    }
  });
  paintSpeckles(painter, random, 600);
}

/** Field stones bedded in clay. */
export function paintRubble(painter: Painter, random: Random): void {
  painter.fillAll(0x8f7a5c);
  forEachStone(random, 7, 5, ([x, y], [width, height]) => {
    const tone = getRandomStoneColor(random, 0.68);
    const lift = random(-0.12, 0.12);
    const outline = sampleRange(9, (turn): Pair => {
      const squareness = random(0.44, 0.52) + 0.1 * Math.abs(Math.sin(2 * turn * FULL_TURN));
      return [Math.cos(turn * FULL_TURN) * squareness, Math.sin(turn * FULL_TURN) * squareness];
    }).slice(1);
    const paintLayer = (scale: number, offset: number, color: HexColor) =>
      painter.fillPolygon(
        outline.map((point) => [
          x + width * (0.5 + point[0] * scale),
          y + height * (0.5 + lift + offset + point[1] * scale),
        ]),
        color,
      );
    paintLayer(1, -0.07, 0x5a4e3e);
    paintLayer(0.96, 0, dimColor(tone, 0.84));
    paintLayer(0.8, 0.07, tone);
  });
}

export function paintBark(painter: Painter, random: Random): void {
  painter.fillAll(getGrey(0.6));
  forEachStone(random, 5, 8, ([x, y], [width, height]) => {
    painter.fillEllipse(
      x + width / 2,
      y + random(0, height),
      width * 0.52,
      height * 0.66,
      getGrey(random(0.76, 1)),
    );
  });
}

/** Two brightness maps in one pattern: red for gravel and green for grass. Mid grey is neutral. */
export function paintGroundGrain(painter: Painter, random: Random): void {
  painter.fillAll(0x808080);
  for (let index = 0; index < 700; index++) {
    const x = random();
    const y = random();
    painter.fillPolygon(
      [
        [x, y],
        [x + 0.016, y],
        [x + random(-0.02, 0.035), y + random(0.02, 0.045)],
      ],
      mixColors(0x802080, 0x80f080, random()),
    );
  }
  for (let index = 0; index < 1100; index++) {
    const radius = 0.003 + 0.007 * random() ** 4;
    painter.fillEllipse(
      random(),
      random(),
      radius * 1.3,
      radius,
      mixColors(0x108080, 0xf08080, random()),
    );
  }
}
