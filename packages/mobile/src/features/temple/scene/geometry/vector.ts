// Tuples are read by index here: array destructuring is slow without a JIT.

/** x east, y up, z south, in metres. */
export type Vector = readonly [x: number, y: number, z: number];
export type Pair = readonly [number, number];

export const ORIGIN: Vector = [0, 0, 0];
export const UP: Vector = [0, 1, 0];
export const FULL_TURN = 2 * Math.PI;
export const QUARTER_TURN = Math.PI / 2;
/** Successive multiples of this fraction of a turn are spread evenly round a circle. */
export const GOLDEN_ANGLE_TURNS = 0.382;

export function addScaled(origin: Vector, direction: Vector, scale = 1): Vector {
  return [
    origin[0] + direction[0] * scale,
    origin[1] + direction[1] * scale,
    origin[2] + direction[2] * scale,
  ];
}

export function subtract(left: Vector, right: Vector): Vector {
  return [left[0] - right[0], left[1] - right[1], left[2] - right[2]];
}

export function dot(left: Vector, right: Vector): number {
  return left[0] * right[0] + left[1] * right[1] + left[2] * right[2];
}

export function normalize(vector: Vector): Vector {
  const length = Math.sqrt(dot(vector, vector));
  return length < 1e-9 ? UP : [vector[0] / length, vector[1] / length, vector[2] / length];
}

/** The normalized cross product. */
export function getPerpendicular(left: Vector, right: Vector): Vector {
  return normalize([
    left[1] * right[2] - left[2] * right[1],
    left[2] * right[0] - left[0] * right[2],
    left[0] * right[1] - left[1] * right[0],
  ]);
}

export function lerpVectors(from: Vector, to: Vector, fraction: number): Vector {
  return addScaled(from, subtract(to, from), fraction);
}

/** A horizontal unit vector. Angle 0 points south and a quarter turn points east. */
export function getRadial(angle: number): Vector {
  return [Math.sin(angle), 0, Math.cos(angle)];
}

/** Calls `getSample` at `segmentCount` + 1 even fractions from 0 to 1. */
export function sampleRange<Sample>(
  segmentCount: number,
  getSample: (fraction: number, index: number) => Sample,
): Sample[] {
  const samples: Sample[] = [];
  for (let index = 0; index <= segmentCount; index++)
    samples.push(getSample(index / segmentCount, index));
  return samples;
}

/** The centres of `count` equal cells that span `length` around 0. */
export function getCellCentres(length: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => ((index + 0.5) / count - 0.5) * length);
}
