import { isAnyOf } from '@reduxjs/toolkit';
import { appStarted, healthDataChanged } from '../events';
import type { StartListening } from '../types';
import { workoutsLoaded } from './workoutsSlice';

export function registerWorkoutListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(appStarted, healthDataChanged),
    effect: async (_action, { dispatch, extra }) => {
      dispatch(workoutsLoaded((await extra.services.healthSource.listWorkouts(null)).workouts));
    },
  });
}
