import { createRandom } from "../../lib/createRandom";
import { lerp } from "../../lib/interpolation";
import { createInterleavedGeometry } from "../geometry/interleavedGeometry";
import { FULL_TURN } from "../geometry/vector";
import type { BufferGeometry } from "../three";

const SEGMENT_COUNT = 200;
const PEAK_FREQUENCIES = [2.5, 5.5, 11.5, 24];
/** From near to far. Mountains stand high behind the hall and step down into the southern valley. */
const RIDGES = [
  { radius: 150, northHeight: 66, southHeight: -2, haze: 0.26 },
  { radius: 210, northHeight: 110, southHeight: 10, haze: 0.42 },
  { radius: 290, northHeight: 172, southHeight: 28, haze: 0.58 },
  { radius: 400, northHeight: 255, southHeight: 60, haze: 0.74 },
];
/** The nearest ridge reaches down behind the terrain, which is lowest in the south. */
const NEAREST_FOOT_SLOPE = { north: 0, south: -0.5 };
/** Each other ridge ends this far below the skyline in front of it, as a slope, to limit overdraw. */
const SKYLINE_OVERLAP = 0.08;
/** Mist hides a ridge this far below its crest, as a fraction of its radius. */
const VISIBLE_DEPTH = 0.17;

/** Rings of mountain silhouettes. `haze` holds the layer's haze and the depth below its crest. */
export function createRidgeGeometry(): BufferGeometry {
  const random = createRandom(44);
  const values: number[] = [];
  const indices: number[] = [];
  const skylineSlopes: number[] = [];
  RIDGES.forEach(({ radius, northHeight, southHeight, haze }, ridge) => {
    const phases = PEAK_FREQUENCIES.map(() => random(0, FULL_TURN));
    for (let segment = 0; segment <= SEGMENT_COUNT; segment++) {
      const angle = (segment / SEGMENT_COUNT) * FULL_TURN;
      const northWeight = ((1 - Math.cos(angle)) / 2) ** 1.5;
      const relief = PEAK_FREQUENCIES.reduce(
        (sum, frequency, index) =>
          sum + (0.66 - Math.hypot(Math.sin(angle * frequency + phases[index]!), 0.2)) / frequency,
        0,
      );
      const peakHeight = relief * radius * lerp(0.18, 0.3, northWeight);
      const crestY = lerp(southHeight, northHeight, northWeight) + peakHeight;
      const x = Math.sin(angle) * radius;
      const z = Math.cos(angle) * radius;
      const getDepth = (y: number) =>
        (crestY - peakHeight * 0.6 - y) / (radius * VISIBLE_DEPTH * lerp(0.5, 1.2, northWeight));
      const skylineSlope =
        skylineSlopes[segment] ??
        lerp(NEAREST_FOOT_SLOPE.south, NEAREST_FOOT_SLOPE.north, northWeight);
      const footY = Math.min((skylineSlope - SKYLINE_OVERLAP) * radius, crestY);
      skylineSlopes[segment] = Math.max(skylineSlope, crestY / radius);
      values.push(x, crestY, z, haze, getDepth(crestY), x, footY, z, haze, getDepth(footY));
      const crest = 2 * (ridge * (SEGMENT_COUNT + 1) + segment);
      if (segment < SEGMENT_COUNT)
        indices.push(crest, crest + 2, crest + 1, crest + 1, crest + 2, crest + 3);
    }
  });
  return createInterleavedGeometry({ position: 3, haze: 2 }, values, indices);
}
