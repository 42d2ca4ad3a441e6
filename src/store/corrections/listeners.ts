import { isAnyOf } from '@reduxjs/toolkit';
import { api } from '../api';
import { appForegrounded, appStarted, mediaLibraryChanged } from '../events';
import type { StartListening } from '../types';
import { locationsChanged } from './events';
import { reconcileJournal } from './reconciliation';

export function registerCorrectionListeners(startListening: StartListening): void {
  startListening({
    // An item that could not be read at launch can become readable later.
    matcher: isAnyOf(appStarted, appForegrounded, mediaLibraryChanged),
    effect: (_action, { dispatch, extra: { services } }) =>
      dispatch(reconcileJournal()).catch(error => services.crashReporter.reportError(error)),
  });
  startListening({
    actionCreator: locationsChanged,
    effect: (_action, { dispatch }) => {
      dispatch(api.util.invalidateTags(['Media']));
    },
  });
}
