import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ActivityType, Workout } from '../../domain/types';
import {
  NO_FILTER,
  isFilterActive,
  toggleActivityType,
  type WorkoutFilter,
} from '../../domain/workouts/filter';
import type { ServiceErrorCode } from '../../services/ServiceError';

/** How far a load got. */
export interface LoadCursor {
  /** The next page to read. */
  pageToken: string | null;
  /** The workouts of the pages before it. */
  workouts: Workout[];
}

export type LoadState =
  | { status: 'loading'; isRefreshing: boolean }
  | { status: 'complete' }
  | { status: 'failed'; errorCode: ServiceErrorCode; cursor: LoadCursor };

export interface WorkoutsState {
  /** Newest first. */
  workouts: Workout[];
  load: LoadState;
  filter: WorkoutFilter;
}

/**
 * `all` and `refresh` read every page, and `refresh` shows the pull indicator until the first one
 * arrives. `resume` continues a failed load. `ifChanged` stops after an unchanged first page.
 */
export type LoadMode = 'all' | 'refresh' | 'resume' | 'ifChanged';

const initialState: WorkoutsState = {
  workouts: [],
  load: { status: 'loading', isRefreshing: false },
  filter: NO_FILTER,
};

export const workoutsSlice = createSlice({
  name: 'workouts',
  initialState,
  reducers: {
    loadRequested(state, action: PayloadAction<LoadMode>) {
      if (action.payload !== 'ifChanged') {
        state.load = { status: 'loading', isRefreshing: action.payload === 'refresh' };
      }
    },
    workoutsLoaded(state, action: PayloadAction<{ workouts: Workout[]; isComplete: boolean }>) {
      state.workouts = action.payload.workouts;
      state.load = action.payload.isComplete
        ? { status: 'complete' }
        : { status: 'loading', isRefreshing: false };
    },
    loadFailed(state, action: PayloadAction<{ errorCode: ServiceErrorCode; cursor: LoadCursor }>) {
      state.load = { status: 'failed', ...action.payload };
    },
    filterChanged(state, action: PayloadAction<Partial<WorkoutFilter>>) {
      Object.assign(state.filter, action.payload);
    },
    activityToggled(state, action: PayloadAction<ActivityType>) {
      state.filter = toggleActivityType(state.filter, action.payload);
    },
  },
  selectors: {
    selectWorkouts: state => state.workouts,
    selectHasWorkouts: state => state.workouts.length > 0,
    selectLoadState: state => state.load,
    selectFilter: state => state.filter,
    selectIsFiltered: state => isFilterActive(state.filter),
  },
});

export const { loadRequested, workoutsLoaded, loadFailed, filterChanged, activityToggled } =
  workoutsSlice.actions;
export const {
  selectWorkouts,
  selectHasWorkouts,
  selectLoadState,
  selectFilter,
  selectIsFiltered,
} = workoutsSlice.selectors;

const selectWorkoutsById = createSelector(
  [selectWorkouts],
  workouts => new Map(workouts.map(workout => [workout.id, workout])),
);

export function selectWorkoutById(
  state: { workouts: WorkoutsState },
  workoutId: string,
): Workout | undefined {
  return selectWorkoutsById(state).get(workoutId);
}
