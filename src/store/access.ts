import { shallowEqual } from 'react-redux';
import type { HealthStatus } from '../services/HealthSource';
import type { MediaStatus } from '../services/MediaLibrary';
import { deviceStateRead, selectHealthStatus, selectMediaStatus } from './deviceSlice';
import { healthDataChanged, mediaLibraryChanged } from './events';
import type { AppThunk } from './types';

export function requestHealthAccess(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    dispatch(deviceStateRead({ health: await services.healthSource.requestAccess() }));
    dispatch(healthDataChanged());
  };
}

export function requestMediaAccess(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    dispatch(deviceStateRead({ media: await services.mediaLibrary.requestAccess() }));
    dispatch(mediaLibraryChanged());
  };
}

export function updateMediaSelection(): AppThunk {
  return async (dispatch, _getState, { services: { mediaLibrary } }) => {
    await mediaLibrary.manageSelection();
    dispatch(deviceStateRead({ media: await mediaLibrary.getStatus() }));
    dispatch(mediaLibraryChanged());
  };
}

/**
 * Reads both permissions. One that cannot be read keeps its value: the next query to that store
 * then fails, and its screen shows the error.
 */
export function refreshAccess(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await Promise.allSettled([
      services.healthSource.getStatus().then(status => dispatch(applyHealthStatus(status))),
      services.mediaLibrary.getStatus().then(status => dispatch(applyMediaStatus(status))),
    ]);
  };
}

function applyHealthStatus(health: HealthStatus): AppThunk<void> {
  return (dispatch, getState) => {
    if (!shallowEqual(health, selectHealthStatus(getState()))) {
      dispatch(deviceStateRead({ health }));
      dispatch(healthDataChanged());
    }
  };
}

function applyMediaStatus(media: MediaStatus): AppThunk<void> {
  return (dispatch, getState) => {
    // A limited selection can change in system settings while the status stays the same.
    if (media.access === 'limited' || !shallowEqual(media, selectMediaStatus(getState()))) {
      dispatch(deviceStateRead({ media }));
      dispatch(mediaLibraryChanged());
    }
  };
}
