import simplify from 'simplify-js';
import { convertMetersToWorld, projectNear, projectToWorld } from '../mercator';
import type { Coordinate, Point } from '../types';
import { isGapAfter } from './position';
import { getTrackCoordinate, type RouteTrack } from './track';

/** Candidate points are this many tolerances apart, which bounds the work on long routes. */
const CANDIDATE_SPACING_TOLERANCES = 4;

export interface RouteSegment {
  coordinates: Coordinate[];
  /** A straight line across missing GPS data, drawn dashed. */
  isGap: boolean;
}

/**
 * Splits the track at its gaps and simplifies it for drawing. The line deviates by about
 * `toleranceM`, which by default is under a pixel on a full-screen map.
 */
export function buildRouteSegments(
  track: RouteTrack,
  toleranceM: number = track.totalDistanceM / 8000,
): RouteSegment[] {
  const { pointCount, distancesM } = track;
  const spacingM = toleranceM * CANDIDATE_SPACING_TOLERANCES;
  const segments: RouteSegment[] = [];
  let indexes = [0];
  let nextDistanceM = spacingM;
  for (let index = 1; index < pointCount; index++) {
    if (distancesM[index] <= nextDistanceM) {
      continue;
    }
    if (isGapAfter(track, index - 1)) {
      segments.push(
        { coordinates: simplifyPoints(track, [...indexes, index - 1], toleranceM), isGap: false },
        { coordinates: [index - 1, index].map(end => getTrackCoordinate(track, end)), isGap: true },
      );
      indexes = [];
    }
    indexes.push(index);
    nextDistanceM = distancesM[index] + spacingM;
  }
  const coordinates = simplifyPoints(track, [...indexes, pointCount - 1], toleranceM);
  return [...segments, { coordinates, isGap: false }];
}

function simplifyPoints(track: RouteTrack, indexes: number[], toleranceM: number): Coordinate[] {
  const start = getTrackCoordinate(track, 0);
  const referenceX = projectToWorld(start).x;
  const points = indexes.map(index => {
    const coordinate = getTrackCoordinate(track, index);
    const { x, y } = projectNear(coordinate, referenceX);
    return { x, y, coordinate };
  });
  const keptPoints = simplify(points, convertMetersToWorld(toleranceM, start.lat), true);
  return (keptPoints as (Point & { coordinate: Coordinate })[]).map(point => point.coordinate);
}
