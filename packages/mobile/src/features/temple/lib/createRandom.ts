/** Returns a number from `minimum` (default 0) up to `maximum` (default 1). */
export type Random = (minimum?: number, maximum?: number) => number;

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A seeded Park-Miller generator, so the temple is the same on every visit. */
export function createRandom(seed: number): Random {
  // Scrambled, because consecutive small seeds would start with almost equal values.
  let state = 1 + (Math.abs(Math.imul(seed + 1, 0x9e3779b1)) % (MODULUS - 1));
  return (minimum = 0, maximum = 1) => {
    state = (state * MULTIPLIER) % MODULUS;
    return minimum + ((maximum - minimum) * state) / MODULUS;
  };
}
