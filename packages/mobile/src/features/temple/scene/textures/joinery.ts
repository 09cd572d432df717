import type { Random } from "../../lib/createRandom";
import { getGrey } from "../color";
import { PIGMENTS } from "../pigments";
import { paintFlower, paintFrames } from "./motifs";
import { type Painter } from "./painter";

const { green, darkGreen, lightGreen, ironRed, darkRed, vermilion, peach, yellow, white } =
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
    colors: [white, peach, vermilion],
    centreColor: yellow,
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
