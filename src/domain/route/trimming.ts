import { computeDistanceM } from '../geo';
import { MAX_CERTAIN_ERROR_M } from './position';
import { getTrackCoordinate, sliceTrack, type RouteTrack } from './track';

export const HIDDEN_END_RADIUS_M = 200;

/**
 * Removes the route until it first gets `HIDDEN_END_RADIUS_M` from its start, and likewise backwards
 * from its end. Returns null when no line remains.
 */
export function trimRouteEnds(track: RouteTrack): RouteTrack | null {
  const firstIndex = findFirstVisibleIndex(track, 0, 1);
  const lastIndex = findFirstVisibleIndex(track, track.pointCount - 1, -1);
  return firstIndex < lastIndex ? sliceTrack(track, firstIndex, lastIndex) : null;
}

/**
 * A stale or inaccurate fix at `endIndex` can be a whole radius from the athlete. The first distant
 * point is then the true end, so the radius applies again from there.
 */
function findFirstVisibleIndex(track: RouteTrack, endIndex: number, step: 1 | -1): number {
  const index = findFirstDistantIndex(track, endIndex, step);
  const isReachedByJump = isLongEdge(track, index, -step) && !isLongEdge(track, index, step);
  const isEndInaccurate = track.accuraciesM[endIndex] > MAX_CERTAIN_ERROR_M;
  return isReachedByJump || isEndInaccurate ? findFirstDistantIndex(track, index, step) : index;
}

/** False for an edge outside the track. */
function isLongEdge({ distancesM }: RouteTrack, index: number, step: number): boolean {
  return Math.abs(distancesM[index + step] - distancesM[index]) >= HIDDEN_END_RADIUS_M;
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
