import { addGrid } from "../geometry/curvedSurfaces";
import { addDisc } from "../geometry/faces";
import type { MeshBuilder } from "../geometry/meshBuilder";
import { getCellCentres, QUARTER_TURN, sampleRange, type Vector } from "../geometry/vector";
import { addEaves } from "./eaves";
import { addGable, addMainRidge, addSlopeRidges } from "./roofRidges";
import { createRoofSlope, type RoofShape, type RoofSlope, SOFFIT_PITCH } from "./roofSlope";
import { SURFACES } from "./surfaces";

const ROW_SEGMENT_COUNT = 3;
const EAVE_SEGMENT_COUNT = 10;

function addTileBed(mesh: MeshBuilder, shape: RoofShape, slope: RoofSlope): void {
  const insets = [0, shape.hipDepth / 2, shape.hipDepth];
  if (slope.topInset > shape.hipDepth)
    insets.push((shape.hipDepth + slope.topInset) / 2, slope.topInset);
  const rows = insets.map((inset) =>
    sampleRange(EAVE_SEGMENT_COUNT, (fraction) =>
      slope.getTilePoint((2 * fraction - 1) * slope.getHalfLengthAt(inset), inset, -0.02),
    ),
  );
  addGrid(mesh, rows, SURFACES.tileBed, { repeat: [1, slope.topInset] });
}

/** Raised rows of cover tiles, each closed by a round end tile. */
function addTileRows(mesh: MeshBuilder, shape: RoofShape, slope: RoofSlope): void {
  const radius = shape.rowSpacing * 0.27;
  const fullLength = shape.depth / 2 + shape.overhang;
  for (const along of getCellCentres(
    2 * slope.halfLength,
    Math.round((2 * slope.halfLength) / shape.rowSpacing),
  )) {
    const length = slope.getRowLength(along);
    const rows = sampleRange(
      Math.ceil(ROW_SEGMENT_COUNT * (length / fullLength)),
      (fraction): Vector[] => {
        const point = slope.getTilePoint(along, fraction * length, -0.03);
        return [
          [point[0] - radius, point[1], point[2]],
          [point[0], point[1] + 1.7 * radius, point[2]],
          [point[0] + radius, point[1], point[2]],
        ];
      },
    );
    addGrid(mesh, rows, SURFACES.coverTile, { repeat: [1, length] });
    addDisc(mesh, slope.getTilePoint(along, -0.02, radius * 0.4), radius, 6, SURFACES.tileEnd);
  }
}

/** Rests the roof on a frame whose top is at `frameHeight`. */
export function addRoof(mesh: MeshBuilder, shape: RoofShape, frameHeight: number): void {
  const y = frameHeight - shape.overhang * SOFFIT_PITCH + shape.rowSpacing;
  for (let side = 0; side < 4; side++) {
    const isHip = side % 2 === 1;
    const slope = createRoofSlope(shape, isHip);
    mesh.withPlacement({ y, yaw: side * QUARTER_TURN }, () => {
      addTileBed(mesh, shape, slope);
      addTileRows(mesh, shape, slope);
      addEaves(mesh, shape, slope, EAVE_SEGMENT_COUNT);
      if (isHip) addGable(mesh, shape);
      else addSlopeRidges(mesh, shape, slope);
      if (side === 0) addMainRidge(mesh, shape, slope);
    });
  }
}
