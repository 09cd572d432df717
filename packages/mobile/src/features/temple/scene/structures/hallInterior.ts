import { ABBOT_CUSHION, ALTAR, CUSHIONS, HALL_DOOR, MAIN_HALL } from "../../data/sitePlan";
import { lerp } from "../../lib/interpolation";
import { expandRectangle, getEdges } from "../../lib/planGeometry";
import { addBox } from "../geometry/boxes";
import { addGrid } from "../geometry/curvedSurfaces";
import { getCellCentres, sampleRange, type Vector } from "../geometry/vector";
import type { Builders } from "../kit/builders";
import { addPaperLantern } from "../kit/paperLanterns";
import { createSurface, SURFACES } from "../kit/surfaces";

const CUSHION = { thickness: 0.09, bevel: 0.1, color: 0x9c3f34, abbotColor: 0xc8963c };
const LANTERN_ROWS = { count: 9, spacing: 0.7, lanternsPerRow: 19 };
/** Above the terrace's paving, which runs under the hall. */
const FLOOR_Y = MAIN_HALL.level + 0.02;

/** Subdivided, because the indoor light is computed at vertices. */
function addFloor({ mesh }: Builders): void {
  const { west, east, north, south } = getEdges(expandRectangle(MAIN_HALL, -0.06));
  const rows = sampleRange(8, (v) =>
    sampleRange(10, (u): Vector => [lerp(west, east, u), FLOOR_Y, lerp(south, north, v)]),
  );
  addGrid(mesh, rows, SURFACES.floorboards, { repeat: [8, 3] });
}

function addCushions({ mesh, siteMap }: Builders): void {
  const { width, depth } = ABBOT_CUSHION;
  const { thickness, bevel, color, abbotColor } = CUSHION;
  for (const cushion of [...CUSHIONS, ABBOT_CUSHION]) {
    const { x, z } = cushion;
    const surface = createSurface("plain", cushion === ABBOT_CUSHION ? abbotColor : color);
    addBox(mesh, [x, FLOOR_Y, z], [width - bevel / 2, thickness / 2, depth - bevel / 2], surface, {
      topSize: [width, depth],
      top: null,
    });
    addBox(mesh, [x, FLOOR_Y + thickness / 2, z], [width, thickness / 2, depth], surface, {
      topSize: [width - bevel, depth - bevel],
    });
    siteMap.paintArea("contactShade", { x, z, width, depth }, 0.3, 0.22);
  }
}

function addLanternCeiling(builders: Builders): void {
  for (let row = 0; row < LANTERN_ROWS.count; row++) {
    const y = MAIN_HALL.level + MAIN_HALL.pillarHeight + 0.1;
    const z = HALL_DOOR.z - (row + 1.5) * LANTERN_ROWS.spacing;
    const lanternCount = LANTERN_ROWS.lanternsPerRow - (row % 2);
    for (const x of getCellCentres(lanternCount * 0.66, lanternCount))
      addPaperLantern(builders, [x, y, z], row % 3 === 1 ? 0xffd470 : "lotus");
  }
}

export function addHallInterior(builders: Builders): void {
  addFloor(builders);
  addCushions(builders);
  addLanternCeiling(builders);
  builders.siteMap.paintArea("contactShade", ALTAR, 1, 0.25);
}
