import { normalizeLongitude } from '../geo';
import { clampNumber, findFloorIndex, interpolateNumber } from '../math';
import type { Coordinate } from '../types';
import type { RouteTrack } from './track';

export const MAX_CERTAIN_ERROR_M = 50;
/** Points closer than this on both sides of a gap mean that the athlete stood still. */
const MAX_STATIONARY_DISTANCE_M = 25;

export type EstimateReason =
  | { kind: 'accuracy'; accuracyM: number }
  /** `gapS` is the time between the two points, or for the other kinds to the nearest end. */
  | { kind: 'gap' | 'beforeRoute' | 'afterRoute'; gapS: number };

export interface RoutePosition extends Coordinate {
  routeFraction: number;
  /** Along the track. */
  distanceM: number;
  altM: number | null;
  isEstimated: boolean;
  estimateReason: EstimateReason | null;
}

/** Interpolates linearly, along the shorter arc of longitude, clamped to the track's ends. */
export function interpolatePosition(track: RouteTrack, timeMs: number): RoutePosition {
  const { pointCount, timesMs, lats, lons, distancesM, totalDistanceM } = track;
  const floorIndex = findFloorIndex(pointCount, index => timesMs[index], timeMs);
  const before = Math.max(floorIndex, 0);
  const after = Math.min(floorIndex + 1, pointCount - 1);
  const fraction =
    before === after ? 0 : (timeMs - timesMs[before]) / (timesMs[after] - timesMs[before]);
  const lonStep = normalizeLongitude(lons[after] - lons[before]);
  const distanceM = interpolateNumber(distancesM[before], distancesM[after], fraction);
  const estimateReason = findEstimateReason(track, timeMs, before, after);
  return {
    lat: interpolateNumber(lats[before], lats[after], fraction),
    lon: normalizeLongitude(lons[before] + lonStep * fraction),
    routeFraction: totalDistanceM === 0 ? 0 : clampNumber(distanceM / totalDistanceM, 0, 1),
    distanceM,
    altM: interpolateAltitude(track.altitudesM[before], track.altitudesM[after], fraction),
    isEstimated: estimateReason !== null,
    estimateReason,
  };
}

/** True when positions between point `index` and the next one can be estimated. */
export function isGapAfter(track: RouteTrack, index: number): boolean {
  const halfGapMs = (track.timesMs[index + 1] - track.timesMs[index]) / 2;
  return hasMovedAfter(track, index) && isTooFarInTime(track, halfGapMs);
}

function interpolateAltitude(beforeM: number, afterM: number, fraction: number): number | null {
  const altM = interpolateNumber(
    Number.isNaN(beforeM) ? afterM : beforeM,
    Number.isNaN(afterM) ? beforeM : afterM,
    fraction,
  );
  return Number.isNaN(altM) ? null : altM;
}

function findEstimateReason(
  track: RouteTrack,
  timeMs: number,
  before: number,
  after: number,
): EstimateReason | null {
  const { timesMs, accuraciesM } = track;
  const nearest = timeMs - timesMs[before] <= timesMs[after] - timeMs ? before : after;
  const toNearestMs = Math.abs(timeMs - timesMs[nearest]);
  if (isTooFarInTime(track, toNearestMs)) {
    if (before === after) {
      return { kind: timeMs < timesMs[0] ? 'beforeRoute' : 'afterRoute', gapS: toNearestMs / 1000 };
    }
    if (hasMovedAfter(track, before)) {
      return { kind: 'gap', gapS: (timesMs[after] - timesMs[before]) / 1000 };
    }
  }
  const accuracyM = accuraciesM[nearest];
  return accuracyM > MAX_CERTAIN_ERROR_M ? { kind: 'accuracy', accuracyM } : null;
}

function hasMovedAfter({ distancesM }: RouteTrack, index: number): boolean {
  return distancesM[index + 1] - distancesM[index] > MAX_STATIONARY_DISTANCE_M;
}

/** True when the track's mean speed covers more than the certain error in `elapsedMs`. */
function isTooFarInTime(track: RouteTrack, elapsedMs: number): boolean {
  const durationMs = track.timesMs[track.pointCount - 1] - track.timesMs[0];
  return durationMs > 0 && (elapsedMs * track.totalDistanceM) / durationMs > MAX_CERTAIN_ERROR_M;
}
