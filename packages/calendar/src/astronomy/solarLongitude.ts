// The leading terms of VSOP87 (Bretagnon and Francou) for the Earth's longitude.
import { mod, RADIANS_PER_DEGREE, sinDegrees, toRadians } from "../math";

export const J2000 = 2451545;

const { cos } = Math;

/** Returns the Sun's apparent longitude in degrees at a Julian date in Terrestrial Time. */
export function getSolarLongitude(time: number): number {
  const millennia = (time - J2000) / 365250;
  const centuries = 10 * millennia;

  const constant =
    175347046 +
    3341656 * cos(4.6692568 + 6283.07585 * millennia) +
    34894 * cos(4.6261 + 12566.1517 * millennia) +
    3497 * cos(2.7441 + 5753.3849 * millennia) +
    3418 * cos(2.8289 + 3.5231 * millennia) +
    3136 * cos(3.6277 + 77713.7715 * millennia) +
    2676 * cos(4.4181 + 7860.4194 * millennia) +
    2343 * cos(6.1352 + 3930.2097 * millennia) +
    1324 * cos(0.7425 + 11506.7698 * millennia) +
    1273 * cos(2.0371 + 529.691 * millennia) +
    1199 * cos(1.1096 + 1577.3435 * millennia) +
    990 * cos(5.233 + 5884.927 * millennia) +
    902 * cos(2.045 + 26.298 * millennia) +
    857 * cos(3.508 + 398.149 * millennia) +
    780 * cos(1.179 + 5223.694 * millennia) +
    753 * cos(2.533 + 5507.553 * millennia) +
    505 * cos(4.583 + 18849.228 * millennia) +
    492 * cos(4.205 + 775.523 * millennia) +
    357 * cos(2.92 + 0.067 * millennia) +
    317 * cos(5.849 + 11790.629 * millennia) +
    284 * cos(1.899 + 796.298 * millennia) +
    271 * cos(0.315 + 10977.079 * millennia) +
    243 * cos(0.345 + 5486.778 * millennia) +
    206 * cos(4.806 + 2544.314 * millennia) +
    205 * cos(1.869 + 5573.143 * millennia) +
    202 * cos(2.458 + 6069.777 * millennia);
  const linear =
    628331966747 +
    206059 * cos(2.678235 + 6283.07585 * millennia) +
    4303 * cos(2.6351 + 12566.1517 * millennia);
  const quadratic = 52919 + 8720 * cos(1.0721 + 6283.0758 * millennia);
  const earthRadians = (constant + linear * millennia + quadratic * millennia ** 2) / 1e8;

  const nutationArcsec =
    -17.2 * sinDegrees(125.04452 - 1934.136261 * centuries) -
    1.32 * sinDegrees(200.933 + 72001.5396 * centuries);
  const aberrationArcsec = -20.59 - 0.34 * cos(toRadians(357.529 + 35999.05 * centuries));
  const correction = (nutationArcsec + aberrationArcsec) / 3600;
  return mod(earthRadians / RADIANS_PER_DEGREE + 180 + correction, 360);
}
