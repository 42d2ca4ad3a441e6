import { computeDistanceM } from '../geo';
import { interpolateNumber } from '../math';
import {
  convertMetersToWorld,
  convertWorldToCoordinate,
  projectNear,
  projectToWorld,
} from '../mercator';
import { getTrackCoordinate, type RouteTrack } from '../route/track';
import type { Coordinate } from '../types';

const EXTENT_SAMPLE_COUNT = 200;
const MIN_EXTENT_M = 300;
/** An old location within this share of the route's extent is kept in view. */
const MAX_VISIBLE_EXTENT_RATIO = 0.6;
/** Longer lines are cut well outside the view: a dashed line across a continent is slow to draw. */
const MAX_LINE_EXTENT_RATIO = 10;

export interface LocationLink {
  /** The old location, or a point in its direction when it is very far. */
  end: Coordinate;
  /** False when showing the old location would shrink the route too much. */
  isInView: boolean;
}

/** The route's approximate reach from its start. */
export function measureRouteExtentM(track: RouteTrack): number {
  const start = getTrackCoordinate(track, 0);
  const step = Math.ceil(track.pointCount / EXTENT_SAMPLE_COUNT);
  let extentM = MIN_EXTENT_M;
  for (let index = 0; index < track.pointCount; index += step) {
    extentM = Math.max(extentM, computeDistanceM(start, getTrackCoordinate(track, index)));
  }
  return extentM;
}

/** The line from a route position to the item's old location. */
export function buildLocationLink(
  routePosition: Coordinate,
  oldLocation: Coordinate,
  routeExtentM: number,
): LocationLink {
  const from = projectToWorld(routePosition);
  const to = projectNear(oldLocation, from.x);
  const extentRatio =
    Math.hypot(to.x - from.x, to.y - from.y) /
    convertMetersToWorld(routeExtentM, routePosition.lat);
  if (extentRatio <= MAX_LINE_EXTENT_RATIO) {
    return { end: oldLocation, isInView: extentRatio <= MAX_VISIBLE_EXTENT_RATIO };
  }
  const fraction = MAX_LINE_EXTENT_RATIO / extentRatio;
  const end = convertWorldToCoordinate({
    x: interpolateNumber(from.x, to.x, fraction),
    y: interpolateNumber(from.y, to.y, fraction),
  });
  return { end, isInView: false };
}
