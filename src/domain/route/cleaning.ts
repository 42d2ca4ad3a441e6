import { computeHaversineM, isValidCoordinate } from '../geo';
import { selectSamples, type RouteSamples } from './samples';
import type { RouteTrack } from './track';

const OUTLIER_MIN_DISTANCE_M = 200;
const MAX_PLAUSIBLE_SPEED_MPS = 60;

/** Drops invalid points, sorts by time and keeps one point per timestamp. */
export function sortUsableSamples(samples: RouteSamples): RouteSamples {
  const { timesMs, lats, lons, accuraciesM } = samples;
  const pointCount = timesMs.length;
  const indexes: number[] = [];
  let previousTimeMs = -Infinity;
  let isIncreasing = true;
  for (let index = 0; index < pointCount; index++) {
    const timeMs = timesMs[index];
    const isAccuracyNegative = accuraciesM[index] < 0;
    if (
      Number.isFinite(timeMs) &&
      !isAccuracyNegative &&
      isValidCoordinate(lats[index], lons[index])
    ) {
      indexes.push(index);
      isIncreasing = isIncreasing && timeMs > previousTimeMs;
      previousTimeMs = timeMs;
    }
  }
  if (isIncreasing && indexes.length === pointCount) {
    return samples;
  }
  return selectSamples(samples, isIncreasing ? indexes : sortAndDedupe(samples, indexes));
}

/** Of points with one timestamp, keeps the most accurate, else the last. */
function sortAndDedupe({ timesMs, accuraciesM }: RouteSamples, indexes: number[]): number[] {
  const getErrorM = (index: number): number =>
    Number.isNaN(accuraciesM[index]) ? Infinity : accuraciesM[index];
  const indexByTime = new Map<number, number>();
  for (const index of indexes) {
    const keptIndex = indexByTime.get(timesMs[index]);
    if (keptIndex === undefined || getErrorM(index) <= getErrorM(keptIndex)) {
      indexByTime.set(timesMs[index], index);
    }
  }
  const sortedTimesMs = Float64Array.from(indexByTime.keys()).sort();
  return Array.from(sortedTimesMs, timeMs => indexByTime.get(timeMs) as number);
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
