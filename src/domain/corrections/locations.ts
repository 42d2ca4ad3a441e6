import { normalizeLongitude } from '../geo';
import type { Coordinate } from '../types';

/** Two reads of one stored location differ by less than this, about 0.1 m. */
const READ_TOLERANCE_DEG = 1e-6;
/** The coarsest format, MP4, stores four decimals, about 11 m. */
const ROUNDING_TOLERANCE_DEG = 1e-4;

export function isSameLocation(a: Coordinate | null, b: Coordinate | null): boolean {
  return isWithinTolerance(a, b, READ_TOLERANCE_DEG);
}

/** True when a file format can have stored one location as the other. */
export function isWithinRounding(a: Coordinate | null, b: Coordinate | null): boolean {
  return isWithinTolerance(a, b, ROUNDING_TOLERANCE_DEG);
}

function isWithinTolerance(
  a: Coordinate | null,
  b: Coordinate | null,
  toleranceDeg: number,
): boolean {
  if (!a || !b) {
    return a === b;
  }
  return (
    Math.abs(a.lat - b.lat) <= toleranceDeg &&
    Math.abs(normalizeLongitude(a.lon - b.lon)) <= toleranceDeg
  );
}
