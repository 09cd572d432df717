// The largest terms of the lunar series (Meeus, chapter 47), with the Sun's equation of centre
// folded into the two terms that depend on the Sun alone. Times are Julian dates in UT.
import { mod, sinDegrees } from "../math";
import { getMeanPhaseTime } from "./newMoon";
import { J2000 } from "./solarLongitude";

const ABERRATION_DEGREES = 0.0057;
const MEAN_DEGREES_PER_DAY = 12.19075;
const ITERATION_COUNT = 6;

/** `amplitude` is in degrees. The other fields multiply the four arguments. */
const ELONGATION_TERMS = [
  { amplitude: 6.288774, elongation: 0, sun: 0, moon: 1, latitude: 0 },
  { amplitude: 1.274027, elongation: 2, sun: 0, moon: -1, latitude: 0 },
  { amplitude: 0.658314, elongation: 2, sun: 0, moon: 0, latitude: 0 },
  { amplitude: 0.213618, elongation: 0, sun: 0, moon: 2, latitude: 0 },
  { amplitude: -2.0984, elongation: 0, sun: 1, moon: 0, latitude: 0 },
  { amplitude: -0.114332, elongation: 0, sun: 0, moon: 0, latitude: 2 },
  { amplitude: 0.058793, elongation: 2, sun: 0, moon: -2, latitude: 0 },
  { amplitude: 0.057066, elongation: 2, sun: -1, moon: -1, latitude: 0 },
  { amplitude: 0.053322, elongation: 2, sun: 0, moon: 1, latitude: 0 },
  { amplitude: 0.045758, elongation: 2, sun: -1, moon: 0, latitude: 0 },
  { amplitude: -0.040923, elongation: 0, sun: 1, moon: -1, latitude: 0 },
  { amplitude: -0.03472, elongation: 1, sun: 0, moon: 0, latitude: 0 },
  { amplitude: -0.030383, elongation: 0, sun: 1, moon: 1, latitude: 0 },
  { amplitude: -0.02204, elongation: 0, sun: 2, moon: 0, latitude: 0 },
  { amplitude: 0.015327, elongation: 2, sun: 0, moon: 0, latitude: -2 },
  { amplitude: -0.012528, elongation: 0, sun: 0, moon: 1, latitude: 2 },
  { amplitude: 0.01098, elongation: 0, sun: 0, moon: 1, latitude: -2 },
  { amplitude: 0.010675, elongation: 4, sun: 0, moon: -1, latitude: 0 },
  { amplitude: 0.010034, elongation: 0, sun: 0, moon: 3, latitude: 0 },
  { amplitude: 0.008548, elongation: 4, sun: 0, moon: -2, latitude: 0 },
  { amplitude: -0.007888, elongation: 2, sun: 1, moon: -1, latitude: 0 },
  { amplitude: -0.006766, elongation: 2, sun: 1, moon: 0, latitude: 0 },
  { amplitude: -0.005163, elongation: 1, sun: 0, moon: -1, latitude: 0 },
  { amplitude: 0.004987, elongation: 1, sun: 1, moon: 0, latitude: 0 },
  { amplitude: 0.004036, elongation: 2, sun: -1, moon: 1, latitude: 0 },
  { amplitude: 0.003994, elongation: 2, sun: 0, moon: 2, latitude: 0 },
  { amplitude: 0.003861, elongation: 4, sun: 0, moon: 0, latitude: 0 },
  { amplitude: 0.003665, elongation: 2, sun: 0, moon: -3, latitude: 0 },
];

function getCenturies(time: number): number {
  return (time + 0.0008 - J2000) / 36525;
}

function getSunAnomaly(centuries: number): number {
  return 357.5291092 + 35999.0502909 * centuries;
}

/** Returns the degrees by which the Moon has gained on the Sun since lunation 0 opened. */
export function getElongation(time: number): number {
  const centuries = getCenturies(time);
  const meanElongation = 297.8501921 + 445267.1114034 * centuries;
  const sunAnomaly = getSunAnomaly(centuries);
  const moonAnomaly = 134.9633964 + 477198.8675055 * centuries;
  const latitudeArgument = 93.272095 + 483202.0175233 * centuries;

  let degrees = meanElongation + ABERRATION_DEGREES - 360;
  for (const { amplitude, elongation, sun, moon, latitude } of ELONGATION_TERMS) {
    const argument =
      elongation * meanElongation +
      sun * sunAnomaly +
      moon * moonAnomaly +
      latitude * latitudeArgument;
    degrees += amplitude * sinDegrees(argument);
  }
  return degrees;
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
