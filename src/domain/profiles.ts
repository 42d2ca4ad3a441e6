import { appendToGroup } from './collections';
import { clampNumber, findFloorIndex, interpolateNumber } from './math';
import { interpolatePosition } from './route/position';
import type { RouteTrack } from './route/track';
import type { HeartRateSample, TimeRange } from './types';

const PROFILE_INTERVAL_COUNT = 120;

/** A chart value. `fraction` is the elapsed part of the workout, in [0, 1]. */
export interface ProfilePoint {
  fraction: number;
  value: number;
}

export function getTimeFraction({ start, end }: TimeRange, timeMs: number): number {
  const startMs = Date.parse(start);
  return clampNumber((timeMs - startMs) / Math.max(Date.parse(end) - startMs, 1), 0, 1);
}

/** Altitudes at even intervals. Times without an altitude are left out. */
export function buildElevationProfile(range: TimeRange, track: RouteTrack): ProfilePoint[] {
  const startMs = Date.parse(range.start);
  const endMs = Date.parse(range.end);
  return Array.from({ length: PROFILE_INTERVAL_COUNT + 1 }).flatMap((_, index) => {
    const fraction = index / PROFILE_INTERVAL_COUNT;
    const { altM } = interpolatePosition(track, interpolateNumber(startMs, endMs, fraction));
    return altM === null ? [] : [{ fraction, value: altM }];
  });
}

/** The mean of the samples in each interval that has any. `samples` is sorted by time. */
export function buildHeartRateProfile(
  range: TimeRange,
  samples: HeartRateSample[],
): ProfilePoint[] {
  const startMs = Date.parse(range.start);
  const intervalMs = Math.max(Date.parse(range.end) - startMs, 1) / PROFILE_INTERVAL_COUNT;
  const bpmsByInterval = new Map<number, number[]>();
  for (const { timeMs, bpm } of samples) {
    const interval = Math.round((timeMs - startMs) / intervalMs);
    if (interval >= 0 && interval <= PROFILE_INTERVAL_COUNT && Number.isFinite(bpm)) {
      appendToGroup(bpmsByInterval, interval, bpm);
    }
  }
  return Array.from(bpmsByInterval, ([interval, bpms]) => ({
    fraction: interval / PROFILE_INTERVAL_COUNT,
    value: bpms.reduce((sum, bpm) => sum + bpm, 0) / bpms.length,
  }));
}

/** The value of the drawn line at `fraction`. `profile` has at least one point. */
export function interpolateProfile(profile: ProfilePoint[], fraction: number): number {
  const floorIndex = findFloorIndex(profile.length, index => profile[index].fraction, fraction);
  const before = profile[Math.max(floorIndex, 0)];
  const after = profile[Math.min(floorIndex + 1, profile.length - 1)];
  const span = after.fraction - before.fraction;
  return interpolateNumber(
    before.value,
    after.value,
    span > 0 ? (fraction - before.fraction) / span : 0,
  );
}
