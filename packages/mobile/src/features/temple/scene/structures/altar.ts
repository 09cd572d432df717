import { ALTAR, MAIN_HALL, SIDES } from "../../data/sitePlan";
import { getEdges } from "../../lib/planGeometry";
import { addBeam, addBox } from "../geometry/boxes";
import { addLathe } from "../geometry/curvedSurfaces";
import { addDisc, addPanel, getRectangleUvs } from "../geometry/faces";
import type { MeshBuilder } from "../geometry/meshBuilder";
import { getCellCentres } from "../geometry/vector";
import type { Builders } from "../kit/builders";
import { createSurface, SURFACES } from "../kit/surfaces";
import { addPillar } from "../kit/timberFrame";
import { addCarvedPanels } from "../kit/walls";

export const ALTAR_HEIGHT = 1.05;
export const ALTAR_FRONT_Z = getEdges(ALTAR).south;

const LOTUS_SEAT = { radius: 1.55, height: 0.62 };

/** The middle of the statue's base. `scale` is metres per unit of the model, which is about 1 tall. */
export const BUDDHA = {
  x: ALTAR.x,
  y: MAIN_HALL.level + ALTAR_HEIGHT + LOTUS_SEAT.height,
  z: ALTAR.z - 0.3,
  scale: 3.3,
};

const BACK_Z = -ALTAR.depth / 2 + 0.45;
const CANOPY = { width: 5.2, depth: 3, y: 5.45 };
const GILT_PETALS = createSurface("lotusPetals", 0xf5c35a, { gloss: 0.4 });

/** Sumidan: a tiered dais with carved panels, named after Mount Sumeru. */
function addDais(mesh: MeshBuilder): void {
  const { width, depth } = ALTAR;
  addBox(mesh, [0, 0, 0], [width - 0.2, ALTAR_HEIGHT, depth - 0.2], SURFACES.redBoards, {
    top: null,
  });
  for (const y of [0, 0.5, ALTAR_HEIGHT - 0.08])
    addBox(mesh, [0, y, 0.1], [width, 0.08, depth - 0.2], SURFACES.darkTimber);
  for (const y of [0.09, 0.58]) addCarvedPanels(mesh, [0, y, depth / 2 - 0.08], width - 0.2, 0.4);
}

function addLotusSeat(mesh: MeshBuilder): void {
  const { radius, height } = LOTUS_SEAT;
  const base = [0, ALTAR_HEIGHT, 0] as const;
  const petals = { repeat: [18, 0.98] as const };
  addLathe(
    mesh,
    base,
    [
      [radius * 0.95, 0],
      [radius * 0.9, height * 0.2],
      [radius * 0.72, height * 0.36],
    ],
    18,
    GILT_PETALS,
    { repeat: [18, -0.98] },
  );
  addLathe(
    mesh,
    base,
    [
      [radius * 0.72, height * 0.36],
      [radius * 0.93, height * 0.62],
      [radius, height],
    ],
    18,
    GILT_PETALS,
    petals,
  );
  addLathe(
    mesh,
    base,
    [
      [radius, height],
      [0.01, height + 0.01],
    ],
    18,
    SURFACES.brass,
  );
}

/** The painting of the assembly on Vulture Peak, with the body halo and head halo before it. */
function addBackdrop(mesh: MeshBuilder): void {
  const width = ALTAR.width - 0.8;
  const height = MAIN_HALL.pillarHeight - ALTAR_HEIGHT;
  const seatY = BUDDHA.y - MAIN_HALL.level;
  addPanel(mesh, [0, ALTAR_HEIGHT, BACK_Z], [width, height], createSurface("assembly", 0xffffff), {
    uvs: getRectangleUvs(0, 0.05, 3, 2.25),
    brightness: [1, 1, 0.6, 0.6],
  });
  addDisc(
    mesh,
    [0, seatY + BUDDHA.scale * 0.38, BACK_Z + 0.4],
    BUDDHA.scale * 0.54,
    36,
    createSurface("halo"),
  );
  addDisc(
    mesh,
    [0, seatY + BUDDHA.scale * 0.87, BACK_Z + 0.55],
    BUDDHA.scale * 0.27,
    32,
    createSurface("halo"),
  );
  mesh.withPlacement({ z: BACK_Z }, () =>
    SIDES.forEach((side) =>
      addPillar(mesh, (side * width) / 2, MAIN_HALL.pillarHeight + 0.2, 0.26),
    ),
  );
}

/** Datjip: a canopy over the statue, with hanging posts that end in lotus buds. */
function addCanopy(mesh: MeshBuilder): void {
  const { width, depth, y } = CANOPY;
  const frontZ = BACK_Z + depth;
  addBox(mesh, [0, y + 0.1, BACK_Z + depth / 2], [width, 0.44, depth], SURFACES.redTimber, {
    top: null,
    bottom: SURFACES.coffers,
  });
  addCarvedPanels(mesh, [0, y + 0.2, frontZ + 0.02], width, 0.34);
  for (const x of getCellCentres(width, 3)) {
    addBeam(mesh, [x - width / 6, y + 0.08, frontZ], [x + width / 6, y + 0.08, frontZ], {
      width: 0.14,
      height: 0.26,
      side: SURFACES.beam,
      bottom: SURFACES.brass,
    });
  }
  for (const x of [-width / 2, -width / 6, width / 6, width / 2]) {
    const drop = Math.abs(x) * 0.3;
    addLathe(
      mesh,
      [x, y - drop, frontZ],
      [
        [0.085, 0],
        [0.085, drop + 0.54],
      ],
      6,
      SURFACES.redTimber,
    );
    addLathe(
      mesh,
      [x, y - drop, frontZ],
      [
        [0.005, -0.26],
        [0.13, -0.1],
        [0.085, 0],
      ],
      6,
      SURFACES.brass,
    );
  }
}

export function addAltar({ mesh }: Builders): void {
  mesh.withPlacement({ ...ALTAR, y: MAIN_HALL.level }, () => {
    addDais(mesh);
    addLotusSeat(mesh);
    addBackdrop(mesh);
    addCanopy(mesh);
  });
}
