import { COURTYARD, PAGODA } from "../../data/sitePlan";
import { addBox } from "../geometry/boxes";
import { addGrid, addLathe, type Profile } from "../geometry/curvedSurfaces";
import type { MeshBuilder } from "../geometry/meshBuilder";
import { type Pair, QUARTER_TURN, sampleRange, type Vector } from "../geometry/vector";
import type { Builders } from "../kit/builders";
import { SURFACES } from "../kit/surfaces";

/** Cooler than the other stone, so that the pagoda stands out from the sand. */
const granite = { ...SURFACES.granite, color: 0xd8d8d4 };
const weatheredGranite = { ...SURFACES.granite, color: 0x9c9e9c };
const BASES = [
  { width: PAGODA.width - 0.4, height: 0.42 },
  { width: 2.2, height: 0.9 },
];
const STOREYS = [
  { width: 1.3, height: 1.15, roofWidth: 2.45 },
  { width: 1.08, height: 0.46, roofWidth: 2.1 },
  { width: 0.88, height: 0.4, roofWidth: 1.75 },
];
const SLAB_THICKNESS = 0.15;
const CORBEL = { count: 4, height: 0.065 };
const ROOF_STONE = { edgeThickness: 0.08, rise: 0.34, cornerLift: 0.11 };
const FINIAL: Profile = [
  [0.14, 0.2],
  [0.26, 0.34],
  [0.12, 0.48],
  [0.3, 0.62],
  [0.05, 0.64],
  ...[0.22, 0.19, 0.16, 0.13].flatMap((radius, ring): Pair[] => [
    [radius, 0.76 + ring * 0.18],
    [0.04, 0.85 + ring * 0.18],
  ]),
  [0.1, 1.55],
  [0.005, 1.85],
];

/** A block with pillars carved in relief at `pilasterOffsets`, as fractions of its width. */
function addCarvedBlock(
  mesh: MeshBuilder,
  y: number,
  width: number,
  height: number,
  pilasterOffsets: number[],
): void {
  const pilasterWidth = 0.17;
  const span = width - pilasterWidth;
  addBox(mesh, [0, y, 0], [width - 0.07, height, width - 0.07], weatheredGranite, { top: null });
  for (let side = 0; side < 4; side++) {
    mesh.withPlacement({ y, yaw: side * QUARTER_TURN }, () => {
      for (const offset of pilasterOffsets)
        addBox(
          mesh,
          [offset * span, 0, span / 2],
          [pilasterWidth, height, pilasterWidth],
          granite,
          { top: null },
        );
    });
  }
}

/** Stepped beneath and gently sloped above, with corners that just lift. Returns the height of its top. */
function addRoofStone(mesh: MeshBuilder, y: number, bodyWidth: number, roofWidth: number): number {
  for (let step = 0; step < CORBEL.count; step++) {
    const width = bodyWidth + ((roofWidth - bodyWidth) * (step + 1)) / (CORBEL.count + 1.5);
    addBox(mesh, [0, y + step * CORBEL.height, 0], [width, CORBEL.height, width], granite, {
      top: null,
      bottom: weatheredGranite,
    });
  }
  const eaveY = y + CORBEL.count * CORBEL.height;
  const { edgeThickness, rise, cornerLift } = ROOF_STONE;
  const getRow = (scale: number, height: number, lift: number) =>
    sampleRange(6, (fraction): Vector => [
      (fraction - 0.5) * roofWidth * scale,
      height + lift * Math.abs(2 * fraction - 1) ** 3,
      (roofWidth * scale) / 2,
    ]);
  const lowerEdge = getRow(0.99, 0, cornerLift * 0.6);
  const upperEdge = getRow(1, edgeThickness, cornerLift);
  for (let side = 0; side < 4; side++) {
    mesh.withPlacement({ y: eaveY, yaw: side * QUARTER_TURN }, () => {
      addGrid(mesh, [getRow(0.7, 0, 0), lowerEdge], weatheredGranite);
      addGrid(mesh, [lowerEdge, upperEdge], granite, { repeat: [1, 0.05] });
      addGrid(
        mesh,
        [upperEdge, getRow(0.66, rise * 0.5, 0.02), getRow(0.25, rise + 0.04, 0)],
        weatheredGranite,
      );
    });
  }
  return eaveY + rise - 0.06;
}

/** Three storeys on a double base, in the manner of Unified Silla. */
export function addStonePagoda({ mesh, siteMap }: Builders): void {
  mesh.withPlacement({ ...PAGODA, y: COURTYARD.level }, () => {
    addBox(mesh, [0, 0, 0], [PAGODA.width, SLAB_THICKNESS, PAGODA.depth], weatheredGranite);
    let y = SLAB_THICKNESS;
    for (const { width, height } of BASES) {
      addCarvedBlock(mesh, y, width, height, [-1 / 6, 1 / 6, 1 / 2]);
      addBox(mesh, [0, y + height, 0], [width + 0.28, SLAB_THICKNESS, width + 0.28], granite, {
        bottom: weatheredGranite,
      });
      y += height + SLAB_THICKNESS;
    }
    for (const { width, height, roofWidth } of STOREYS) {
      addCarvedBlock(mesh, y, width, height, [1 / 2]);
      y = addRoofStone(mesh, y + height, width, roofWidth);
    }
    addBox(mesh, [0, y, 0], [0.5, 0.24, 0.5], granite, { topSize: [0.58, 0.58] });
    addLathe(mesh, [0, y, 0], FINIAL, 8, granite);
  });
  siteMap.paintArea("contactShade", PAGODA, 1.2, 0.45);
  siteMap.paintArea("lamplight", PAGODA, 2.5, 0.42);
}
