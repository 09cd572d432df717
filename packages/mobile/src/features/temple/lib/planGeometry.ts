/** A position on the site plan in metres: x grows eastwards and z southwards. */
export type Point = { x: number; z: number };

/** An axis-aligned rectangle around its centre. `width` spans x and `depth` spans z. */
export type Rectangle = Point & { width: number; depth: number };

export function createRectangle(
  west: number,
  east: number,
  north: number,
  south: number,
): Rectangle {
  return {
    x: (west + east) / 2,
    z: (north + south) / 2,
    width: Math.abs(east - west),
    depth: Math.abs(south - north),
  };
}

export function getEdges({ x, z, width, depth }: Rectangle) {
  return { west: x - width / 2, east: x + width / 2, north: z - depth / 2, south: z + depth / 2 };
}

export function expandRectangle({ x, z, width, depth }: Rectangle, margin: number): Rectangle {
  return { x, z, width: width + 2 * margin, depth: depth + 2 * margin };
}

export function containsPoint(rectangle: Rectangle, x: number, z: number): boolean {
  return (
    Math.abs(x - rectangle.x) <= rectangle.width / 2 &&
    Math.abs(z - rectangle.z) <= rectangle.depth / 2
  );
}

/** Returns 0 inside the rectangle. */
export function getDistanceToRectangle(rectangle: Rectangle, x: number, z: number): number {
  const distanceX = Math.max(Math.abs(x - rectangle.x) - rectangle.width / 2, 0);
  const distanceZ = Math.max(Math.abs(z - rectangle.z) - rectangle.depth / 2, 0);
  return Math.sqrt(distanceX * distanceX + distanceZ * distanceZ);
}

export function getDistance(from: Point, to: Point): number {
  return Math.sqrt((to.x - from.x) ** 2 + (to.z - from.z) ** 2);
}

export function offsetPoint(origin: Point, east: number, south: number): Point {
  return { x: origin.x + east, z: origin.z + south };
}

/** Yaw in radians: 0 faces north, and positive values turn left. */
export function getYawTowards(from: Point, to: Point): number {
  return Math.atan2(from.x - to.x, from.z - to.z);
}

/** The shortest signed rotation from `fromYaw` to `toYaw`. */
export function getYawDifference(fromYaw: number, toYaw: number): number {
  return Math.atan2(Math.sin(toYaw - fromYaw), Math.cos(toYaw - fromYaw));
}
