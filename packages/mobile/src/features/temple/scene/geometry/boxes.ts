import { addFace } from "./faces";
import type { MeshBuilder, Surface } from "./meshBuilder";
import { addScaled, getPerpendicular, type Pair, subtract, UP, type Vector } from "./vector";

type BoxOptions = {
  /** Width and depth at the top, for a tapered or flared block. */
  topSize?: Pair;
  /** Null omits a face that cannot be seen. */
  top?: Surface | null;
  bottom?: Surface;
};

/** Sides darken towards the foot, which reads as ambient occlusion. */
const SIDE_SHADING = { brightness: [0.8, 0.8, 1, 1] };

function getCorners(base: Vector, y: number, width: number, depth: number): Vector[] {
  const west = base[0] - width / 2;
  const north = base[2] - depth / 2;
  return [
    [west, y, north + depth],
    [west + width, y, north + depth],
    [west + width, y, north],
    [west, y, north],
  ];
}

/** `base` is the centre of the underside, which is omitted unless `options.bottom` is set. */
export function addBox(
  mesh: MeshBuilder,
  base: Vector,
  size: Vector,
  surface: Surface,
  options: BoxOptions = {},
): void {
  const { topSize = [size[0], size[2]], top = surface, bottom } = options;
  const lower = getCorners(base, base[1], size[0], size[2]);
  const upper = getCorners(base, base[1] + size[1], topSize[0], topSize[1]);
  for (let side = 0; side < 4; side++) {
    const next = (side + 1) % 4;
    addFace(mesh, [lower[side]!, lower[next]!, upper[next]!, upper[side]!], surface, SIDE_SHADING);
  }
  if (top) addFace(mesh, upper, top);
  if (bottom) addFace(mesh, lower.reverse(), bottom);
}

/** Faces without a surface are omitted. `end` closes the far end. */
export type BeamStyle = {
  width: number;
  height: number;
  side: Surface;
  top?: Surface;
  bottom?: Surface;
  end?: Surface;
};

/** A squared timber along any line that is not vertical. */
export function addBeam(mesh: MeshBuilder, from: Vector, to: Vector, style: BeamStyle): void {
  const axis = subtract(to, from);
  const right = getPerpendicular(UP, axis);
  const up = getPerpendicular(axis, right);
  const bottomLeft = addScaled(addScaled(from, right, -style.width / 2), up, -style.height / 2);
  const bottomRight = addScaled(bottomLeft, right, style.width);
  const near = [
    bottomLeft,
    bottomRight,
    addScaled(bottomRight, up, style.height),
    addScaled(bottomLeft, up, style.height),
  ];
  const far = near.map((corner) => addScaled(corner, axis));
  [style.bottom, style.side, style.top, style.side].forEach((surface, index) => {
    const next = (index + 1) % 4;
    if (surface) addFace(mesh, [far[index]!, near[index]!, near[next]!, far[next]!], surface);
  });
  if (style.end) addFace(mesh, far, style.end);
}
