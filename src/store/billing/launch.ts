import { isAnyOf } from '@reduxjs/toolkit';
import { appForegrounded, appStarted } from '../events';
import { loadRecords } from '../persistence/records';
import type { AppThunk, StartListening } from '../types';
import { unlocksFormat } from '../unlocks/unlocks';
import { entitlementFormat, refreshEntitlement } from './entitlement';

export function loadPurchaseRecords(): AppThunk {
  return async dispatch => {
    await Promise.all([
      dispatch(loadRecords(entitlementFormat)),
      dispatch(loadRecords(unlocksFormat)),
    ]);
  };
}

export function registerBillingListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(appStarted, appForegrounded),
    effect: (_action, { dispatch }) => dispatch(refreshEntitlement()),
  });
}
