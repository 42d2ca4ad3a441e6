import type { IsoDateTime, TimeRange, Workout } from '../types';
import { getWeekKey } from './weeks';

export const WEEKLY_UNLOCK_LIMIT = 2;

/** A `pro` unlock neither counts toward the weekly limit nor outlasts Pro. */
export type UnlockSource = 'free' | 'pro';

/** `start` and `end` are the workout's. They identify it when a re-import has changed its ID. */
export interface Unlock extends TimeRange {
  workoutId: string;
  unlockedAt: IsoDateTime;
  weekKey: string;
  source: UnlockSource;
}

export interface UnlockQuota {
  /** The later of the current week and the latest free unlock's, so an earlier clock gains nothing. */
  weekKey: string;
  remainingCount: number;
}

export function getUnlockQuota(unlocks: Unlock[], now: Date, firstWeekday: number): UnlockQuota {
  const weekKeys = unlocks.filter(({ source }) => source === 'free').map(unlock => unlock.weekKey);
  const weekKey = weekKeys.reduce(
    (latestKey, key) => (key > latestKey ? key : latestKey),
    getWeekKey(now, firstWeekday),
  );
  const usedCount = weekKeys.filter(key => key === weekKey).length;
  return { weekKey, remainingCount: Math.max(WEEKLY_UNLOCK_LIMIT - usedCount, 0) };
}

export function createUnlock(
  { id, start, end }: Workout,
  source: UnlockSource,
  weekKey: string,
  now: Date,
): Unlock {
  return { workoutId: id, start, end, unlockedAt: now.toISOString(), weekKey, source };
}

/** Returns a constant-time test of whether a workout has a free unlock. */
export function createUnlockMatcher(unlocks: Unlock[]): (workout: Workout) => boolean {
  const freeUnlocks = unlocks.filter(({ source }) => source === 'free');
  const workoutIds = new Set(freeUnlocks.map(unlock => unlock.workoutId));
  const rangeKeys = new Set(freeUnlocks.map(getRangeKey));
  return workout => workoutIds.has(workout.id) || rangeKeys.has(getRangeKey(workout));
}

function getRangeKey({ start, end }: TimeRange): string {
  return `${Date.parse(start)}/${Date.parse(end)}`;
}
