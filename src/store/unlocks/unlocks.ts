import { createSelector } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { Workout } from '../../domain/types';
import {
  createUnlock,
  createUnlockMatcher,
  getUnlockQuota,
  type Unlock,
  type UnlockQuota,
  type UnlockSource,
} from '../../domain/unlocks/unlocks';
import { ServiceError } from '../../services/ServiceError';
import { selectIsPro } from '../billing/entitlement';
import { selectLocale } from '../deviceSlice';
import type { RecordFormat } from '../persistence/recordFormat';
import { selectRecords, updateRecord } from '../persistence/records';
import type { AppThunk, RootState } from '../types';

/** One record per source and workout ID. None is ever changed or removed. */
export const unlocksFormat: RecordFormat<Unlock> = {
  name: 'unlocks',
  schema: v.object({
    workoutId: v.string(),
    start: v.string(),
    end: v.string(),
    unlockedAt: v.string(),
    weekKey: v.pipe(v.string(), v.regex(/^\d{4}-W\d{2}$/)),
    source: v.picklist(['free', 'pro']),
  }),
  migrations: [],
};

const selectUnlocks = createSelector(
  [(state: RootState) => selectRecords(state, unlocksFormat)],
  records => Object.values(records).filter(unlock => unlock !== undefined),
);

const selectUnlockMatcher = createSelector([selectUnlocks], createUnlockMatcher);

/** True when the workout has a free unlock, whether or not the user has Pro. */
function selectIsUnlocked(state: RootState, workout: Workout): boolean {
  return selectUnlockMatcher(state)(workout);
}

export function selectIsExportAllowed(state: RootState, workout: Workout): boolean {
  return selectIsPro(state) || selectIsUnlocked(state, workout);
}

export function selectUnlockQuota(state: RootState, now: Date): UnlockQuota {
  return getUnlockQuota(selectUnlocks(state), now, selectLocale(state).firstWeekday);
}

/**
 * Spends a free unlock, unless the workout can be exported already or none is left. Resolves with
 * whether it can be exported, after the unlock is stored. A rejection spends nothing.
 */
export function unlockWorkout(workout: Workout): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { routeCache }) => {
    const route = await routeCache.load(workout.id);
    if (route.status !== 'available') {
      throw new ServiceError('notFound', `Cannot unlock with route status ${route.status}`);
    }
    await dispatch(
      updateRecord(unlocksFormat, getRecordId('free', workout), (unlock, state) => {
        const now = new Date();
        const { weekKey, remainingCount } = selectUnlockQuota(state, now);
        const shouldSpend = remainingCount > 0 && !selectIsExportAllowed(state, workout);
        return shouldSpend ? createUnlock(workout, 'free', weekKey, now) : unlock;
      }),
    );
    return selectIsExportAllowed(getState(), workout);
  };
}

/** Does nothing without Pro, or after the workout's first export under Pro. */
export function recordProUnlock(workout: Workout): AppThunk {
  return updateRecord(unlocksFormat, getRecordId('pro', workout), (unlock, state) => {
    if (unlock || !selectIsPro(state)) {
      return unlock;
    }
    const now = new Date();
    return createUnlock(workout, 'pro', selectUnlockQuota(state, now).weekKey, now);
  });
}

function getRecordId(source: UnlockSource, workout: Workout): string {
  return `${source}/${workout.id}`;
}
