/** Returns the equivalent angle in [0, 360). */
export function normalizeDegrees(degrees: number): number {
  'worklet';
  return ((degrees % 360) + 360) % 360;
}

/** Returns the equivalent angle in [-180, 180): a longitude, or the shorter turn between two bearings. */
export function wrapDegrees(degrees: number): number {
  'worklet';
  return normalizeDegrees(degrees + 180) - 180;
}
