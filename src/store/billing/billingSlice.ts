import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';
import type { Entitlement, ProductType } from '../../domain/types';
import { rootReducer } from '../rootReducer';

export interface BillingState {
  /** The store's latest answer since launch. It applies even if it could not be persisted. */
  entitlement: Entitlement | null;
  /** The one refresh whose answer is still current. */
  refreshId: string | null;
  hasRefreshFailed: boolean;
  /** A purchase that awaits approval or payment. It grants nothing. */
  pendingProductType: ProductType | null;
}

const initialState: BillingState = {
  entitlement: null,
  refreshId: null,
  hasRefreshFailed: false,
  pendingProductType: null,
};

const billingSlice = createSlice({
  name: 'billing',
  initialState,
  reducers: {
    refreshStarted(state, action: PayloadAction<string>) {
      state.refreshId = action.payload;
      state.hasRefreshFailed = false;
    },
    refreshFailed(state) {
      state.hasRefreshFailed = true;
    },
    entitlementReceived(state, { payload: entitlement }: PayloadAction<Entitlement>) {
      state.entitlement = entitlement;
      state.refreshId = null;
      state.hasRefreshFailed = false;
      const { productType } = entitlement;
      if (productType === state.pendingProductType || productType === 'lifetime') {
        state.pendingProductType = null;
      }
    },
    purchaseDeferred(state, action: PayloadAction<ProductType>) {
      state.pendingProductType = action.payload;
    },
  },
  selectors: { selectBillingState: state => state },
});

declare module '../rootReducer' {
  interface FeatureSlices extends WithSlice<typeof billingSlice> {}
}

export const { refreshStarted, refreshFailed, entitlementReceived, purchaseDeferred } =
  billingSlice.actions;
export const { selectBillingState } = billingSlice.injectInto(rootReducer).selectors;
