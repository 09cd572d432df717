import { createRandom, type Random } from "../../lib/createRandom";
import { DataArrayTexture } from "../three";
import {
  paintBeam,
  paintBracket,
  paintCarvedPanel,
  paintCoffer,
  paintFrieze,
  paintRosette,
} from "./dancheong";
import { enableTiling } from "./enableTiling";
import { paintDistantPine, paintLeafMound, paintLeaves, paintPineBough } from "./foliage";
import { paintChrysanthemums, paintGrass, paintWildflowers } from "./groundPlants";
import {
  paintAssembly,
  paintBellRelief,
  paintBuddhaFace,
  paintCurls,
  paintHalo,
  paintLotusPetals,
} from "./iconography";
import { paintGlyphs, paintNotice } from "./inscriptions";
import { paintLatticeDoor, paintPlanks } from "./joinery";
import { paintLotusLantern, paintRoundLantern } from "./lanterns";
import { paintAshlar, paintBark, paintGranite, paintGroundGrain, paintRubble } from "./masonry";
import { paintLotusMural, paintMountainMural } from "./murals";
import { createPainter, type Painter, PATTERN_SIZE } from "./painter";
import { paintRoofTiles, paintTileCourses, paintTileEnd } from "./roofTiles";

const PATTERNS = {
  plain: (painter) => painter.fillAll(0xffffff),
  paper: (painter) => painter.clearAll(0xffffff),
  beam: paintBeam,
  bracket: paintBracket,
  rosette: paintRosette,
  coffer: paintCoffer,
  frieze: paintFrieze,
  carvedPanel: paintCarvedPanel,
  latticeDoor: paintLatticeDoor,
  mountainMural: paintMountainMural,
  lotusMural: paintLotusMural,
  planks: paintPlanks,
  roofTiles: paintRoofTiles,
  tileCourses: paintTileCourses,
  tileEnd: paintTileEnd,
  notice: paintNotice,
  glyphs: paintGlyphs,
  granite: paintGranite,
  ashlar: paintAshlar,
  rubble: paintRubble,
  bark: paintBark,
  groundGrain: paintGroundGrain,
  pineBough: paintPineBough,
  leaves: paintLeaves,
  leafMound: paintLeafMound,
  distantPine: paintDistantPine,
  grass: paintGrass,
  chrysanthemums: paintChrysanthemums,
  wildflowers: paintWildflowers,
  lotusLantern: paintLotusLantern,
  roundLantern: paintRoundLantern,
  buddhaFace: paintBuddhaFace,
  curls: paintCurls,
  halo: paintHalo,
  assembly: paintAssembly,
  lotusPetals: paintLotusPetals,
  bellRelief: paintBellRelief,
} satisfies Record<string, (painter: Painter, random: Random) => void>;

export type PatternId = keyof typeof PATTERNS;

export const PATTERN_LAYERS = Object.fromEntries(
  Object.keys(PATTERNS).map((id, layer) => [id, layer]),
) as Record<PatternId, number>;

/** Paints each pattern into its own layer, so that it repeats and mipmaps without bleeding. */
export function* buildPatternTexture(): Generator<void, DataArrayTexture> {
  const paintFunctions = Object.values(PATTERNS);
  const layerLength = PATTERN_SIZE * PATTERN_SIZE;
  const pixels = new Int32Array(layerLength * paintFunctions.length);
  for (const [layer, paint] of paintFunctions.entries()) {
    paint(
      createPainter(pixels.subarray(layer * layerLength, (layer + 1) * layerLength)),
      createRandom(1),
    );
    yield;
  }
  return enableTiling(
    new DataArrayTexture(
      new Uint8Array(pixels.buffer),
      PATTERN_SIZE,
      PATTERN_SIZE,
      paintFunctions.length,
    ),
  );
}
