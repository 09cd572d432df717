// The leading terms of VSOP87 (Bretagnon and Francou) for the Earth's longitude.
import { mod, RADIANS_PER_DEGREE, sinDegrees } from "../math";

export const J2000 = 2451545;

/** `amplitude` is in 1e-8 radians, `phase` in radians and `rate` in radians per millennium. */
const LONGITUDE_TERMS = [
  { amplitude: 175347046, phase: 0, rate: 0 },
  { amplitude: 3341656, phase: 4.6692568, rate: 6283.07585 },
  { amplitude: 34894, phase: 4.6261, rate: 12566.1517 },
  { amplitude: 3497, phase: 2.7441, rate: 5753.3849 },
  { amplitude: 3418, phase: 2.8289, rate: 3.5231 },
  { amplitude: 3136, phase: 3.6277, rate: 77713.7715 },
  { amplitude: 2676, phase: 4.4181, rate: 7860.4194 },
  { amplitude: 2343, phase: 6.1352, rate: 3930.2097 },
  { amplitude: 1324, phase: 0.7425, rate: 11506.7698 },
  { amplitude: 1273, phase: 2.0371, rate: 529.691 },
  { amplitude: 1199, phase: 1.1096, rate: 1577.3435 },
  { amplitude: 990, phase: 5.233, rate: 5884.927 },
  { amplitude: 902, phase: 2.045, rate: 26.298 },
  { amplitude: 857, phase: 3.508, rate: 398.149 },
  { amplitude: 780, phase: 1.179, rate: 5223.694 },
  { amplitude: 753, phase: 2.533, rate: 5507.553 },
  { amplitude: 505, phase: 4.583, rate: 18849.228 },
  { amplitude: 492, phase: 4.205, rate: 775.523 },
  { amplitude: 357, phase: 2.92, rate: 0.067 },
  { amplitude: 317, phase: 5.849, rate: 11790.629 },
  { amplitude: 284, phase: 1.899, rate: 796.298 },
  { amplitude: 271, phase: 0.315, rate: 10977.079 },
  { amplitude: 243, phase: 0.345, rate: 5486.778 },
  { amplitude: 206, phase: 4.806, rate: 2544.314 },
  { amplitude: 205, phase: 1.869, rate: 5573.143 },
  { amplitude: 202, phase: 2.458, rate: 6069.777 },
];

/** Returns the Sun's apparent longitude in degrees at a Julian date in Terrestrial Time. */
export function getSolarLongitude(time: number): number {
  const millennia = (time - J2000) / 365250;
  const centuries = 10 * millennia;

  let constant = 0;
  for (const { amplitude, phase, rate } of LONGITUDE_TERMS) {
    constant += amplitude * Math.cos(phase + rate * millennia);
  }
  const linear =
    628331966747 +
    206059 * Math.cos(2.678235 + 6283.07585 * millennia) +
    4303 * Math.cos(2.6351 + 12566.1517 * millennia);
  const quadratic = 52919 + 8720 * Math.cos(1.0721 + 6283.0758 * millennia);
  const earthRadians = (constant + linear * millennia + quadratic * millennia ** 2) / 1e8;

  const nutationArcsec =
    -17.2 * sinDegrees(125.04452 - 1934.136261 * centuries) -
    1.32 * sinDegrees(200.933 + 72001.5396 * centuries);
  const aberrationArcsec =
    -20.59 - 0.34 * Math.cos((357.529 + 35999.05 * centuries) * RADIANS_PER_DEGREE);
  const correction = (nutationArcsec + aberrationArcsec) / 3600;
  return mod(earthRadians / RADIANS_PER_DEGREE + 180 + correction, 360);
}
