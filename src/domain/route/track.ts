import { computeHaversineM } from '../geo';
import type { Coordinate, RoutePoint } from '../types';
import { findOutlierIndexes, sortUsablePoints, type TimedPoints } from './cleaning';

/** Almost six days at one point per second. */
export const MAX_ROUTE_POINT_COUNT = 500_000;

/** A cleaned route as parallel arrays, with at least one point and strictly increasing times. */
export interface RouteTrack {
  pointCount: number;
  timesMs: Float64Array;
  lats: Float64Array;
  lons: Float64Array;
  /** NaN where the point has no altitude. */
  altitudesM: Float64Array;
  /** NaN where the point has no horizontal accuracy. */
  accuraciesM: Float32Array;
  /** Cumulative, from 0 at the first point. */
  distancesM: Float64Array;
  totalDistanceM: number;
}

/** Returns null when no point is usable. */
export function buildRouteTrack(points: RoutePoint[]): RouteTrack | null {
  const usable = sortUsablePoints(points);
  if (usable.points.length === 0) {
    return null;
  }
  const track = createTrack(usable);
  const outlierIndexes = findOutlierIndexes(track);
  if (outlierIndexes.size === 0) {
    return track;
  }
  return createTrack({
    points: usable.points.filter((_, index) => !outlierIndexes.has(index)),
    timesMs: usable.timesMs.filter((_, index) => !outlierIndexes.has(index)),
  });
}

function createTrack({ points, timesMs }: TimedPoints): RouteTrack {
  const pointCount = points.length;
  const lats = new Float64Array(pointCount);
  const lons = new Float64Array(pointCount);
  const altitudesM = new Float64Array(pointCount);
  const accuraciesM = new Float32Array(pointCount);
  const distancesM = new Float64Array(pointCount);
  let totalDistanceM = 0;
  let previous = points[0];
  for (let index = 0; index < pointCount; index++) {
    const point = points[index];
    totalDistanceM += computeHaversineM(previous.lat, previous.lon, point.lat, point.lon);
    lats[index] = point.lat;
    lons[index] = point.lon;
    altitudesM[index] = Number.isFinite(point.altM) ? (point.altM as number) : NaN;
    accuraciesM[index] = point.hAccM ?? NaN;
    distancesM[index] = totalDistanceM;
    previous = point;
  }
  return {
    pointCount,
    timesMs: new Float64Array(timesMs),
    lats,
    lons,
    altitudesM,
    accuraciesM,
    distancesM,
    totalDistanceM,
  };
}

export function getTrackCoordinate(track: RouteTrack, index: number): Coordinate {
  return { lat: track.lats[index], lon: track.lons[index] };
}

/** Both indexes are inclusive. Distances in the result start again at 0. */
export function sliceTrack(track: RouteTrack, firstIndex: number, lastIndex: number): RouteTrack {
  const endIndex = lastIndex + 1;
  const startDistanceM = track.distancesM[firstIndex];
  return {
    pointCount: endIndex - firstIndex,
    timesMs: track.timesMs.subarray(firstIndex, endIndex),
    lats: track.lats.subarray(firstIndex, endIndex),
    lons: track.lons.subarray(firstIndex, endIndex),
    altitudesM: track.altitudesM.subarray(firstIndex, endIndex),
    accuraciesM: track.accuraciesM.subarray(firstIndex, endIndex),
    distancesM: track.distancesM.subarray(firstIndex, endIndex).map(m => m - startDistanceM),
    totalDistanceM: track.distancesM[lastIndex] - startDistanceM,
  };
}
