import type { HexColor } from "../color";
import { PATTERN_LAYERS, type PatternId } from "../textures/patterns";
import { createInterleavedGeometry } from "./interleavedGeometry";
import { UP, type Vector } from "./vector";

/** A painted card that turns to face the camera. */
export type Sprite = {
  centre: Vector;
  /** A negative width mirrors the pattern. */
  width: number;
  height: number;
  color: HexColor;
  pattern?: PatternId;
  /** The direction that it is lit as facing. */
  normal?: Vector;
  roll?: number;
  /** How brightly it shines when the lamps are lit. */
  glow?: number;
  /** Metres of movement in the breeze. */
  sway?: number;
};

export type SpriteBuilder = ReturnType<typeof createSpriteBuilder>;

const LAYOUT = {
  position: 3,
  normal: 3,
  tint: 3,
  patternCoord: 3,
  cornerOffset: 2,
  glow: 1,
  sway: 1,
};
/** Inset, so that filtering does not wrap round to the opposite edge of the pattern. */
const UV_SPAN = 0.985;

export function createSpriteBuilder() {
  const values: number[] = [];
  const indices: number[] = [];
  let vertexCount = 0;

  return {
    addSprite(sprite: Sprite): void {
      const {
        centre,
        color,
        pattern = "plain",
        normal = UP,
        roll = 0,
        glow = 0,
        sway = 0,
      } = sprite;
      const sine = Math.sin(roll);
      const cosine = Math.cos(roll);
      const width = Math.abs(sprite.width);
      const uSpan = Math.sign(sprite.width) * UV_SPAN;
      for (let corner = 0; corner < 4; corner++) {
        const right = (corner & 1) - 0.5;
        const up = (corner >> 1) - 0.5;
        const x = right * width;
        const y = up * sprite.height;
        // oxfmt-ignore
        values.push(
          centre[0], centre[1], centre[2],
          normal[0], normal[1], normal[2],
          (color >> 16) / 255, ((color >> 8) & 255) / 255, (color & 255) / 255,
          0.5 + right * uSpan, 0.5 + up * UV_SPAN, PATTERN_LAYERS[pattern],
          x * cosine - y * sine, x * sine + y * cosine, glow, sway,
        );
      }
      const first = vertexCount;
      indices.push(first, first + 1, first + 3, first, first + 3, first + 2);
      vertexCount += 4;
    },

    createGeometry: () => createInterleavedGeometry(LAYOUT, values, indices),
  };
}
