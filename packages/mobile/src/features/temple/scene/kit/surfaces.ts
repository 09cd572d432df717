import { type HexColor } from "../color";
import type { Surface } from "../geometry/meshBuilder";
import { PIGMENTS } from "../pigments";
import type { PatternId } from "../textures/patterns";

export function createSurface(
  pattern: PatternId,
  color: HexColor = 0xffffff,
  finish: Partial<Surface> = {},
): Surface {
  const { tileSize = 0, glow = 0, gloss = 0, isFloor = false } = finish;
  return { pattern, color, tileSize, glow, gloss, isFloor };
}

export const SURFACES = {
  redTimber: createSurface("plain", PIGMENTS.ironRed),
  redBoards: createSurface("planks", PIGMENTS.ironRed, { tileSize: 1.8 }),
  greenTimber: createSurface("plain", PIGMENTS.green),
  orangeUnderside: createSurface("plain", 0xd9743f),
  bareTimber: createSurface("planks", 0xa97d52, { tileSize: 1.1 }),
  darkTimber: createSurface("planks", 0x6b4630, { tileSize: 1.1 }),
  floorboards: createSurface("planks", 0xa8713f, { tileSize: 2.2, isFloor: true }),
  beam: createSurface("beam"),
  bracket: createSurface("bracket"),
  rosette: createSurface("rosette"),
  coffers: createSurface("coffer", 0xffffff, { tileSize: 0.7 }),
  frieze: createSurface("frieze"),
  carvedPanel: createSurface("carvedPanel"),
  latticeDoor: createSurface("latticeDoor", 0xffffff, { glow: 1 }),

  plaster: createSurface("plain", 0xe6dfcc),
  roofTiles: createSurface("roofTiles", 0x747c88, { gloss: 0.2 }),
  tileBed: createSurface("tileCourses", 0x434a54),
  coverTile: createSurface("tileCourses", 0x747c88, { gloss: 0.25 }),
  ridgeTile: createSurface("plain", 0x4a515b),
  tileEnd: createSurface("tileEnd", 0x8b929a),
  granite: createSurface("granite", 0xd6cfc0, { tileSize: 1.5 }),
  weatheredGranite: createSurface("granite", 0xb0a999, { tileSize: 1.5 }),
  ashlar: createSurface("ashlar", 0xcfc9bb, { tileSize: 2.8 }),
  terracePaving: createSurface("ashlar", 0xcdc7b8, { tileSize: 4 }),
  paving: createSurface("ashlar", 0xcdc7b8, { tileSize: 3, isFloor: true }),
  rubble: createSurface("rubble", 0xcfc6b6, { tileSize: 2.3 }),
  brass: createSurface("plain", 0xd6a23e, { gloss: 1 }),
  cord: createSurface("plain", 0x3a322c),
  lampPaper: createSurface("paper", 0x8a7c66, { glow: 1 }),
} satisfies Record<string, Surface>;
