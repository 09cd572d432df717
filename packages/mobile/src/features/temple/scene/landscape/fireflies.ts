import { FOREST, getStreamZ } from "../../data/sitePlan";
import { createRandom } from "../../lib/createRandom";
import type { Builders } from "../kit/builders";

const FIREFLY_COUNT = 70;

export function addFireflies({ glows }: Builders): void {
  const random = createRandom(61);
  for (let index = 0; index < FIREFLY_COUNT; index++) {
    const x = FOREST.x + random(-0.5, 0.5) * FOREST.width;
    glows.addSprite({
      centre: [x, random(0.2, 1.8), getStreamZ(x) + random(-4, 8)],
      width: 0.16,
      height: 0.16,
      color: 0xf0ff90,
      glow: 1.6,
      sway: 0.9,
    });
  }
}
