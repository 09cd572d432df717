import { createRandom, type Random } from "../../lib/createRandom";
import { DataTexture, RGFormat } from "../three";
import { enableTiling } from "./enableTiling";

const SIZE = 128;
const COARSEST_SIZE = 8;
const PERSISTENCE = 0.52;
const FINE_FREQUENCY = 3;

/** Doubles a tiling field by bilinear interpolation and adds one octave of noise. */
function addOctave(coarse: Float32Array, amplitude: number, random: Random): Float32Array {
  const coarseSize = Math.sqrt(coarse.length);
  const size = 2 * coarseSize;
  const mask = coarseSize - 1;
  const fine = new Float32Array(size * size);
  for (let y = 0; y < size; y++) {
    const nearRow = (y >> 1) * coarseSize;
    const farRow = (((y >> 1) + (y & 1 ? 1 : -1)) & mask) * coarseSize;
    for (let x = 0; x < size; x++) {
      const near = x >> 1;
      const far = (near + (x & 1 ? 1 : -1)) & mask;
      const sum =
        9 * coarse[nearRow + near]! +
        3 * (coarse[nearRow + far]! + coarse[farRow + near]!) +
        coarse[farRow + far]!;
      fine[y * size + x] = sum / 16 + random(-amplitude, amplitude);
    }
  }
  return fine;
}

/** Tiling fractal noise: broad in the red channel and finer in the green. */
export function createNoiseTexture(): DataTexture {
  const random = createRandom(7);
  let amplitude = 130;
  let field: Float32Array = new Float32Array(COARSEST_SIZE ** 2).map(
    () => 128 + random(-amplitude, amplitude),
  );
  while (field.length < SIZE * SIZE) {
    amplitude *= PERSISTENCE;
    field = addOctave(field, amplitude, random);
  }
  const texels = new Uint8ClampedArray(2 * field.length);
  for (let y = 0; y < SIZE; y++) {
    for (let x = 0; x < SIZE; x++) {
      texels[2 * (y * SIZE + x)] = field[y * SIZE + x]!;
      texels[2 * (y * SIZE + x) + 1] =
        field[((x * FINE_FREQUENCY) % SIZE) * SIZE + ((y * FINE_FREQUENCY) % SIZE)]!;
    }
  }
  return enableTiling(new DataTexture(new Uint8Array(texels.buffer), SIZE, SIZE, RGFormat));
}
