// Meeus, Astronomical Algorithms, chapter 49, without the terms too small to move a date.
import { sinDegrees, toRadians } from "../math";

const SYNODIC_MONTH_DAYS = 29.530588861;
const MEAN_NEW_MOON_EPOCH = 2451550.09766;

const { sin } = Math;

/** Returns the lunation in progress on `julianDay` by mean motion. Lunation 0 opens 2000-01-06. */
export function estimateLunation(julianDay: number): number {
  return Math.floor((julianDay - MEAN_NEW_MOON_EPOCH) / SYNODIC_MONTH_DAYS);
}

/** Returns the Julian date at which the mean moon reaches `lunation`, which may be fractional. */
export function getMeanPhaseTime(lunation: number): number {
  return MEAN_NEW_MOON_EPOCH + SYNODIC_MONTH_DAYS * lunation;
}

/** Returns days. `sun` and `moon` are mean anomalies, and `e` scales for the Earth's eccentricity. */
function sumPeriodicTerms(lunation: number, centuries: number): number {
  const squaredCenturies = centuries * centuries;
  const e = 1 - 0.002516 * centuries;
  const sun = toRadians(2.5534 + 29.1053567 * lunation);
  const moon = toRadians(201.5643 + 385.81693528 * lunation + 0.0107582 * squaredCenturies);
  const latitude = toRadians(160.7108 + 390.67050284 * lunation - 0.0016118 * squaredCenturies);
  const node = toRadians(124.7746 - 1.56375588 * lunation);
  const sum =
    -40720 * sin(moon) +
    17241 * e * sin(sun) +
    1608 * sin(2 * moon) +
    1039 * sin(2 * latitude) +
    739 * e * sin(moon - sun) -
    514 * e * sin(moon + sun) +
    208 * e * e * sin(2 * sun) -
    111 * sin(moon - 2 * latitude) -
    57 * sin(moon + 2 * latitude) +
    56 * e * sin(2 * moon + sun) -
    42 * sin(3 * moon) +
    42 * e * sin(sun + 2 * latitude) +
    38 * e * sin(sun - 2 * latitude) -
    24 * e * sin(2 * moon - sun) -
    7 * sin(moon + 2 * sun) +
    4 * sin(2 * moon - 2 * latitude) +
    4 * sin(3 * sun) +
    3 * sin(moon + sun - 2 * latitude) +
    3 * sin(2 * moon + 2 * latitude) -
    3 * sin(moon + sun + 2 * latitude) +
    3 * sin(moon + 2 * latitude - sun) -
    2 * sin(moon - sun - 2 * latitude) -
    2 * sin(3 * moon + sun) +
    2 * sin(4 * moon) -
    17 * sin(node);
  return sum / 1e5;
}

/** Returns days. */
function sumPlanetaryTerms(lunation: number): number {
  const sum =
    325 * sinDegrees(299.77 + 0.107408 * lunation) +
    165 * sinDegrees(251.88 + 0.016321 * lunation) +
    164 * sinDegrees(251.83 + 26.651886 * lunation) +
    126 * sinDegrees(349.42 + 36.412478 * lunation) +
    110 * sinDegrees(84.66 + 18.206239 * lunation) +
    62 * sinDegrees(141.74 + 53.303771 * lunation) +
    60 * sinDegrees(207.14 + 2.453732 * lunation) +
    56 * sinDegrees(154.84 + 7.30686 * lunation) +
    47 * sinDegrees(34.52 + 27.261239 * lunation) +
    42 * sinDegrees(207.19 + 0.121824 * lunation) +
    40 * sinDegrees(291.34 + 1.844379 * lunation) +
    37 * sinDegrees(161.72 + 24.198154 * lunation) +
    35 * sinDegrees(239.56 + 25.513099 * lunation) +
    23 * sinDegrees(331.55 + 3.592518 * lunation);
  return sum / 1e6;
}

/** Returns the new moon that opens `lunation`, as a Julian date in Terrestrial Time. */
export function getNewMoonTime(lunation: number): number {
  const centuries = lunation / 1236.85;
  const meanTime = getMeanPhaseTime(lunation) + 0.00015437 * centuries * centuries;
  return meanTime + sumPeriodicTerms(lunation, centuries) + sumPlanetaryTerms(lunation);
}
