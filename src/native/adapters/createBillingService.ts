import { buildEntitlement, buildOffers, PRODUCT_IDS } from '../../domain/platform/storeProducts';
import type { Entitlement } from '../../domain/types';
import type { BillingService, Offer, PurchaseResult } from '../../services/BillingService';
import { ServiceError } from '../../services/ServiceError';
import type { Spec } from '../specs/NativeBilling';
import { subscribeToEvent } from './subscribeToEvent';

async function getOffers(module: Spec): Promise<Offer[]> {
  const offers = buildOffers(
    await module.getProducts([PRODUCT_IDS.monthly], [PRODUCT_IDS.lifetime]),
  );
  if (offers.length === 0) {
    throw new ServiceError('unavailable', 'The store returned none of the product IDs');
  }
  return offers;
}

async function getEntitlement(module: Spec): Promise<Entitlement> {
  const ownedProducts = await module.listOwnedProducts();
  // Ownership is cached on the device, but offers need the network and only set `trialEligible`.
  const offers = ownedProducts.length > 0 ? [] : await getOffers(module).catch(() => []);
  return buildEntitlement(ownedProducts, offers);
}

async function purchaseProduct(module: Spec, productId: string): Promise<PurchaseResult> {
  const isSubscription = productId === PRODUCT_IDS.monthly;
  const outcome = await module.purchase(productId, isSubscription);
  if (outcome !== 'purchased') {
    return { status: outcome === 'pending' ? 'pending' : 'cancelled' };
  }
  // The user has paid, so the product counts even when the store's list lags or fails.
  const listedProducts = await module.listOwnedProducts().catch(() => []);
  const purchasedProduct = { productId, expiresAtMs: null, isAutoRenewing: isSubscription };
  const entitlement = buildEntitlement([...listedProducts, purchasedProduct], []);
  return { status: 'purchased', entitlement };
}

export function createBillingService(module: Spec): BillingService {
  return {
    getOffers: () => getOffers(module),
    purchase: productId => purchaseProduct(module, productId),
    restore: async () =>
      (await module.syncPurchases())
        ? { status: 'restored', entitlement: await getEntitlement(module) }
        : { status: 'cancelled' },
    getEntitlement: () => getEntitlement(module),
    openManageSubscription: () => module.openManageSubscription(PRODUCT_IDS.monthly),
    subscribe: listener => subscribeToEvent(module.onChange, () => listener()),
  };
}
