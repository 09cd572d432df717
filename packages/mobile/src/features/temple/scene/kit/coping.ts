import { addBox } from "../geometry/boxes";
import { addGrid } from "../geometry/curvedSurfaces";
import { addFace, addPanel, getRectangleUvs } from "../geometry/faces";
import type { MeshBuilder } from "../geometry/meshBuilder";
import type { Vector } from "../geometry/vector";
import { SURFACES } from "./surfaces";

const ROW_SPACING = 0.22;
const EDGE_HEIGHT = 0.09;

/** A small tiled roof along x, for a wall or a signboard. Its eaves are at height `y`. */
export function addCoping(mesh: MeshBuilder, y: number, length: number, span: number): void {
  const x = length / 2;
  const z = span / 2;
  const rise = span * 0.36 + EDGE_HEIGHT;
  const rowCount = Math.round(length / ROW_SPACING);
  const getLine = (height: number, depth: number): Vector[] => [
    [-x, height, depth],
    [x, height, depth],
  ];
  for (const yaw of [0, Math.PI]) {
    mesh.withPlacement({ y, yaw }, () => {
      addGrid(mesh, [getLine(EDGE_HEIGHT, z), getLine(rise, 0)], SURFACES.roofTiles, {
        repeat: [rowCount, 1],
      });
      addPanel(mesh, [0, 0, z], [length, EDGE_HEIGHT], SURFACES.tileEnd, {
        uvs: getRectangleUvs(0, 0, 2 * rowCount, 1),
      });
      addFace(
        mesh,
        [
          [-x, 0, 0],
          [x, 0, 0],
          [x, 0, z],
          [-x, 0, z],
        ],
        SURFACES.darkTimber,
      );
      addFace(
        mesh,
        [
          [x, 0, z],
          [x, 0, -z],
          [x, EDGE_HEIGHT, -z],
          [x, rise, 0],
          [x, EDGE_HEIGHT, z],
        ],
        SURFACES.granite,
      );
    });
  }
  addBox(mesh, [0, y + rise - 0.06, 0], [length + 0.06, 0.16, 0.15], SURFACES.ridgeTile);
}
