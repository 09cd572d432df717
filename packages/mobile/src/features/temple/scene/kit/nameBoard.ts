import { GLYPH_CHARACTERS, GLYPH_GRID_SIZE } from "../../data/nameBoards";
import { addFace, getRectangleUvs } from "../geometry/faces";
import type { MeshBuilder, Surface } from "../geometry/meshBuilder";
import { getCellCentres, type Pair, type Vector } from "../geometry/vector";
import { PIGMENTS } from "../pigments";
import { createSurface, SURFACES } from "./surfaces";

/** The board leans forwards, to be read from below. */
const TILT = 0.25;
const LAYER_GAP = 0.015;
const GLYPHS = createSurface("glyphs");
const BORDERS = [
  { margin: 0.56, surface: SURFACES.redTimber },
  { margin: 0.34, surface: createSurface("plain", PIGMENTS.yellow) },
  { margin: 0.26, surface: createSurface("plain", PIGMENTS.ink) },
];

/** Hangs `text` facing +z. It reads from right to left, as name boards do. */
export function addNameBoard(
  mesh: MeshBuilder,
  text: string,
  centre: Vector,
  glyphSize: number,
): void {
  function addLayer(
    x: number,
    width: number,
    height: number,
    layer: number,
    surface: Surface,
    uvs?: Pair[],
  ): void {
    const corners = getRectangleUvs(x - width / 2, -height / 2, x + width / 2, height / 2).map(
      ([across, up]): Vector => [
        centre[0] + across,
        centre[1] + up,
        centre[2] + up * TILT + layer * LAYER_GAP,
      ],
    );
    addFace(mesh, corners, surface, { uvs });
  }

  const textWidth = text.length * glyphSize * 1.1;
  BORDERS.forEach(({ margin, surface }, layer) =>
    addLayer(0, textWidth + margin * glyphSize, (1 + margin) * glyphSize, layer, surface),
  );
  getCellCentres(-textWidth, text.length).forEach((x, index) => {
    const cell = GLYPH_CHARACTERS.indexOf(text.charAt(index));
    const left = (cell % GLYPH_GRID_SIZE) / GLYPH_GRID_SIZE;
    const bottom = Math.floor(cell / GLYPH_GRID_SIZE) / GLYPH_GRID_SIZE;
    addLayer(
      x,
      glyphSize,
      glyphSize,
      BORDERS.length,
      GLYPHS,
      getRectangleUvs(left, bottom, left + 1 / GLYPH_GRID_SIZE, bottom + 1 / GLYPH_GRID_SIZE),
    );
  });
}
