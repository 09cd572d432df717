// Meeus, Astronomical Algorithms, chapter 49, without the terms too small to move a date.
import { RADIANS_PER_DEGREE, sinDegrees } from "../math";

const SYNODIC_MONTH_DAYS = 29.530588861;
const MEAN_NEW_MOON_EPOCH = 2451550.09766;

/** `amplitude` is in 1e-5 days. `sun`, `moon` and `latitude` multiply the three arguments. */
const PERIODIC_TERMS = [
  { amplitude: -40720, eccentricityPower: 0, sun: 0, moon: 1, latitude: 0 },
  { amplitude: 17241, eccentricityPower: 1, sun: 1, moon: 0, latitude: 0 },
  { amplitude: 1608, eccentricityPower: 0, sun: 0, moon: 2, latitude: 0 },
  { amplitude: 1039, eccentricityPower: 0, sun: 0, moon: 0, latitude: 2 },
  { amplitude: 739, eccentricityPower: 1, sun: -1, moon: 1, latitude: 0 },
  { amplitude: -514, eccentricityPower: 1, sun: 1, moon: 1, latitude: 0 },
  { amplitude: 208, eccentricityPower: 2, sun: 2, moon: 0, latitude: 0 },
  { amplitude: -111, eccentricityPower: 0, sun: 0, moon: 1, latitude: -2 },
  { amplitude: -57, eccentricityPower: 0, sun: 0, moon: 1, latitude: 2 },
  { amplitude: 56, eccentricityPower: 1, sun: 1, moon: 2, latitude: 0 },
  { amplitude: -42, eccentricityPower: 0, sun: 0, moon: 3, latitude: 0 },
  { amplitude: 42, eccentricityPower: 1, sun: 1, moon: 0, latitude: 2 },
  { amplitude: 38, eccentricityPower: 1, sun: 1, moon: 0, latitude: -2 },
  { amplitude: -24, eccentricityPower: 1, sun: -1, moon: 2, latitude: 0 },
  { amplitude: -7, eccentricityPower: 0, sun: 2, moon: 1, latitude: 0 },
  { amplitude: 4, eccentricityPower: 0, sun: 0, moon: 2, latitude: -2 },
  { amplitude: 4, eccentricityPower: 0, sun: 3, moon: 0, latitude: 0 },
  { amplitude: 3, eccentricityPower: 0, sun: 1, moon: 1, latitude: -2 },
  { amplitude: 3, eccentricityPower: 0, sun: 0, moon: 2, latitude: 2 },
  { amplitude: -3, eccentricityPower: 0, sun: 1, moon: 1, latitude: 2 },
  { amplitude: 3, eccentricityPower: 0, sun: -1, moon: 1, latitude: 2 },
  { amplitude: -2, eccentricityPower: 0, sun: -1, moon: 1, latitude: -2 },
  { amplitude: -2, eccentricityPower: 0, sun: 1, moon: 3, latitude: 0 },
  { amplitude: 2, eccentricityPower: 0, sun: 0, moon: 4, latitude: 0 },
];

/** `amplitude` is in 1e-6 days, `phase` in degrees and `rate` in degrees per lunation. */
const PLANETARY_TERMS = [
  { amplitude: 325, phase: 299.77, rate: 0.107408 },
  { amplitude: 165, phase: 251.88, rate: 0.016321 },
  { amplitude: 164, phase: 251.83, rate: 26.651886 },
  { amplitude: 126, phase: 349.42, rate: 36.412478 },
  { amplitude: 110, phase: 84.66, rate: 18.206239 },
  { amplitude: 62, phase: 141.74, rate: 53.303771 },
  { amplitude: 60, phase: 207.14, rate: 2.453732 },
  { amplitude: 56, phase: 154.84, rate: 7.30686 },
  { amplitude: 47, phase: 34.52, rate: 27.261239 },
  { amplitude: 42, phase: 207.19, rate: 0.121824 },
  { amplitude: 40, phase: 291.34, rate: 1.844379 },
  { amplitude: 37, phase: 161.72, rate: 24.198154 },
  { amplitude: 35, phase: 239.56, rate: 25.513099 },
  { amplitude: 23, phase: 331.55, rate: 3.592518 },
];

/** Returns the lunation in progress on `julianDay` by mean motion. Lunation 0 opens 2000-01-06. */
export function estimateLunation(julianDay: number): number {
  return Math.floor((julianDay - MEAN_NEW_MOON_EPOCH) / SYNODIC_MONTH_DAYS);
}

/** Returns the Julian date at which the mean moon reaches `lunation`, which may be fractional. */
export function getMeanPhaseTime(lunation: number): number {
  return MEAN_NEW_MOON_EPOCH + SYNODIC_MONTH_DAYS * lunation;
}

/** Returns the new moon that opens `lunation`, as a Julian date in Terrestrial Time. */
export function getNewMoonTime(lunation: number): number {
  const centuries = lunation / 1236.85;
  const eccentricity = 1 - 0.002516 * centuries;
  const sunAnomaly = 2.5534 + 29.1053567 * lunation;
  const moonAnomaly = 201.5643 + 385.81693528 * lunation + 0.0107582 * centuries ** 2;
  const latitudeArgument = 160.7108 + 390.67050284 * lunation - 0.0016118 * centuries ** 2;
  const ascendingNode = 124.7746 - 1.56375588 * lunation;

  let time = getMeanPhaseTime(lunation) + 0.00015437 * centuries ** 2;
  time -= 0.00017 * sinDegrees(ascendingNode);
  for (const { amplitude, eccentricityPower, sun, moon, latitude } of PERIODIC_TERMS) {
    const degrees = sun * sunAnomaly + moon * moonAnomaly + latitude * latitudeArgument;
    time +=
      (amplitude / 1e5) *
      eccentricity ** eccentricityPower *
      Math.sin(degrees * RADIANS_PER_DEGREE);
  }
  for (const { amplitude, phase, rate } of PLANETARY_TERMS) {
    time += (amplitude / 1e6) * Math.sin((phase + rate * lunation) * RADIANS_PER_DEGREE);
  }
  return time;
}
