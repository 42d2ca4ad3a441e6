import { nanoid } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import * as v from 'valibot';
import type { Entitlement } from '../../domain/types';
import type { RecordFormat } from '../persistence/recordFormat';
import { selectRecords, updateRecord } from '../persistence/records';
import type { AppThunk, RootState } from '../types';
import {
  entitlementReceived,
  refreshFailed,
  refreshStarted,
  selectBillingState,
} from './billingSlice';

const ENTITLEMENT_ID = 'latest';

const FREE_ENTITLEMENT: Entitlement = {
  pro: false,
  productType: null,
  expiresAt: null,
  trialEligible: false,
  hasActiveSubscription: false,
};

export const entitlementFormat: RecordFormat<Entitlement> = {
  name: 'entitlement',
  schema: v.object({
    pro: v.boolean(),
    productType: v.nullable(v.picklist(['monthly', 'lifetime'])),
    expiresAt: v.nullable(v.string()),
    trialEligible: v.boolean(),
    hasActiveSubscription: v.boolean(),
  }),
  migrations: [],
};

export function selectEntitlement(state: RootState): Entitlement {
  return (
    selectBillingState(state).entitlement ??
    selectRecords(state, entitlementFormat)[ENTITLEMENT_ID] ??
    FREE_ENTITLEMENT
  );
}

export function selectIsPro(state: RootState): boolean {
  return selectEntitlement(state).pro;
}

/** Applies a store answer. It never rejects: a purchase counts even when storage is full. */
export function applyEntitlement(entitlement: Entitlement): AppThunk {
  return async (dispatch, _getState, { services }) => {
    dispatch(entitlementReceived(entitlement));
    await dispatch(
      updateRecord(entitlementFormat, ENTITLEMENT_ID, stored =>
        shallowEqual(stored, entitlement) ? stored : entitlement,
      ),
    ).catch(error => services.crashReporter.reportError(error));
  };
}

/**
 * Asks the store, and keeps the last entitlement when it gives no answer. An answer is dropped if a
 * purchase, a restore or another refresh came after the request.
 */
export function refreshEntitlement(): AppThunk {
  return async (dispatch, getState, { services }) => {
    const refreshId = nanoid();
    dispatch(refreshStarted(refreshId));
    const entitlement = await services.billing.getEntitlement().catch(() => null);
    if (selectBillingState(getState()).refreshId !== refreshId) {
      return;
    }
    if (entitlement) {
      await dispatch(applyEntitlement(entitlement));
    } else {
      dispatch(refreshFailed());
    }
  };
}
