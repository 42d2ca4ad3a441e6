import { computeHaversineM, isValidCoordinate } from '../geo';
import type { RoutePoint } from '../types';
import type { RouteTrack } from './track';

const OUTLIER_MIN_DISTANCE_M = 200;
const MAX_PLAUSIBLE_SPEED_MPS = 60;

/** `timesMs[i]` is the parsed time of `points[i]`. */
export interface TimedPoints {
  points: RoutePoint[];
  timesMs: number[];
}

/** Drops invalid points, sorts by time and keeps one point per timestamp. */
export function sortUsablePoints(rawPoints: RoutePoint[]): TimedPoints {
  const points: RoutePoint[] = [];
  const timesMs: number[] = [];
  let previousTimeMs = -Infinity;
  let isIncreasing = true;
  for (let index = 0; index < rawPoints.length; index++) {
    const point = rawPoints[index];
    const timeMs = Date.parse(point.t);
    const isAccuracyNegative = (point.hAccM ?? 0) < 0;
    if (!Number.isNaN(timeMs) && !isAccuracyNegative && isValidCoordinate(point.lat, point.lon)) {
      points.push(point);
      timesMs.push(timeMs);
      isIncreasing = isIncreasing && timeMs > previousTimeMs;
      previousTimeMs = timeMs;
    }
  }
  return isIncreasing ? { points, timesMs } : sortAndDedupe({ points, timesMs });
}

/** Of points with one timestamp, keeps the most accurate, else the last. */
function sortAndDedupe({ points, timesMs }: TimedPoints): TimedPoints {
  const pointByTime = new Map<number, RoutePoint>();
  points.forEach((point, index) => {
    const keptPoint = pointByTime.get(timesMs[index]);
    if (!keptPoint || (point.hAccM ?? Infinity) <= (keptPoint.hAccM ?? Infinity)) {
      pointByTime.set(timesMs[index], point);
    }
  });
  const sortedTimesMs = Array.from(Float64Array.from(pointByTime.keys()).sort());
  return {
    points: sortedTimesMs.map(timeMs => pointByTime.get(timeMs) as RoutePoint),
    timesMs: sortedTimesMs,
  };
}

/** Finds single points that lie far from a route whose surrounding points agree. */
export function findOutlierIndexes(track: RouteTrack): Set<number> {
  const outlierIndexes = new Set<number>();
  const { pointCount, distancesM } = track;
  if (pointCount < 3) {
    return outlierIndexes;
  }
  const lastIndex = pointCount - 1;
  let previousIndex = 0;
  for (let index = 1; index < lastIndex; index++) {
    const isFarFromNext = distancesM[index + 1] - distancesM[index] > OUTLIER_MIN_DISTANCE_M;
    if (isFarFromNext && isInteriorOutlier(track, previousIndex, index, index + 1)) {
      outlierIndexes.add(index);
    } else {
      previousIndex = index;
    }
  }
  if (isJump(track, 0, 1) && !isJump(track, 1, 2) && !outlierIndexes.has(1)) {
    outlierIndexes.add(0);
  }
  if (
    isJump(track, lastIndex - 1, lastIndex) &&
    !isJump(track, lastIndex - 2, lastIndex - 1) &&
    !outlierIndexes.has(lastIndex - 1)
  ) {
    outlierIndexes.add(lastIndex);
  }
  return outlierIndexes;
}

function isInteriorOutlier(
  track: RouteTrack,
  before: number,
  index: number,
  after: number,
): boolean {
  const isJumpIn = isJump(track, before, index);
  const isJumpOut = isJump(track, index, after);
  if (isJumpIn && isJumpOut) {
    return !isJump(track, before, after);
  }
  // Beside a pause only one step is too fast, so the neighbours must also be close together.
  return (
    (isJumpIn || isJumpOut) &&
    measureStepM(track, before, index) > OUTLIER_MIN_DISTANCE_M &&
    measureStepM(track, before, after) <= OUTLIER_MIN_DISTANCE_M
  );
}

function isJump(track: RouteTrack, from: number, to: number): boolean {
  const distanceM = measureStepM(track, from, to);
  const elapsedS = (track.timesMs[to] - track.timesMs[from]) / 1000;
  return distanceM > OUTLIER_MIN_DISTANCE_M && distanceM / elapsedS > MAX_PLAUSIBLE_SPEED_MPS;
}

function measureStepM({ lats, lons }: RouteTrack, from: number, to: number): number {
  return computeHaversineM(lats[from], lons[from], lats[to], lons[to]);
}
