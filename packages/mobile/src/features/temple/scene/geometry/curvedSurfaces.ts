import { addFace } from "./faces";
import type { MeshBuilder, Surface } from "./meshBuilder";
import {
  addScaled,
  FULL_TURN,
  getPerpendicular,
  getRadial,
  type Pair,
  sampleRange,
  subtract,
  type Vector,
} from "./vector";

type GridOptions = {
  /** Repeats of the pattern across the columns and along the rows. */
  repeat?: Pair;
  /** The last column coincides with the first. */
  isClosed?: boolean;
  /** Overrides the surface for one vertex. */
  getSurface?: (rowFraction: number, normal: Vector) => Surface;
};

/** [radius, height] pairs from the bottom up. */
export type Profile = readonly Pair[];

export function scaleProfile(profile: Profile, scale: number): Profile {
  return profile.map((ring): Pair => [ring[0] * scale, ring[1] * scale]);
}

/** A smooth sheet. Seen from outside, columns run left to right and rows bottom to top. */
export function addGrid(
  mesh: MeshBuilder,
  rows: readonly Vector[][],
  surface: Surface,
  options: GridOptions = {},
): void {
  const { repeat = [1, 1], isClosed = false, getSurface } = options;
  const lastRow = rows.length - 1;
  const lastColumn = rows[0]!.length - 1;
  const beforeFirst = isClosed ? lastColumn - 1 : 0;
  const afterLast = isClosed ? 1 : lastColumn;
  let vertex = mesh.getVertexCount();
  for (let rowIndex = 0; rowIndex <= lastRow; rowIndex++) {
    const row = rows[rowIndex]!;
    const below = rows[Math.max(rowIndex - 1, 0)]!;
    const above = rows[Math.min(rowIndex + 1, lastRow)]!;
    const v = rowIndex / lastRow;
    for (let column = 0; column <= lastColumn; column++, vertex++) {
      const left = row[column > 0 ? column - 1 : beforeFirst]!;
      const right = row[column < lastColumn ? column + 1 : afterLast]!;
      const normal = getPerpendicular(
        subtract(right, left),
        subtract(above[column]!, below[column]!),
      );
      mesh.addVertex(
        row[column]!,
        normal,
        (column / lastColumn) * repeat[0],
        v * repeat[1],
        getSurface?.(v, normal) ?? surface,
        1,
      );
      if (rowIndex === lastRow || column === lastColumn) continue;
      mesh.addTriangle(vertex, vertex + 1, vertex + lastColumn + 2);
      mesh.addTriangle(vertex, vertex + lastColumn + 2, vertex + lastColumn + 1);
    }
  }
}

/** One flat side faces +z. */
function revolveProfile(base: Vector, profile: Profile, sideCount: number): Vector[][] {
  const radials = sampleRange(sideCount, (turn) => getRadial((turn - 0.5 / sideCount) * FULL_TURN));
  return profile.map((ring) =>
    radials.map((radial): Vector => [
      base[0] + radial[0] * ring[0],
      base[1] + ring[1],
      base[2] + radial[2] * ring[0],
    ]),
  );
}

export function addLathe(
  mesh: MeshBuilder,
  base: Vector,
  profile: Profile,
  sideCount: number,
  surface: Surface,
  options?: GridOptions,
): void {
  addGrid(mesh, revolveProfile(base, profile, sideCount), surface, { ...options, isClosed: true });
}

/** A lathe with flat sides and sharp edges, for cut stone. */
export function addFacetedLathe(
  mesh: MeshBuilder,
  base: Vector,
  profile: Profile,
  sideCount: number,
  surface: Surface,
): void {
  const rings = revolveProfile(base, profile, sideCount);
  for (let index = 1; index < rings.length; index++) {
    const lower = rings[index - 1]!;
    const upper = rings[index]!;
    for (let side = 0; side < sideCount; side++)
      addFace(mesh, [lower[side]!, lower[side + 1]!, upper[side + 1]!, upper[side]!], surface);
  }
}

/** `flattening` scales the section at right angles to the x axis. */
type Tube = {
  path: readonly Vector[];
  radii: readonly number[];
  sideCount: number;
  flattening?: number;
};

export function addTube(
  mesh: MeshBuilder,
  { path, radii, sideCount, flattening = 1 }: Tube,
  surface: Surface,
  options?: GridOptions,
): void {
  const radials = sampleRange(sideCount, (turn) => getRadial(turn * FULL_TURN));
  // Carried from ring to ring, so the tube does not twist. Skewed so that no path is parallel to it.
  let across: Vector = [1, 0.001, 0.002];
  const rings = path.map((centre, index) => {
    const tangent = subtract(
      path[Math.min(index + 1, path.length - 1)]!,
      path[Math.max(index - 1, 0)]!,
    );
    const front = getPerpendicular(across, tangent);
    across = getPerpendicular(tangent, front);
    const radius = radii[index]!;
    return radials.map((radial) =>
      addScaled(
        addScaled(centre, across, radial[0] * radius),
        front,
        radial[2] * radius * flattening,
      ),
    );
  });
  addGrid(mesh, rings, surface, { ...options, isClosed: true });
}
