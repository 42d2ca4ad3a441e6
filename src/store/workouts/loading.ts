import type { ListenerEffectAPI } from '@reduxjs/toolkit';
import { mergeWorkouts } from '../../domain/workouts/merging';
import type { HealthAccess } from '../../services/HealthSource';
import { getErrorCode } from '../../services/ServiceError';
import { refreshAccess } from '../access';
import { selectHealthStatus } from '../deviceSlice';
import type { AppDispatch, RootState, StoreDependencies } from '../types';
import {
  loadFailed,
  selectLoadState,
  selectWorkouts,
  workoutsLoaded,
  type LoadCursor,
  type LoadMode,
} from './workoutsSlice';

export type ListenerApi = ListenerEffectAPI<RootState, AppDispatch, StoreDependencies>;

const FIRST_PAGE: LoadCursor = { pageToken: null, workouts: [] };
const NO_WORKOUTS = { workouts: [], isComplete: true };

function canReadHealth(access: HealthAccess): boolean {
  return access === 'granted' || access === 'requested';
}

/**
 * Reads the health store page by page. The first page is shown at once, and after it the list is
 * updated each time its length doubles, which keeps the total work linear.
 */
export async function loadWorkouts(mode: LoadMode, listener: ListenerApi): Promise<void> {
  const { dispatch, getState, extra } = listener;
  if (!canReadHealth(selectHealthStatus(getState()).access)) {
    dispatch(workoutsLoaded(NO_WORKOUTS));
    return;
  }
  const previousLoad = selectLoadState(listener.getOriginalState());
  let cursor =
    mode === 'resume' && previousLoad.status === 'failed' ? previousLoad.cursor : FIRST_PAGE;
  let publishedCount = 0;
  const publishWorkouts = (isComplete: boolean): void => {
    const workouts = mergeWorkouts(selectWorkouts(getState()), { ...cursor, isComplete });
    dispatch(workoutsLoaded({ workouts, isComplete }));
    publishedCount = cursor.workouts.length;
  };

  try {
    do {
      const page = await listener.pause(extra.services.healthSource.listWorkouts(cursor.pageToken));
      const isComplete = page.nextPageToken === null;
      if (mode === 'ifChanged' && cursor === FIRST_PAGE) {
        const current = selectWorkouts(getState());
        if (mergeWorkouts(current, { ...page, isComplete }) === current) {
          return;
        }
      }
      cursor = { pageToken: page.nextPageToken, workouts: cursor.workouts.concat(page.workouts) };
      if (isComplete || cursor.workouts.length >= 2 * publishedCount) {
        publishWorkouts(isComplete);
        await listener.delay(0);
      }
    } while (cursor.pageToken !== null);
  } catch (error) {
    if (listener.signal.aborted) {
      return;
    }
    const errorCode = getErrorCode(error);
    if (errorCode === 'permissionDenied') {
      dispatch(workoutsLoaded(NO_WORKOUTS));
      await dispatch(refreshAccess());
    } else {
      publishWorkouts(false);
      dispatch(loadFailed({ errorCode, cursor }));
    }
  }
}
