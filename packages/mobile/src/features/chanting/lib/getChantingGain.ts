const FALLOFF_METRES = 60;
const MIN_DISTANCE_GAIN = 0.15;

/** `hallDistanceMetres` is measured to the main hall's door, and is 0 inside the hall. */
export function getChantingGain(volume: number, hallDistanceMetres: number): number {
  return volume * Math.max(1 - hallDistanceMetres / FALLOFF_METRES, MIN_DISTANCE_GAIN);
}
