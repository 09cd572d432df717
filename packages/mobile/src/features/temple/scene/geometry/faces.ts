import type { MeshBuilder, Surface } from "./meshBuilder";
import {
  dot,
  FULL_TURN,
  getPerpendicular,
  type Pair,
  sampleRange,
  subtract,
  UP,
  type Vector,
} from "./vector";

type FaceOptions = { uvs?: readonly Pair[]; brightness?: readonly number[] };

export function getRectangleUvs(left: number, bottom: number, right: number, top: number): Pair[] {
  return [
    [left, bottom],
    [right, bottom],
    [right, top],
    [left, top],
  ];
}

const UNIT_UVS = getRectangleUvs(0, 0, 1, 1);
const EAST: Vector = [1, 0, 0];

/** A flat convex polygon. Corners run anticlockwise from the bottom left, as seen from outside. */
export function addFace(
  mesh: MeshBuilder,
  corners: readonly Vector[],
  surface: Surface,
  options?: FaceOptions,
): void {
  const first = mesh.getVertexCount();
  const normal = getPerpendicular(
    subtract(corners[2]!, corners[0]!),
    subtract(corners[corners.length - 1]!, corners[1]!),
  );
  const { tileSize } = surface;
  const uAxis = tileSize && Math.abs(normal[1]) < 0.9 ? getPerpendicular(UP, normal) : EAST;
  const vAxis = tileSize ? getPerpendicular(normal, uAxis) : UP;
  const uvs = options?.uvs ?? UNIT_UVS;
  for (let index = 0; index < corners.length; index++) {
    const corner = corners[index]!;
    const u = tileSize ? dot(corner, uAxis) / tileSize : uvs[index]![0];
    const v = tileSize ? dot(corner, vAxis) / tileSize : uvs[index]![1];
    mesh.addVertex(corner, normal, u, v, surface, options?.brightness?.[index] ?? 1);
    if (index >= 2) mesh.addTriangle(first, first + index - 1, first + index);
  }
}

/** An upright rectangle that faces +z. `base` is the middle of its bottom edge. */
export function addPanel(
  mesh: MeshBuilder,
  base: Vector,
  size: Pair,
  surface: Surface,
  options?: FaceOptions,
): void {
  const left = base[0] - size[0] / 2;
  const right = left + size[0];
  const top = base[1] + size[1];
  addFace(
    mesh,
    [
      [left, base[1], base[2]],
      [right, base[1], base[2]],
      [right, top, base[2]],
      [left, top, base[2]],
    ],
    surface,
    options,
  );
}

/** An upright regular polygon that faces +z. */
export function addDisc(
  mesh: MeshBuilder,
  centre: Vector,
  radius: number,
  sideCount: number,
  surface: Surface,
): void {
  const uvs = sampleRange(sideCount, (turn): Pair => [
    0.5 - Math.sin(turn * FULL_TURN) / 2,
    0.5 + Math.cos(turn * FULL_TURN) / 2,
  ]).slice(1);
  const corners = uvs.map((uv): Vector => [
    centre[0] + (2 * uv[0] - 1) * radius,
    centre[1] + (2 * uv[1] - 1) * radius,
    centre[2],
  ]);
  addFace(mesh, corners, surface, { uvs });
}
