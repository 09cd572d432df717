// The largest terms of the lunar series (Meeus, chapter 47), with the Sun's equation of centre
// folded into the two terms that depend on the Sun alone. Times are Julian dates in UT.
import { mod, sinDegrees, toRadians } from "../math";
import { getMeanPhaseTime } from "./newMoon";
import { J2000 } from "./solarLongitude";

const ABERRATION_DEGREES = 0.0057;
const MEAN_DEGREES_PER_DAY = 12.19075;
const ITERATION_COUNT = 6;

const { sin } = Math;

function getCenturies(time: number): number {
  return (time + 0.0008 - J2000) / 36525;
}

function getSunAnomaly(centuries: number): number {
  return 357.5291092 + 35999.0502909 * centuries;
}

/** Returns the degrees by which the Moon has gained on the Sun since lunation 0 opened. */
export function getElongation(time: number): number {
  const centuries = getCenturies(time);
  const meanDegrees = 297.8501921 + 445267.1114034 * centuries;
  // The mean elongation, the two mean anomalies and the argument of latitude.
  const mean = toRadians(meanDegrees);
  const sun = toRadians(getSunAnomaly(centuries));
  const moon = toRadians(134.9633964 + 477198.8675055 * centuries);
  const latitude = toRadians(93.272095 + 483202.0175233 * centuries);
  const periodicDegrees =
    6.288774 * sin(moon) +
    1.274027 * sin(2 * mean - moon) +
    0.658314 * sin(2 * mean) +
    0.213618 * sin(2 * moon) -
    2.0984 * sin(sun) -
    0.114332 * sin(2 * latitude) +
    0.058793 * sin(2 * mean - 2 * moon) +
    0.057066 * sin(2 * mean - sun - moon) +
    0.053322 * sin(2 * mean + moon) +
    0.045758 * sin(2 * mean - sun) -
    0.040923 * sin(sun - moon) -
    0.03472 * sin(mean) -
    0.030383 * sin(sun + moon) -
    0.02204 * sin(2 * sun) +
    0.015327 * sin(2 * mean - 2 * latitude) -
    0.012528 * sin(moon + 2 * latitude) +
    0.01098 * sin(moon - 2 * latitude) +
    0.010675 * sin(4 * mean - moon) +
    0.010034 * sin(3 * moon) +
    0.008548 * sin(4 * mean - 2 * moon) -
    0.007888 * sin(2 * mean + sun - moon) -
    0.006766 * sin(2 * mean + sun) -
    0.005163 * sin(mean - moon) +
    0.004987 * sin(mean + sun) +
    0.004036 * sin(2 * mean + moon - sun) +
    0.003994 * sin(2 * mean + 2 * moon) +
    0.003861 * sin(4 * mean) +
    0.003665 * sin(2 * mean - 3 * moon);
  return meanDegrees - 360 + ABERRATION_DEGREES + periodicDegrees;
}

/** Returns the time at which the Moon leads the Sun by `degrees` in `lunation`. */
export function findElongationTime(lunation: number, degrees: number): number {
  let time = getMeanPhaseTime(lunation + degrees / 360);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    time -= (getElongation(time) - 360 * lunation - degrees) / MEAN_DEGREES_PER_DAY;
  }
  return time;
}

/** Returns the Sun's sign in the sidereal zodiac, from 0 for Aries to 11 for Pisces. */
export function getSiderealSign(time: number): number {
  const centuries = getCenturies(time);
  const anomaly = getSunAnomaly(centuries);
  const meanLongitude = 280.46646 + 36000.76983 * centuries;
  const equationOfCentre = 1.914602 * sinDegrees(anomaly) + 0.019993 * sinDegrees(2 * anomaly);
  const precession = 23.857 + 1.397 * centuries;
  const longitude = meanLongitude + equationOfCentre - ABERRATION_DEGREES - precession;
  return Math.floor(mod(longitude, 360) / 30);
}
