import { AppState } from 'react-native';
import type { Unsubscribe } from '../services/types';
import { refreshAccess } from './access';
import { albumLinksFormat } from './albums/albumLinks';
import { api } from './api';
import { refreshEntitlement } from './billing/entitlement';
import { loadPurchaseRecords } from './billing/launch';
import { clockOffsetsFormat } from './clockOffsets';
import { reportLibraryChange } from './corrections/libraryChanges';
import { deviceStateRead, selectHealthStatus } from './deviceSlice';
import { appForegrounded, appStarted, healthDataChanged, mediaLibraryChanged } from './events';
import { loadRecords } from './persistence/records';
import { settingsFormat } from './settings';
import type { AppThunk, StartListening } from './types';

/** Loads what the first screen needs. Rejects when stored records cannot be read. */
export function startApp(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await Promise.all([
      dispatch(loadRecords(settingsFormat)),
      dispatch(loadRecords(clockOffsetsFormat)),
      dispatch(loadRecords(albumLinksFormat)),
      dispatch(loadPurchaseRecords()),
      dispatch(refreshDeviceState()),
    ]);
    dispatch(appStarted());
    // A file that cannot be removed now is removed at the next launch.
    services.fileStorage
      .clearTemporaryFiles()
      .catch(error => services.crashReporter.reportError(error));
  };
}

export function subscribeToDevice(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { services }) => {
    const appStateSubscription = AppState.addEventListener('change', async appState => {
      if (appState === 'active') {
        await dispatch(refreshDeviceState());
        dispatch(appForegrounded());
      }
    });
    const unsubscribers = [
      () => appStateSubscription.remove(),
      services.billing.subscribe(() => dispatch(refreshEntitlement())),
      services.healthSource.subscribe(() => dispatch(healthDataChanged())),
      services.mediaLibrary.subscribe(() => dispatch(reportLibraryChange())),
      services.networkMonitor.subscribe(networkType => dispatch(deviceStateRead({ networkType }))),
    ];
    return () => {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      // Cancels the cache's expiry timers.
      dispatch(api.util.resetApiState());
    };
  };
}

export function registerCacheListeners(startListening: StartListening): void {
  startListening({
    actionCreator: healthDataChanged,
    effect: (_action, { dispatch, getState, extra: { routeCache } }) => {
      if (selectHealthStatus(getState()).access === 'denied') {
        routeCache.clearConsentedRoutes();
      }
      routeCache.invalidate();
      dispatch(api.util.invalidateTags(['Health']));
    },
  });
  startListening({
    actionCreator: mediaLibraryChanged,
    effect: (_action, { dispatch, extra }) => {
      extra.thumbnailCache.invalidate();
      dispatch(api.util.invalidateTags(['Media']));
    },
  });
  startListening({
    actionCreator: appForegrounded,
    effect: (_action, { extra }) => extra.routeCache.invalidateMissingRoutes(),
  });
}

function refreshDeviceState(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const [networkType] = await Promise.all([
      services.networkMonitor.getNetworkType(),
      dispatch(refreshAccess()),
    ]);
    dispatch(deviceStateRead({ networkType, locale: services.deviceLocale.getPreferences() }));
  };
}
