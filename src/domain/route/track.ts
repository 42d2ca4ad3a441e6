import { computeHaversineM } from '../geo';
import type { Coordinate, RoutePoint } from '../types';
import { findOutlierIndexes, sortUsableSamples } from './cleaning';
import { convertPointsToSamples, selectSamples, type RouteSamples } from './samples';

/** Almost six days at one point per second. */
export const MAX_ROUTE_POINT_COUNT = 500_000;

/** A cleaned route, with at least one point and strictly increasing times. */
export interface RouteTrack extends RouteSamples {
  pointCount: number;
  /** Cumulative, from 0 at the first point. */
  distancesM: Float64Array;
  totalDistanceM: number;
}

/** Returns null when no point is usable. */
export function buildRouteTrack(points: RoutePoint[]): RouteTrack | null {
  return buildTrackFromSamples(convertPointsToSamples(points));
}

/** Returns null when no point is usable. The track can share its arrays with `samples`. */
export function buildTrackFromSamples(samples: RouteSamples): RouteTrack | null {
  const usableSamples = sortUsableSamples(samples);
  if (usableSamples.timesMs.length === 0) {
    return null;
  }
  const track = createTrack(usableSamples);
  const outlierIndexes = findOutlierIndexes(track);
  if (outlierIndexes.size === 0) {
    return track;
  }
  const keptIndexes = Array.from(track.timesMs.keys()).filter(index => !outlierIndexes.has(index));
  return createTrack(selectSamples(track, keptIndexes));
}

function createTrack(samples: RouteSamples): RouteTrack {
  const { lats, lons } = samples;
  const pointCount = lats.length;
  const distancesM = new Float64Array(pointCount);
  let totalDistanceM = 0;
  for (let index = 1; index < pointCount; index++) {
    totalDistanceM += computeHaversineM(lats[index - 1], lons[index - 1], lats[index], lons[index]);
    distancesM[index] = totalDistanceM;
  }
  return { ...samples, pointCount, distancesM, totalDistanceM };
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
