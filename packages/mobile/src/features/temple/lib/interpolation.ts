import { clamp } from "@/lib/clamp";

export function lerp(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** GLSL's smoothstep: eases from 0 at `start` to 1 at `end`. */
export function smoothstep(start: number, end: number, value: number): number {
  const fraction = clamp((value - start) / (end - start), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

/** The lerp fraction of an exponential approach that does not depend on the frame rate. */
export function getDampingFraction(ratePerSecond: number, deltaSeconds: number): number {
  return 1 - Math.exp(-ratePerSecond * deltaSeconds);
}
