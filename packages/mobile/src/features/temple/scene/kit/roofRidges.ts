import { SIDES } from "../../data/sitePlan";
import { lerp } from "../../lib/interpolation";
import { addBeam } from "../geometry/boxes";
import { addGrid } from "../geometry/curvedSurfaces";
import { addDisc, addFace } from "../geometry/faces";
import type { MeshBuilder } from "../geometry/meshBuilder";
import {
  addScaled,
  FULL_TURN,
  getPerpendicular,
  sampleRange,
  subtract,
  UP,
  type Vector,
} from "../geometry/vector";
import { createRoofSlope, type RoofShape, type RoofSlope } from "./roofSlope";
import { SURFACES } from "./surfaces";

/** Stacked tiles on a line of white plaster, ending in an upright tile (mangwa). */
function addRidge(mesh: MeshBuilder, path: Vector[], height: number, footDepth: number): void {
  const end = path[path.length - 1]!;
  const right = getPerpendicular(subtract(end, path[0]!), UP);
  const getLine = (across: number, lift: number) =>
    path.map((point) => addScaled(addScaled(point, right, across * height), UP, lift * height));
  const foot = -footDepth / height;
  addGrid(mesh, [getLine(0.36, foot), getLine(0.36, 0.3)], SURFACES.ridgeTile);
  addGrid(mesh, [getLine(0.36, 0.3), getLine(0.36, 0.44)], SURFACES.plaster);
  addGrid(
    mesh,
    [
      getLine(0.36, 0.44),
      getLine(0.3, 0.95),
      getLine(0, 1.15),
      getLine(-0.3, 0.95),
      getLine(-0.36, 0.44),
    ],
    SURFACES.tileBed,
    { repeat: [1, 4] },
  );
  addGrid(mesh, [getLine(-0.36, 0.44), getLine(-0.36, 0.3)], SURFACES.plaster);
  addGrid(mesh, [getLine(-0.36, 0.3), getLine(-0.36, foot)], SURFACES.ridgeTile);

  const outline = [
    [0.38, foot],
    [-0.38, foot],
    [-0.42, 1.1],
    [0, 1.55],
    [0.42, 1.1],
  ] as const;
  const corners = outline.map(([across, lift]) =>
    addScaled(addScaled(end, right, across * height), UP, lift * height),
  );
  const uvs = outline.map(
    ([across, lift]) => [0.5 + across, Math.max(lift - 0.35, 0) * 0.85] as const,
  );
  addFace(mesh, corners, SURFACES.tileEnd, { uvs });
  addFace(mesh, corners.reverse(), SURFACES.ridgeTile, { uvs });
}

/** Built as two halves that rise from the middle. */
export function addMainRidge(mesh: MeshBuilder, shape: RoofShape, slope: RoofSlope): void {
  const endLift = shape.cornerLift * 0.42;
  for (const side of SIDES) {
    const path = sampleRange(4, (fraction): Vector => [
      side * fraction * (slope.getHalfLengthAt(slope.topInset) + 0.12),
      shape.rise + endLift * fraction ** 2,
      0,
    ]);
    addRidge(mesh, path, shape.rowSpacing * 1.25, endLift + 0.2);
  }
}

/** On each side, one ridge comes down the gable's edge and another runs on to the corner. */
export function addSlopeRidges(mesh: MeshBuilder, shape: RoofShape, slope: RoofSlope): void {
  const gableX = slope.getHalfLengthAt(slope.topInset);
  for (const side of SIDES) {
    const gablePath = sampleRange(3, (fraction) =>
      slope.getTilePoint(
        side * gableX,
        lerp(slope.topInset, shape.hipDepth * 0.82, fraction),
        0.06,
      ),
    );
    const hipPath = sampleRange(4, (fraction) => {
      const inset = lerp(shape.hipDepth, 0.22, fraction);
      return slope.getTilePoint(side * slope.getHalfLengthAt(inset), inset);
    });
    addRidge(mesh, gablePath, shape.rowSpacing, 0.15);
    addRidge(mesh, hipPath, shape.rowSpacing * 0.85, 0.05);
  }
}

/** A boarded gable facing +z, with the three dots in a circle that stand for the Three Jewels. */
export function addGable(mesh: MeshBuilder, shape: RoofShape): void {
  const front = createRoofSlope(shape, false);
  const z = front.getHalfLengthAt(front.topInset);
  const halfWidth = front.topInset - shape.hipDepth;
  const footY = front.getTilePoint(0, shape.hipDepth)[1] - 0.1;
  const verge = sampleRange(4, (fraction): Vector => {
    const x = (2 * fraction - 1) * halfWidth;
    return [x, front.getTilePoint(z, front.topInset - Math.abs(x))[1], z];
  });
  verge.slice(1).forEach((right, index) => {
    const left = verge[index]!;
    addFace(mesh, [[left[0], footY, z], [right[0], footY, z], right, left], SURFACES.redBoards);
    const drop = -shape.rowSpacing * 0.55;
    addBeam(mesh, addScaled(left, UP, drop), addScaled(right, UP, drop), {
      width: 0.1,
      height: shape.rowSpacing * 0.7,
      side: SURFACES.greenTimber,
    });
  });
  const radius = (shape.rise - footY) * 0.17;
  const centreY = lerp(footY, shape.rise, 0.42);
  addDisc(mesh, [0, centreY, z + 0.02], radius, 14, SURFACES.plaster);
  addDisc(mesh, [0, centreY, z + 0.035], radius * 0.86, 14, SURFACES.redTimber);
  for (const angle of [0, FULL_TURN / 3, -FULL_TURN / 3]) {
    addDisc(
      mesh,
      [Math.sin(angle) * radius * 0.4, centreY + Math.cos(angle) * radius * 0.4, z + 0.05],
      radius * 0.24,
      8,
      SURFACES.plaster,
    );
  }
}
