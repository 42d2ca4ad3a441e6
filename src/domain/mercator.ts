import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, normalizeLongitude } from './geo';
import { clampNumber } from './math';
import type { Coordinate, Insets, MapRegion, Point, Size } from './types';

const MAX_LATITUDE = 85.0511;
/** A stationary route is shown at this scale instead of an infinite zoom. */
const MIN_FITTED_EXTENT_M = 150;

export const NO_INSETS: Insets = { top: 0, right: 0, bottom: 0, left: 0 };

export function createUniformInsets(inset: number): Insets {
  return { top: inset, right: inset, bottom: inset, left: inset };
}

/** Web Mercator, with the world as a unit square and its origin in the north-west. */
export function projectToWorld({ lat, lon }: Coordinate): Point {
  const sine = Math.sin(clampNumber(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE);
  return { x: lon / 360 + 0.5, y: 0.5 - Math.log((1 + sine) / (1 - sine)) / (4 * Math.PI) };
}

export function convertWorldToCoordinate({ x, y }: Point): Coordinate {
  const lat = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
  return { lat, lon: normalizeLongitude((x - 0.5) * 360) };
}

/** Projects onto the copy of the world nearest to `referenceX`, across the antimeridian if needed. */
export function projectNear(coordinate: Coordinate, referenceX: number): Point {
  const { x, y } = projectToWorld(coordinate);
  return { x: x - Math.round(x - referenceX), y };
}

export function convertMetersToWorld(distanceM: number, lat: number): number {
  const latScale = Math.cos(clampNumber(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE);
  return distanceM / (2 * Math.PI * EARTH_RADIUS_M * latScale);
}

/** The smallest region that shows `coordinates` (at least one) inside `padding`, undistorted. */
export function fitRegion(coordinates: Coordinate[], size: Size, padding: Insets): MapRegion {
  const origin = projectToWorld(coordinates[0]);
  const min = { ...origin };
  const max = { ...origin };
  for (const coordinate of coordinates) {
    const { x, y } = projectNear(coordinate, origin.x);
    min.x = Math.min(min.x, x);
    min.y = Math.min(min.y, y);
    max.x = Math.max(max.x, x);
    max.y = Math.max(max.y, y);
  }
  const minExtent = convertMetersToWorld(MIN_FITTED_EXTENT_M, coordinates[0].lat);
  const worldPerPixel = Math.max(
    Math.max(max.x - min.x, minExtent) / Math.max(size.width - padding.left - padding.right, 1),
    Math.max(max.y - min.y, minExtent) / Math.max(size.height - padding.top - padding.bottom, 1),
  );
  const center = convertWorldToCoordinate({
    x: (min.x + max.x + (padding.right - padding.left) * worldPerPixel) / 2,
    y: (min.y + max.y + (padding.bottom - padding.top) * worldPerPixel) / 2,
  });
  return { center, mercatorWidth: worldPerPixel * size.width };
}

export type Projector = (coordinate: Coordinate) => Point;

/** Maps coordinates to positions in a view of `size` that shows `region`. */
export function createProjector(region: MapRegion, size: Size): Projector {
  const center = projectToWorld(region.center);
  const scale = size.width / region.mercatorWidth;
  return coordinate => {
    const { x, y } = projectNear(coordinate, center.x);
    return {
      x: (x - center.x) * scale + size.width / 2,
      y: (y - center.y) * scale + size.height / 2,
    };
  };
}
