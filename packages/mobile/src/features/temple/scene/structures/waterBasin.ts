import { WATER_BASIN } from "../../data/garden";
import { COURTYARD } from "../../data/sitePlan";
import { addLathe } from "../geometry/curvedSurfaces";
import type { Vector } from "../geometry/vector";
import type { Builders } from "../kit/builders";
import { createSurface, SURFACES } from "../kit/surfaces";

const SIDE_COUNT = 12;
const RIM_HEIGHT = 0.7;

/** A granite lotus bowl of spring water. */
export function addWaterBasin({ mesh, siteMap }: Builders): void {
  const { x, z, radius } = WATER_BASIN;
  const base: Vector = [x, COURTYARD.level, z];
  const waterline = [radius - 0.16, RIM_HEIGHT - 0.04] as const;
  addLathe(
    mesh,
    base,
    [
      [radius * 0.55, 0],
      [radius * 0.92, 0.32],
      [radius, RIM_HEIGHT],
    ],
    SIDE_COUNT,
    createSurface("lotusPetals", SURFACES.granite.color),
    { repeat: [SIDE_COUNT, 0.95] },
  );
  addLathe(
    mesh,
    base,
    [[radius, RIM_HEIGHT], [radius - 0.12, RIM_HEIGHT + 0.02], waterline],
    SIDE_COUNT,
    SURFACES.granite,
  );
  addLathe(
    mesh,
    base,
    [waterline, [0.001, waterline[1]]],
    SIDE_COUNT,
    createSurface("plain", 0x3f7580, { gloss: 1 }),
  );
  siteMap.paintArea("contactShade", WATER_BASIN, radius * 1.9, 0.6);
}
