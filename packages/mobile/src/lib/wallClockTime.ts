/** A time of day as `HH:mm`, without a time zone. */
export type WallClockTime = string;

export function parseWallClockTime(time: WallClockTime): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3, 5)) };
}
