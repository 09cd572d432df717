// Rasterizes the name boards' characters into assets/temple/nameBoardGlyphs.json.
// Needs Chromium and the Noto Serif CJK font (SIL Open Font License).
import { writeFileSync } from "node:fs";

import { chromium } from "@playwright/test";

import { GLYPH_CHARACTERS, GLYPH_GRID_SIZE } from "../../src/features/temple/data/nameBoards";
import { PATTERN_SIZE } from "../../src/features/temple/scene/textures/painter";
import { CHROMIUM_LAUNCH_OPTIONS } from "../../test/support/chromium";

const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
const page = await browser.newPage();
const bits = await page.evaluate(
  ({ characters, gridSize, size }) => {
    const context = new OffscreenCanvas(size, size).getContext("2d")!;
    const cellSize = size / gridSize;
    context.font = `bold ${cellSize * 0.94}px "Noto Serif CJK KR"`;
    context.textAlign = "center";
    context.lineJoin = "round";
    context.lineWidth = cellSize * 0.022;
    // Flipped, because pattern rows run from the bottom up.
    context.scale(1, -1);
    characters.forEach((character, cell) => {
      const x = ((cell % gridSize) + 0.5) * cellSize;
      const y = -(Math.floor(cell / gridSize) + 0.14) * cellSize;
      context.fillText(character, x, y);
      context.strokeText(character, x, y);
    });
    const { data } = context.getImageData(0, 0, size, size);
    return Array.from({ length: size * size }, (_, pixel) =>
      Number(data[4 * pixel + 3]! > 127),
    ).join("");
  },
  { characters: GLYPH_CHARACTERS, gridSize: GLYPH_GRID_SIZE, size: PATTERN_SIZE },
);
await browser.close();

const runs = bits.match(/0+|1+/g)!.map((run) => run.length);
writeFileSync(
  new URL("../../assets/temple/nameBoardGlyphs.json", import.meta.url),
  JSON.stringify({ runs }),
);
