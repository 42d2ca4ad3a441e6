import type { Coordinate } from './types';

export const EARTH_RADIUS_M = 6371008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Takes scalars, so that loops over a route allocate nothing. */
export function computeHaversineM(lat1: number, lon1: number, lat2: number, lon2: number): number {
  const latSine = Math.sin(((lat2 - lat1) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((lon2 - lon1) * RADIANS_PER_DEGREE) / 2);
  const latScale = Math.cos(lat1 * RADIANS_PER_DEGREE) * Math.cos(lat2 * RADIANS_PER_DEGREE);
  const chordSquared = latSine * latSine + latScale * lonSine * lonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(chordSquared < 1 ? Math.sqrt(chordSquared) : 1);
}

export function computeDistanceM(from: Coordinate, to: Coordinate): number {
  return computeHaversineM(from.lat, from.lon, to.lat, to.lon);
}

/** Returns the equivalent longitude in [-180, 180). */
export function normalizeLongitude(lon: number): number {
  return lon >= -180 && lon < 180 ? lon : ((((lon + 180) % 360) + 360) % 360) - 180;
}

/** False for NaN, for values out of range, and for (0, 0), which devices write without a fix. */
export function isValidCoordinate(lat: number, lon: number): boolean {
  return lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180 && (lat !== 0 || lon !== 0);
}
