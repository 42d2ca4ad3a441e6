import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Workout } from '../../domain/types';

export interface WorkoutsState {
  /** Newest first. */
  workouts: Workout[];
}

const initialState: WorkoutsState = { workouts: [] };

export const workoutsSlice = createSlice({
  name: 'workouts',
  initialState,
  reducers: {
    workoutsLoaded(state, action: PayloadAction<Workout[]>) {
      state.workouts = action.payload;
    },
  },
  selectors: { selectWorkouts: state => state.workouts },
});

export const { workoutsLoaded } = workoutsSlice.actions;
export const { selectWorkouts } = workoutsSlice.selectors;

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
