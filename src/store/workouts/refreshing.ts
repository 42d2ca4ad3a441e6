import { refreshAccess } from '../access';
import { api } from '../api';
import type { AppThunk } from '../types';
import { indexInvalidated } from './mediaIndexSlice';
import { loadRequested } from './workoutsSlice';

/** Pull to refresh: reads the permissions, workouts, totals, missing routes and media again. */
export function refreshLibrary(): AppThunk {
  return async (dispatch, _getState, { routeCache }) => {
    dispatch(loadRequested('refresh'));
    dispatch(indexInvalidated());
    dispatch(api.util.invalidateTags(['Health']));
    routeCache.invalidateMissingRoutes();
    await dispatch(refreshAccess());
  };
}
