import type { Vector } from "../geometry/vector";

/** A hip-and-gable roof (paljak) over a frame of `width` by `depth`. */
export type RoofShape = {
  width: number;
  depth: number;
  overhang: number;
  /** From the eave to the ridge. */
  rise: number;
  cornerLift: number;
  /** How far in from the side eaves the gables stand. */
  hipDepth: number;
  /** The distance between tile rows, which also sizes ridges and rafters. */
  rowSpacing: number;
};

/** One of the four slopes, facing +z. `along` follows the eave and `inset` climbs from it. */
export type RoofSlope = ReturnType<typeof createRoofSlope>;

export const SOFFIT_PITCH = 0.2;

/** The fraction of the rise that is quadratic, which makes the roof sag. */
const SAG = 0.45;
const CORNER_EXPONENT = 2.5;
const FLARE_PER_LIFT = 0.35;

export function createRoofSlope(shape: RoofShape, isHip: boolean) {
  const { overhang, rise, cornerLift, hipDepth } = shape;
  const ridgeInset = shape.depth / 2 + overhang;
  const halfLength = (isHip ? shape.depth : shape.width) / 2 + overhang;
  const halfSpan = (isHip ? shape.width : shape.depth) / 2 + overhang;
  const topInset = isHip ? hipDepth : ridgeInset;

  /** Corners lift and also flare outwards. Symmetric in x and z, so neighbouring slopes meet. */
  function bendToCorner(along: number, inset: number, height: number): Vector {
    const corner =
      Math.abs((along / halfLength) * (1 - inset / halfSpan)) ** CORNER_EXPONENT * cornerLift;
    const flare = corner * FLARE_PER_LIFT;
    return [along + Math.sign(along) * flare, height + corner, halfSpan - inset + flare];
  }

  return {
    halfLength,
    topInset,
    getHalfLengthAt: (inset: number) => halfLength - Math.min(inset, hipDepth),
    /** A tile row ends at the hip ridge or at the top of the slope. */
    getRowLength: (along: number) =>
      halfLength - Math.abs(along) < hipDepth ? halfLength - Math.abs(along) : topInset,
    getTilePoint(along: number, inset: number, lift = 0): Vector {
      const climb = inset / ridgeInset;
      return bendToCorner(along, inset, rise * climb * (1 - SAG + SAG * climb) + lift);
    },
    getSoffitPoint: (along: number, inset: number, drop: number) =>
      bendToCorner(along, inset, inset * SOFFIT_PITCH - drop),
  };
}
