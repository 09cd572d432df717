export const RING_WIDTH = 360;
export const RING_HEIGHT = 436;
export const RING_CENTRE = RING_WIDTH / 2;
export const FULL_MALA_BEAD_COUNT = 108;

// Small beads are wider than they are long, as on a real mala of 108.
const MIN_BEAD_WIDTH = 16;
// The bare cord between the counted beads and the others.
const GAP_LENGTH = 20;
const MARKER_INTERVAL = 27;
const BEADS_PER_SECTION = 9;

/** SVG path data for one bead in one position. */
type BeadShape = { outline: string; grain: string };
export type Bead = { isMarker: boolean; buildShape: (isCounted: boolean) => BeadShape };
type RingGeometry = {
  radius: number;
  guruRadius: number;
  sections: { startIndex: number; beads: Bead[] }[];
};

export function getBeadCount(goal: number | null): number {
  return Math.min(goal ?? Infinity, FULL_MALA_BEAD_COUNT);
}

/** A completed ring stays full until the next bead. */
export function getCountedBeadCount(totalCount: number, beadCount: number): number {
  return totalCount === 0 ? 0 : ((totalCount - 1) % beadCount) + 1;
}

/** Lays `beadCount` beads clockwise from the guru bead, which is at the bottom. */
export function buildRingGeometry(beadCount: number): RingGeometry {
  const radius = RING_CENTRE - 8 - 460 / beadCount;
  const guruRadius = 11 + 270 / beadCount;
  const beadLength = (2 * Math.PI * radius - 2 * guruRadius - GAP_LENGTH) / beadCount;
  const halfLength = beadLength / 2 + 0.25;
  const halfWidth = Math.max(beadLength * 1.04, MIN_BEAD_WIDTH) / 2;

  // Shapes are paths in ring coordinates, because a rotate transform would also rotate the shading.
  function buildShapeAt(index: number, offset: number): BeadShape {
    const angle = (guruRadius + (index + 0.5) * beadLength + offset) / radius;
    const [sin, cos] = [Math.sin(angle), Math.cos(angle)];

    function formatPoint(along: number, across: number): string {
      const distance = radius + across * halfWidth;
      const x = RING_CENTRE - distance * sin + along * halfLength * cos;
      const y = RING_CENTRE + distance * cos + along * halfLength * sin;
      return `${x.toFixed(2)} ${y.toFixed(2)}`;
    }

    const arc = `A${halfLength.toFixed(2)} ${halfWidth.toFixed(2)} ${((angle * 180) / Math.PI).toFixed(1)} 0 1`;
    const curvature = 0.3 * Math.sin(index * 2.4);
    const slope = 0.16 * Math.cos(index * 1.7);
    const grainLines = [-0.58, -0.34, -0.05, 0.14, 0.42, 0.62].map((across) => {
      const extent = 0.94 * Math.sqrt(1 - (Math.abs(across) + Math.abs(slope)) ** 2);
      const control = formatPoint(0, across * 1.35 + curvature);
      return `M${formatPoint(-extent, across - slope)}Q${control} ${formatPoint(extent, across + slope)}`;
    });
    return {
      outline: `M${formatPoint(-1, 0)}${arc} ${formatPoint(1, 0)}${arc} ${formatPoint(-1, 0)}Z`,
      grain: grainLines.join(""),
    };
  }

  const beads = Array.from({ length: beadCount }, (_, index) => ({
    isMarker: (index + 1) % MARKER_INTERVAL === 0 && index + 1 < beadCount,
    buildShape: (isCounted: boolean) => buildShapeAt(index, isCounted ? 0 : GAP_LENGTH),
  }));
  const sections = Array.from({ length: Math.ceil(beadCount / BEADS_PER_SECTION) }, (_, index) => {
    const startIndex = index * BEADS_PER_SECTION;
    return { startIndex, beads: beads.slice(startIndex, startIndex + BEADS_PER_SECTION) };
  });
  return { radius, guruRadius, sections };
}
