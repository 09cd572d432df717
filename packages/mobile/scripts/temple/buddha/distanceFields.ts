import { lerp } from "../../../src/features/temple/lib/interpolation";
import type { Vector } from "../../../src/features/temple/scene/geometry/vector";
import { clamp } from "../../../src/lib/clamp";

/** A signed distance field: negative inside the solid. */
export type Field = (x: number, y: number, z: number) => number;

type Joint = readonly [x: number, y: number, z: number, radius: number];

function getLength(x: number, y: number, z: number): number {
  return Math.sqrt(x * x + y * y + z * z);
}

export function createEllipsoid(centre: Vector, radii: Vector): Field {
  return (x, y, z) => {
    const unitX = (x - centre[0]) / radii[0];
    const unitY = (y - centre[1]) / radii[1];
    const unitZ = (z - centre[2]) / radii[2];
    const unitLength = getLength(unitX, unitY, unitZ) + 1e-9;
    return (
      (unitLength * (unitLength - 1)) /
      (getLength(unitX / radii[0], unitY / radii[1], unitZ / radii[2]) + 1e-8)
    );
  };
}

function createTaperedCapsule(from: Joint, to: Joint): Field {
  const axis = [to[0] - from[0], to[1] - from[1], to[2] - from[2]] as const;
  const squaredLength = getLength(...axis) ** 2;
  return (x, y, z) => {
    const along = clamp(
      ((x - from[0]) * axis[0] + (y - from[1]) * axis[1] + (z - from[2]) * axis[2]) / squaredLength,
      0,
      1,
    );
    return (
      getLength(
        x - from[0] - axis[0] * along,
        y - from[1] - axis[1] * along,
        z - from[2] - axis[2] * along,
      ) - lerp(from[3], to[3], along)
    );
  };
}

/** The union of `fields`, with a fillet about `blendRadius` wide where they meet. */
export function blendFields(blendRadius: number, ...fields: Field[]): Field {
  return (x, y, z) => {
    let nearest = Infinity;
    for (const field of fields) {
      const distance = field(x, y, z);
      const overlap = Math.max(blendRadius - Math.abs(nearest - distance), 0);
      const fillet = overlap > 0 ? (overlap * overlap) / (4 * blendRadius) : 0;
      nearest = Math.min(nearest, distance) - fillet;
    }
    return nearest;
  };
}

export function createLimb(...joints: Joint[]): Field {
  return blendFields(
    0,
    ...joints.slice(1).map((joint, index) => createTaperedCapsule(joints[index]!, joint)),
  );
}

export function carveField(blendRadius: number, solid: Field, cutter: Field): Field {
  const outside = blendFields(blendRadius, (x, y, z) => -solid(x, y, z), cutter);
  return (x, y, z) => -outside(x, y, z);
}

/** Repeats the +x half of `field` on the -x side. */
export function mirrorField(field: Field): Field {
  return (x, y, z) => field(Math.abs(x), y, z);
}
