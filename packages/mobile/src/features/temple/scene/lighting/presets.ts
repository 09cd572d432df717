import type { DayPhase } from "../../lib/dayPhase";
import type { Vector } from "../geometry/vector";

/** Colours are sRGB triples. Light colours multiply a surface, and may exceed 1 in sum. */
export type LightingVectors = {
  /** Towards the sun, or the moon at night. */
  sunDirection: Vector;
  sunLight: Vector;
  skyLight: Vector;
  bounceLight: Vector;
  zenithColor: Vector;
  horizonColor: Vector;
  /** The sky and the mist in the sun's direction. */
  glowColor: Vector;
  mistColor: Vector;
  ridgeColor: Vector;
  cloudColor: Vector;
};

export type LightingLevels = { lampLevel: number; starLevel: number; mistDensity: number };

/** The moon always stands over the main hall, where the main views can see its phase. */
export const MOON_DIRECTION: Vector = [0.1, 0.59, -0.8];

export const LIGHTING_PRESETS: Record<
  DayPhase,
  { vectors: LightingVectors; levels: LightingLevels }
> = {
  dawn: {
    vectors: {
      sunDirection: [0.5, 0.44, 0.75],
      sunLight: [0.64, 0.48, 0.26],
      skyLight: [0.58, 0.64, 0.8],
      bounceLight: [0.62, 0.54, 0.54],
      zenithColor: [0.5, 0.66, 0.84],
      horizonColor: [1, 0.82, 0.76],
      glowColor: [1, 0.9, 0.72],
      mistColor: [0.88, 0.8, 0.83],
      ridgeColor: [0.3, 0.38, 0.56],
      cloudColor: [1, 0.86, 0.82],
    },
    levels: { lampLevel: 0.22, starLevel: 0, mistDensity: 0.013 },
  },
  day: {
    vectors: {
      sunDirection: [0.46, 0.66, 0.6],
      sunLight: [0.52, 0.43, 0.24],
      skyLight: [0.66, 0.73, 0.86],
      bounceLight: [0.8, 0.74, 0.64],
      zenithColor: [0.34, 0.6, 0.84],
      horizonColor: [0.8, 0.9, 0.94],
      glowColor: [0.96, 0.99, 1],
      mistColor: [0.76, 0.86, 0.89],
      ridgeColor: [0.17, 0.37, 0.44],
      cloudColor: [1, 1, 0.98],
    },
    levels: { lampLevel: 0, starLevel: 0, mistDensity: 0.0085 },
  },
  dusk: {
    vectors: {
      sunDirection: [-0.62, 0.4, 0.68],
      sunLight: [0.56, 0.36, 0.1],
      skyLight: [0.58, 0.55, 0.7],
      bounceLight: [0.74, 0.56, 0.5],
      zenithColor: [0.27, 0.29, 0.55],
      horizonColor: [1, 0.66, 0.46],
      glowColor: [1, 0.78, 0.44],
      mistColor: [0.82, 0.56, 0.52],
      ridgeColor: [0.2, 0.18, 0.38],
      cloudColor: [1, 0.64, 0.52],
    },
    levels: { lampLevel: 0.65, starLevel: 0, mistDensity: 0.01 },
  },
  night: {
    vectors: {
      sunDirection: MOON_DIRECTION,
      sunLight: [0.16, 0.21, 0.25],
      skyLight: [0.25, 0.33, 0.54],
      bounceLight: [0.24, 0.25, 0.36],
      zenithColor: [0.03, 0.05, 0.15],
      horizonColor: [0.15, 0.23, 0.41],
      glowColor: [0.2, 0.3, 0.5],
      mistColor: [0.13, 0.2, 0.35],
      ridgeColor: [0, 0.02, 0.08],
      cloudColor: [0.2, 0.27, 0.43],
    },
    levels: { lampLevel: 1, starLevel: 1, mistDensity: 0.012 },
  },
};
