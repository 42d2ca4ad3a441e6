import { createSelector } from '@reduxjs/toolkit';
import type { Workout } from '../../domain/types';
import { listActivityTypes, matchesFilter, type WorkoutFilter } from '../../domain/workouts/filter';
import { buildListItems, groupByMonth } from '../../domain/workouts/listItems';
import type { RootState } from '../types';
import { LATEST_ONLY, selectIsMatching, selectMatches } from './mediaIndexSelectors';
import { selectFilter, selectLoadState, selectWorkouts } from './workoutsSlice';

const selectMonthGroups = createSelector([selectWorkouts], groupByMonth, LATEST_ONLY);

/** Each caller needs its own, because the list's filter can lag behind the state's. */
function createPredicateSelector(): (
  state: RootState,
  filter: WorkoutFilter,
) => (workout: Workout) => boolean {
  return createSelector(
    [
      (_state: RootState, filter: WorkoutFilter) => filter,
      // Without the media filter, indexing does not rebuild the list.
      (state: RootState, filter: WorkoutFilter) =>
        filter.requiresMedia ? selectMatches(state) : null,
    ],
    (filter, matches) => (workout: Workout) =>
      matchesFilter(workout, filter, (matches?.[workout.id]?.tally.items.length ?? 0) > 0),
    LATEST_ONLY,
  );
}

export const selectListItems = createSelector(
  [selectMonthGroups, createPredicateSelector()],
  buildListItems,
  LATEST_ONLY,
);

const selectCountForFilter = createSelector(
  [selectWorkouts, createPredicateSelector()],
  (workouts, isIncluded) => workouts.filter(isIncluded).length,
  LATEST_ONLY,
);

export function selectFilteredWorkoutCount(state: RootState): number {
  return selectCountForFilter(state, selectFilter(state));
}

export const selectActivityTypes = createSelector([selectWorkouts], listActivityTypes, LATEST_ONLY);

/** True while more workouts can still join the filtered list. */
export function selectIsListLoading(state: RootState): boolean {
  return (
    selectLoadState(state).status === 'loading' ||
    (selectFilter(state).requiresMedia && selectIsMatching(state))
  );
}

export const selectHasAnyRoute = createSelector(
  [selectWorkouts],
  workouts => workouts.some(workout => workout.hasRoute),
  LATEST_ONLY,
);
