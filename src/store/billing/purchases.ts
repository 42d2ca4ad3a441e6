import type { Offer, PurchaseResult, RestoreResult } from '../../services/BillingService';
import { api } from '../api';
import type { AppThunk } from '../types';
import { purchaseDeferred } from './billingSlice';
import { applyEntitlement } from './entitlement';

const billingApi = api.injectEndpoints({
  endpoints: build => ({
    getOffers: build.query<Offer[], void>({
      query: () => services => services.billing.getOffers(),
      // Trial eligibility changes with each purchase.
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useGetOffersQuery } = billingApi;

export function purchaseOffer(offer: Offer): AppThunk<Promise<PurchaseResult>> {
  return async (dispatch, _getState, { services }) => {
    const result = await services.billing.purchase(offer.productId);
    if (result.status === 'purchased') {
      await dispatch(applyEntitlement(result.entitlement));
    } else if (result.status === 'pending') {
      dispatch(purchaseDeferred(offer.productType));
    }
    return result;
  };
}

export function restorePurchases(): AppThunk<Promise<RestoreResult>> {
  return async (dispatch, _getState, { services }) => {
    const result = await services.billing.restore();
    if (result.status === 'restored') {
      await dispatch(applyEntitlement(result.entitlement));
    }
    return result;
  };
}
