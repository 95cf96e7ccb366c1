/** Returns the non-negative remainder of `value` divided by `divisor`. */
export function getModulo(value: number, divisor: number): number {
  return ((value % divisor) + divisor) % divisor;
}

export function clampToRange(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the screen offset of a point at `radius` on `bearingDeg`, with north up and y increasing downward. */
export function getPolarOffset(bearingDeg: number, radius: number): { x: number; y: number } {
  const angle = bearingDeg * RADIANS_PER_DEGREE;
  return { x: Math.sin(angle) * radius, y: -Math.cos(angle) * radius };
}
