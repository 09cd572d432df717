import { addBeam, type BeamStyle } from "../geometry/boxes";
import { addGrid } from "../geometry/curvedSurfaces";
import { addDisc } from "../geometry/faces";
import type { MeshBuilder } from "../geometry/meshBuilder";
import { getCellCentres, sampleRange, type Vector } from "../geometry/vector";
import type { RoofShape, RoofSlope } from "./roofSlope";
import { createSurface, SURFACES } from "./surfaces";

const SOFFIT = createSurface("plain", 0xb99a68);
const SOFFIT_AT_WALL = createSurface("plain", 0x4a3a28);
/** The fraction of the overhang that only the upper, square rafters reach. */
const FLYING_RAFTER_FRACTION = 0.3;

/** Two tiers with painted ends: round rafters, and square flying rafters above them. */
function addRafters(
  mesh: MeshBuilder,
  { overhang, rowSpacing }: RoofShape,
  slope: RoofSlope,
  boardDrop: number,
): void {
  const size = rowSpacing * 0.36;
  const radius = rowSpacing * 0.3;
  const flyingStyle: BeamStyle = {
    width: size,
    height: size,
    side: SURFACES.greenTimber,
    bottom: SURFACES.greenTimber,
    end: SURFACES.rosette,
  };
  const span = 2 * (slope.halfLength - rowSpacing / 2);
  for (const along of getCellCentres(span, Math.round(span / (1.15 * rowSpacing)))) {
    // Rafters fan out towards the corners.
    const fan = Math.sign(along) * Math.abs(along / slope.halfLength) ** 3;
    const getPoint = (fraction: number, drop: number) =>
      slope.getSoffitPoint(
        along - fan * fraction * overhang,
        fraction * overhang,
        boardDrop + drop,
      );
    addBeam(
      mesh,
      getPoint(FLYING_RAFTER_FRACTION + 0.1, size / 2),
      getPoint(0.03, size / 2),
      flyingStyle,
    );
    const tip = getPoint(FLYING_RAFTER_FRACTION, size + radius * 0.6);
    const rows = [getPoint(1, radius), tip].map((point): Vector[] => [
      [point[0] - radius, point[1] + radius / 2, point[2]],
      [point[0], point[1] - radius, point[2]],
      [point[0] + radius, point[1] + radius / 2, point[2]],
    ]);
    addGrid(mesh, rows, SURFACES.greenTimber);
    addDisc(mesh, tip, radius * 1.1, 6, SURFACES.rosette);
  }
}

export function addEaves(
  mesh: MeshBuilder,
  shape: RoofShape,
  slope: RoofSlope,
  segmentCount: number,
): void {
  const { overhang, rowSpacing } = shape;
  const boardDrop = rowSpacing * 0.42;
  const getRow = (inset: number, drop: number) =>
    sampleRange(segmentCount, (fraction) =>
      slope.getSoffitPoint((2 * fraction - 1) * (slope.halfLength - inset), inset, drop),
    );
  addGrid(mesh, [getRow(0, boardDrop / 2), getRow(0, 0)], SURFACES.ridgeTile);
  addGrid(mesh, [getRow(0.03, boardDrop), getRow(0, boardDrop / 2)], SURFACES.redTimber);
  addGrid(
    mesh,
    [
      getRow(overhang + 0.15, boardDrop),
      getRow(overhang * FLYING_RAFTER_FRACTION, boardDrop),
      getRow(0.03, boardDrop),
    ],
    SOFFIT,
    {
      getSurface: (rowFraction) => (rowFraction === 0 ? SOFFIT_AT_WALL : SOFFIT),
    },
  );
  addRafters(mesh, shape, slope, boardDrop);

  const getHipPoint = (inset: number) =>
    slope.getSoffitPoint(slope.halfLength - inset, inset, 2 * boardDrop);
  addBeam(mesh, getHipPoint(overhang), getHipPoint(0.1), {
    width: rowSpacing * 0.6,
    height: rowSpacing * 0.85,
    side: SURFACES.beam,
    bottom: SURFACES.orangeUnderside,
    end: SURFACES.rosette,
  });
}
