import { addPanel, getRectangleUvs } from "../geometry/faces";
import type { MeshBuilder } from "../geometry/meshBuilder";
import type { Vector } from "../geometry/vector";
import { createSurface, SURFACES } from "./surfaces";

const LEAF_ASPECT = 3.8;
/** Walls darken towards the eaves. */
const EAVE_SHADING = [1, 1, 0.78, 0.78];

export function addLatticeDoors(mesh: MeshBuilder, x: number, width: number, height: number): void {
  const leafCount = Math.round((width / height) * LEAF_ASPECT);
  addPanel(mesh, [x, 0, 0], [width, height], SURFACES.latticeDoor, {
    uvs: getRectangleUvs(0, 0, leafCount, 1),
    brightness: EAVE_SHADING,
  });
}

/** Bays alternate between two paintings, mirrored about the middle of the wall. */
export function addMuralWall(mesh: MeshBuilder, x: number, width: number, height: number): void {
  const pattern = Math.round(x / width) % 2 === 0 ? "mountainMural" : "lotusMural";
  addPanel(mesh, [x, 0, 0], [width, height], createSurface(pattern), {
    uvs: getRectangleUvs(0, 0, x < 0 ? -1 : 1, 1),
    brightness: EAVE_SHADING,
  });
}

/** A row of carved panels, each about twice as wide as it is tall. */
export function addCarvedPanels(
  mesh: MeshBuilder,
  base: Vector,
  width: number,
  height: number,
): void {
  addPanel(mesh, base, [width, height], SURFACES.carvedPanel, {
    uvs: getRectangleUvs(0, 0, Math.round(width / height / 2), 1),
  });
}
