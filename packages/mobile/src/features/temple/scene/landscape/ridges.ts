import type { BufferGeometry } from "three";

import { createRandom } from "../../lib/createRandom";
import { lerp } from "../../lib/interpolation";
import { createInterleavedGeometry } from "../geometry/interleavedGeometry";
import { FULL_TURN } from "../geometry/vector";

const SEGMENT_COUNT = 180;
const PEAK_FREQUENCIES = [3, 7, 13, 29];
/** From near to far. Mountains stand high behind the hall and step down into the southern valley. */
const RIDGES = [
  { radius: 150, northHeight: 56, southHeight: -2, haze: 0.3 },
  { radius: 210, northHeight: 98, southHeight: 10, haze: 0.48 },
  { radius: 290, northHeight: 150, southHeight: 28, haze: 0.64 },
  { radius: 400, northHeight: 205, southHeight: 60, haze: 0.78 },
];
const FOOT_Y = -90;
/** Mist hides a ridge this far below its crest, as a share of its radius. */
const VISIBLE_DEPTH = 0.17;

/** Rings of mountain silhouettes. `haze` holds the layer's haze and the depth below its crest. */
export function createRidgeGeometry(): BufferGeometry {
  const random = createRandom(41);
  const values: number[] = [];
  const indices: number[] = [];
  RIDGES.forEach(({ radius, northHeight, southHeight, haze }, ridge) => {
    const phases = PEAK_FREQUENCIES.map(() => random(0, FULL_TURN));
    for (let segment = 0; segment <= SEGMENT_COUNT; segment++) {
      const angle = (segment / SEGMENT_COUNT) * FULL_TURN;
      const northness = ((1 - Math.cos(angle)) / 2) ** 1.5;
      const relief = PEAK_FREQUENCIES.reduce(
        (sum, frequency, index) =>
          sum + (0.66 - Math.hypot(Math.sin(angle * frequency + phases[index]!), 0.2)) / frequency,
        0,
      );
      const peakHeight = relief * radius * lerp(0.2, 0.42, northness);
      const crestY = lerp(southHeight, northHeight, northness) + peakHeight;
      const x = Math.sin(angle) * radius;
      const z = Math.cos(angle) * radius;
      const getDepth = (y: number) =>
        (crestY - peakHeight * 0.6 - y) / (radius * VISIBLE_DEPTH * lerp(0.5, 1.2, northness));
      values.push(x, crestY, z, haze, getDepth(crestY), x, FOOT_Y, z, haze, getDepth(FOOT_Y));
      const crest = 2 * (ridge * (SEGMENT_COUNT + 1) + segment);
      if (segment < SEGMENT_COUNT)
        indices.push(crest, crest + 2, crest + 1, crest + 1, crest + 2, crest + 3);
    }
  });
  return createInterleavedGeometry({ position: 3, haze: 2 }, values, indices);
}
