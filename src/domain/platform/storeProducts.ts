import moment from 'moment';
import type { OwnedProductPayload, ProductPayload } from '../../native/specs/NativeBilling';
import type { Offer } from '../../services/BillingService';
import type { Entitlement, ProductType } from '../types';

export const PRODUCT_IDS: Record<ProductType, string> = {
  monthly: 'app.pacepin.pro.monthly',
  lifetime: 'app.pacepin.pro.lifetime',
};

const PRODUCT_TYPES: ProductType[] = ['monthly', 'lifetime'];

/** Converts an ISO 8601 period such as `P1W`. Null for an absent, empty or malformed period. */
export function getTrialDays(period: string | null): number | null {
  const dayCount = Math.round(moment.duration(period).asDays());
  return dayCount > 0 ? dayCount : null;
}

/** Monthly first. A product that the store omits is not offered. */
export function buildOffers(products: ProductPayload[]): Offer[] {
  return PRODUCT_TYPES.flatMap(productType =>
    products
      .filter(({ productId }) => productId === PRODUCT_IDS[productType])
      .map(({ productId, displayPrice, trialPeriod }) => ({
        productId,
        productType,
        displayPrice,
        trialDays: getTrialDays(trialPeriod),
      })),
  );
}

/** The store lists a subscription during its grace period, so a past expiry date grants Pro too. */
export function buildEntitlement(
  ownedProducts: OwnedProductPayload[],
  offers: Offer[],
): Entitlement {
  const subscription = ownedProducts.find(({ productId }) => productId === PRODUCT_IDS.monthly);
  const hasActiveSubscription = subscription?.isAutoRenewing ?? false;
  const owned = { pro: true, expiresAt: null, trialEligible: false, hasActiveSubscription };
  if (ownedProducts.some(({ productId }) => productId === PRODUCT_IDS.lifetime)) {
    return { ...owned, productType: 'lifetime' };
  }
  if (subscription) {
    const { expiresAtMs } = subscription;
    const expiresAt = expiresAtMs === null ? null : new Date(expiresAtMs).toISOString();
    return { ...owned, productType: 'monthly', expiresAt };
  }
  const trialEligible = offers.some(({ trialDays }) => trialDays !== null);
  return { ...owned, pro: false, productType: null, trialEligible };
}
