import { INCENSE_TABLE, MAIN_HALL, SIDES } from "../../data/sitePlan";
import { addBox } from "../geometry/boxes";
import { addLathe, type Profile } from "../geometry/curvedSurfaces";
import { addScaled, UP, type Vector } from "../geometry/vector";
import type { Builders } from "../kit/builders";
import { createSurface, SURFACES } from "../kit/surfaces";
import { addCarvedPanels } from "../kit/walls";
import { ALTAR_FRONT_Z, ALTAR_HEIGHT } from "./altar";

const TABLE_HEIGHT = 0.68;
const BURNER_HEIGHT = 0.3;
const BURNER: Profile = [
  [0.13, 0],
  [0.04, 0.06],
  [0.04, 0.11],
  [0.14, 0.15],
  [0.15, 0.28],
  [0.22, BURNER_HEIGHT],
  [0.13, BURNER_HEIGHT],
];
const ASH: Profile = [
  [0.13, BURNER_HEIGHT],
  [0.001, BURNER_HEIGHT],
];
const CANDLESTICK: Profile = [
  [0.12, 0],
  [0.025, 0.06],
  [0.04, 0.18],
  [0.02, 0.28],
  [0.09, 0.32],
];
const CANDLE: Profile = [
  [0.036, 0.31],
  [0.036, 0.6],
  [0.002, 0.6],
];
const FLAME: Profile = [
  [0.004, 0.6],
  [0.022, 0.64],
  [0.002, 0.73],
];
const VASE: Profile = [
  [0.1, 0],
  [0.11, 0.12],
  [0.19, 0.38],
  [0.15, 0.48],
  [0.06, 0.52],
  [0.08, 0.58],
];
const DISH: Profile = [
  [0.12, 0],
  [0.05, 0.08],
  [0.25, 0.15],
];
const FRUIT: Profile = [
  [0.02, 0],
  [0.085, 0.045],
  [0.085, 0.11],
  [0.005, 0.15],
];
const FRUIT_PILE: Vector[] = [
  [-0.1, 0.14, 0.04],
  [0.1, 0.14, 0.04],
  [0, 0.14, -0.1],
  [0, 0.26, 0],
];

/** Where a stick of incense stands. */
export const BURNER_MOUTH: Vector = [
  INCENSE_TABLE.x,
  MAIN_HALL.level + TABLE_HEIGHT + BURNER_HEIGHT,
  INCENSE_TABLE.z,
];

function addCandle({ mesh, glows }: Builders, base: Vector): void {
  addLathe(mesh, base, CANDLESTICK, 6, SURFACES.brass);
  addLathe(mesh, base, CANDLE, 6, createSurface("plain", 0xfff4dc));
  addLathe(mesh, base, FLAME, 4, createSurface("paper", 0xffffff, { glow: 1 }));
  glows.addSprite({
    centre: addScaled(base, UP, 0.66),
    width: 0.8,
    height: 0.8,
    color: 0xffb050,
    glow: 0.9,
  });
}

function addIncenseTable(builders: Builders): void {
  const { mesh, siteMap } = builders;
  const { x, z, width, depth } = INCENSE_TABLE;
  mesh.withPlacement({ x, y: MAIN_HALL.level, z }, () => {
    addBox(mesh, [0, TABLE_HEIGHT - 0.06, 0], [width, 0.06, depth], SURFACES.darkTimber);
    addCarvedPanels(mesh, [0, TABLE_HEIGHT - 0.27, depth / 2 - 0.06], width - 0.3, 0.21);
    for (const side of SIDES)
      addBox(
        mesh,
        [side * (width / 2 - 0.12), 0, 0],
        [0.08, TABLE_HEIGHT - 0.06, depth - 0.08],
        SURFACES.darkTimber,
        { top: null },
      );
    addLathe(mesh, [0, TABLE_HEIGHT, 0], BURNER, 12, SURFACES.brass);
    addLathe(mesh, [0, TABLE_HEIGHT, 0], ASH, 12, createSurface("plain", 0x6c6860));
  });
  siteMap.paintArea("contactShade", INCENSE_TABLE, 0.5, 0.25);
}

/** Incense, light, fruit and flowers. */
export function addOfferings(builders: Builders): void {
  const { mesh, sprites } = builders;
  addIncenseTable(builders);
  for (const side of SIDES) {
    const getOfferingPosition = (offset: number): Vector => [
      side * offset,
      MAIN_HALL.level + ALTAR_HEIGHT,
      ALTAR_FRONT_Z - 0.28,
    ];
    addCandle(builders, getOfferingPosition(1.25));
    addCandle(builders, getOfferingPosition(3.1));
    addLathe(mesh, getOfferingPosition(1.75), DISH, 8, SURFACES.brass);
    for (const offset of FRUIT_PILE)
      addLathe(
        mesh,
        addScaled(getOfferingPosition(1.75), offset),
        FRUIT,
        6,
        createSurface("plain", side < 0 ? 0xf08a2a : 0xd8452e),
      );
    addLathe(
      mesh,
      getOfferingPosition(2.35),
      VASE,
      8,
      createSurface("plain", 0x8fc0b0, { gloss: 0.7 }),
    );
    for (const roll of [-0.35, 0.35]) {
      sprites.addSprite({
        centre: addScaled(getOfferingPosition(2.35 - side * roll * 0.4), [0, 0.92, roll * 0.05]),
        width: Math.sign(roll) * 0.8,
        height: 0.9,
        roll,
        pattern: "wildflowers",
        color: 0xffffff,
      });
    }
  }
}
