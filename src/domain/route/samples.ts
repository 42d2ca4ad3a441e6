import type { RoutePoint } from '../types';

/** A route's points as parallel arrays of one length, so that a long route needs no objects. */
export interface RouteSamples {
  /** Whole milliseconds. */
  timesMs: Float64Array;
  lats: Float64Array;
  lons: Float64Array;
  /** NaN where the point has no altitude. */
  altitudesM: Float64Array;
  /** NaN where the point has no horizontal accuracy. */
  accuraciesM: Float32Array;
}

export function allocateSamples(pointCount: number): RouteSamples {
  return {
    timesMs: new Float64Array(pointCount),
    lats: new Float64Array(pointCount),
    lons: new Float64Array(pointCount),
    altitudesM: new Float64Array(pointCount),
    accuraciesM: new Float32Array(pointCount),
  };
}

export function convertPointsToSamples(points: RoutePoint[]): RouteSamples {
  const samples = allocateSamples(points.length);
  const { timesMs, lats, lons, altitudesM, accuraciesM } = samples;
  for (let index = 0; index < points.length; index++) {
    const point = points[index];
    timesMs[index] = Date.parse(point.t);
    lats[index] = point.lat;
    lons[index] = point.lon;
    altitudesM[index] = Number.isFinite(point.altM) ? (point.altM as number) : NaN;
    accuraciesM[index] = point.hAccM ?? NaN;
  }
  return samples;
}

/** Copies the points at `indexes`, in that order. */
export function selectSamples(source: RouteSamples, indexes: number[]): RouteSamples {
  const samples = allocateSamples(indexes.length);
  for (let index = 0; index < indexes.length; index++) {
    const sourceIndex = indexes[index];
    samples.timesMs[index] = source.timesMs[sourceIndex];
    samples.lats[index] = source.lats[sourceIndex];
    samples.lons[index] = source.lons[sourceIndex];
    samples.altitudesM[index] = source.altitudesM[sourceIndex];
    samples.accuraciesM[index] = source.accuraciesM[sourceIndex];
  }
  return samples;
}
