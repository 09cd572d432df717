const DEAD_ZONE = 0.12;

/** Converts a drag in screen points to a vector of length 0 to 1, which reaches 1 at `radius`. */
export function getJoystickDeflection(dragX: number, dragY: number, radius: number) {
  const distance = Math.hypot(dragX, dragY);
  if (distance < radius * DEAD_ZONE) return { right: 0, forward: 0 };
  const scale = Math.max(distance, radius);
  return { right: dragX / scale, forward: -dragY / scale };
}
