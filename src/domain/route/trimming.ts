import { computeDistanceM } from '../geo';
import { getTrackCoordinate, sliceTrack, type RouteTrack } from './track';

export const HIDDEN_END_RADIUS_M = 200;

/**
 * Removes the route until it first gets `HIDDEN_END_RADIUS_M` from its start, and likewise backwards
 * from its end. Returns null when no line remains.
 */
export function trimRouteEnds(track: RouteTrack): RouteTrack | null {
  const firstIndex = findFirstDistantIndex(track, 0, 1);
  const lastIndex = findFirstDistantIndex(track, track.pointCount - 1, -1);
  return firstIndex < lastIndex ? sliceTrack(track, firstIndex, lastIndex) : null;
}

/** Returns an index just outside the track when every point is within the radius. */
function findFirstDistantIndex(track: RouteTrack, originIndex: number, step: 1 | -1): number {
  const origin = getTrackCoordinate(track, originIndex);
  let index = originIndex;
  while (
    index >= 0 &&
    index < track.pointCount &&
    computeDistanceM(origin, getTrackCoordinate(track, index)) < HIDDEN_END_RADIUS_M
  ) {
    index += step;
  }
  return index;
}
