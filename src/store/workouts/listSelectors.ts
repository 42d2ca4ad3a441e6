import { createSelector } from '@reduxjs/toolkit';
import { listActivityTypes, matchesFilter } from '../../domain/workouts/filter';
import { buildListItems, groupByMonth } from '../../domain/workouts/listItems';
import type { RootState } from '../types';
import { LATEST_ONLY, selectIsMatching, selectMatches } from './mediaIndexSelectors';
import { selectFilter, selectLoadState, selectWorkouts } from './workoutsSlice';

const selectMonthGroups = createSelector([selectWorkouts], groupByMonth, LATEST_ONLY);

export const selectListItems = createSelector(
  [
    selectMonthGroups,
    selectFilter,
    // Without the media filter, indexing does not rebuild the list.
    (state: RootState) => (selectFilter(state).requiresMedia ? selectMatches(state) : null),
  ],
  (groups, filter, matches) =>
    buildListItems(groups, workout =>
      matchesFilter(workout, filter, (matches?.[workout.id]?.tally.items.length ?? 0) > 0),
    ),
  LATEST_ONLY,
);

export const selectFilteredWorkoutCount = createSelector(
  [selectListItems],
  items => items.reduce((count, item) => count + (item.type === 'workout' ? 1 : 0), 0),
  LATEST_ONLY,
);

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
