/**
 * Returns the SVG path of the lit part of a moon of radius 1, centred on the origin.
 * `phase` is 0 at new moon and 0.5 at full moon. A waxing moon is lit on the right.
 */
export function buildMoonPath(phase: number): string {
  const isWaxing = phase < 0.5;
  const terminatorX = Math.cos(2 * Math.PI * phase);
  const isCrescent = terminatorX > 0;
  const limbSweep = isWaxing ? 1 : 0;
  const terminatorSweep = isWaxing === isCrescent ? 0 : 1;
  const limb = `A1 1 0 0 ${limbSweep} 0 1`;
  const terminator = `A${Math.abs(terminatorX).toFixed(3)} 1 0 0 ${terminatorSweep} 0 -1`;
  return `M0 -1${limb}${terminator}Z`;
}
