import { STONE_LANTERNS } from "../../data/sitePlan";
import { getGroundHeight } from "../../lib/navigation/ground";
import { addBox } from "../geometry/boxes";
import { addFacetedLathe, addLathe, type Profile } from "../geometry/curvedSurfaces";
import { addPanel } from "../geometry/faces";
import { ORIGIN, QUARTER_TURN } from "../geometry/vector";
import type { Builders } from "../kit/builders";
import { createSurface, SURFACES } from "../kit/surfaces";

const SIDE_COUNT = 8;
const LOWER_LOTUS: Profile = [
  [0.42, 0.14],
  [0.17, 0.38],
];
const SHAFT: Profile = [
  [0.17, 0.36],
  [0.15, 1.05],
];
const UPPER_LOTUS: Profile = [
  [0.15, 1.03],
  [0.38, 1.24],
];
const CHAMBER_AND_ROOF: Profile = [
  [0.38, 1.24],
  [0.27, 1.3],
  [0.27, 1.72],
  [0.56, 1.74],
  [0.56, 1.79],
  [0.07, 2.02],
];
const JEWEL: Profile = [
  [0.05, 2],
  [0.11, 2.12],
  [0.005, 2.26],
];
const WINDOW = { y: 1.37, width: 0.14, height: 0.28, z: 0.256 };
const STONE_PETALS = createSurface("lotusPetals", SURFACES.granite.color);

/** Seokdeung: an eight-sided light chamber on a lotus column. */
export function addStoneLanterns({ mesh, glows, siteMap }: Builders): void {
  for (const lantern of STONE_LANTERNS) {
    const y = getGroundHeight(lantern.x, lantern.z);
    mesh.withPlacement({ ...lantern, y }, () => {
      addBox(mesh, ORIGIN, [0.9, 0.14, 0.9], SURFACES.weatheredGranite);
      addLathe(mesh, ORIGIN, LOWER_LOTUS, SIDE_COUNT, STONE_PETALS, { repeat: [SIDE_COUNT, -0.9] });
      addFacetedLathe(mesh, ORIGIN, SHAFT, SIDE_COUNT, SURFACES.granite);
      addLathe(mesh, ORIGIN, UPPER_LOTUS, SIDE_COUNT, STONE_PETALS, { repeat: [SIDE_COUNT, 0.9] });
      addFacetedLathe(mesh, ORIGIN, CHAMBER_AND_ROOF, SIDE_COUNT, SURFACES.granite);
      addLathe(mesh, ORIGIN, JEWEL, 6, SURFACES.granite);
      for (let side = 0; side < 4; side++) {
        mesh.withPlacement({ yaw: side * QUARTER_TURN }, () =>
          addPanel(
            mesh,
            [0, WINDOW.y, WINDOW.z],
            [WINDOW.width, WINDOW.height],
            SURFACES.lampPaper,
          ),
        );
      }
    });
    glows.addSprite({
      centre: [lantern.x, y + WINDOW.y + WINDOW.height / 2, lantern.z],
      width: 1.9,
      height: 1.9,
      color: 0xff9030,
      glow: 0.5,
    });
    siteMap.paintArea("contactShade", lantern, 1.2, 0.5);
    siteMap.paintArea("lamplight", lantern, 4.6, 0.5);
  }
}
