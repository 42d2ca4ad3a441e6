import { isAnyOf } from '@reduxjs/toolkit';
import { appForegrounded, appStarted, healthDataChanged } from '../events';
import type { StartListening } from '../types';
import { loadWorkouts } from './loading';
import { registerMediaIndexListeners } from './mediaIndexListeners';
import { loadRequested, selectLoadState } from './workoutsSlice';

export function registerWorkoutListeners(startListening: StartListening): void {
  startListening({
    actionCreator: loadRequested,
    effect: (action, listener) => {
      listener.cancelActiveListeners();
      return loadWorkouts(action.payload, listener);
    },
  });
  startListening({
    matcher: isAnyOf(appStarted, healthDataChanged),
    effect: (_action, { dispatch }) => {
      dispatch(loadRequested('all'));
    },
  });
  // Health Connect sends no change events, and Apple Health sends none for a revocation.
  startListening({
    actionCreator: appForegrounded,
    effect: (_action, { dispatch, getState }) => {
      const { status } = selectLoadState(getState());
      if (status !== 'loading') {
        dispatch(loadRequested(status === 'failed' ? 'resume' : 'ifChanged'));
      }
    },
  });
  registerMediaIndexListeners(startListening);
}
