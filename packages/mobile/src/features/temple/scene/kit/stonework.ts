import { type Platform, SIDES, type Stairs } from "../../data/sitePlan";
import { addBeam, addBox } from "../geometry/boxes";
import { addFace } from "../geometry/faces";
import { QUARTER_TURN, type Vector } from "../geometry/vector";
import type { Builders } from "./builders";
import { SURFACES } from "./surfaces";

const CAPSTONE = { thickness: 0.18, overhang: 0.08 };
const RISER = { ...SURFACES.granite, color: 0x9c9688 };
const STEP_HEIGHT = 0.2;
const RAIL_WIDTH_FRACTION = 0.08;

/** A granite terrace with a projecting capstone and a paved top. */
export function addTerrace(
  { mesh, siteMap }: Builders,
  platform: Platform,
  groundLevel: number,
): void {
  const { x, z, width, depth, level } = platform;
  const capY = level - CAPSTONE.thickness;
  addBox(
    mesh,
    [x, groundLevel, z],
    [width - 2 * CAPSTONE.overhang, capY - groundLevel, depth - 2 * CAPSTONE.overhang],
    SURFACES.ashlar,
    { top: null },
  );
  addBox(mesh, [x, capY, z], [width, CAPSTONE.thickness, depth], SURFACES.granite, {
    top: SURFACES.terracePaving,
  });
  siteMap.paintArea("contactShade", platform, 1.3, 0.4);
}

/** Granite steps between sloping side stones. */
export function addStairs({ mesh, siteMap }: Builders, stairs: Stairs): void {
  const isNorthward = stairs.ascent === "north";
  const width = isNorthward ? stairs.width : stairs.depth;
  const run = isNorthward ? stairs.depth : stairs.width;
  const height = stairs.level - stairs.baseLevel;
  const railWidth = width * RAIL_WIDTH_FRACTION;
  const postWidth = railWidth * 1.25;
  const stepCount = Math.round(height / STEP_HEIGHT);
  mesh.withPlacement(
    { x: stairs.x, y: stairs.baseLevel, z: stairs.z, yaw: isNorthward ? 0 : QUARTER_TURN },
    () => {
      for (let step = 0; step < stepCount; step++) {
        const treadDepth = run / stepCount;
        const z = run / 2 - (step + 0.5) * treadDepth;
        addBox(
          mesh,
          [0, (height * step) / stepCount, z],
          [width - 0.02, height / stepCount, treadDepth],
          RISER,
          { top: SURFACES.granite },
        );
      }
      for (const side of SIDES) {
        const x = (side * width) / 2;
        const cheek: Vector[] = [
          [x, 0, run / 2],
          [x, 0, -run / 2],
          [x, height, -run / 2],
        ];
        addFace(mesh, side > 0 ? cheek : cheek.reverse(), SURFACES.ashlar);
        addBeam(mesh, [x, height, -run / 2], [x, 0.1, run / 2], {
          width: railWidth,
          height: railWidth * 1.4,
          side: SURFACES.granite,
          top: SURFACES.granite,
        });
        addBox(mesh, [x, 0, run / 2], [postWidth, railWidth * 1.8, postWidth], SURFACES.granite);
        addBox(
          mesh,
          [x, 0, -run / 2],
          [postWidth, height + postWidth, postWidth],
          SURFACES.granite,
        );
      }
    },
  );
  siteMap.paintArea("contactShade", stairs, 0.9, 0.35);
}
