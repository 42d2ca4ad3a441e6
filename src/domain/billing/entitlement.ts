import moment from 'moment';
import { formatDate } from '../format/dates';
import type { Entitlement, ProductType } from '../types';

/** Monthly first. A subscriber can still buy lifetime; a lifetime owner needs nothing. */
export function listPurchasableProducts({ pro, productType }: Entitlement): ProductType[] {
  if (!pro) {
    return ['monthly', 'lifetime'];
  }
  return productType === 'lifetime' ? [] : ['lifetime'];
}

/** A lifetime purchase does not cancel a subscription. */
export function hasRedundantSubscription(entitlement: Entitlement): boolean {
  return entitlement.productType === 'lifetime' && entitlement.hasActiveSubscription;
}

/** For a user with Pro. A past `expiresAt` is a grace period or an old answer, and is left out. */
export function describePlan({
  productType,
  expiresAt,
  hasActiveSubscription,
}: Entitlement): string {
  if (productType === 'lifetime') {
    return 'Lifetime · yours to keep';
  }
  if (expiresAt === null || Date.parse(expiresAt) < Date.now()) {
    return 'Monthly subscription';
  }
  return `Monthly · ${hasActiveSubscription ? 'renews' : 'ends'} ${formatDate(moment(expiresAt))}`;
}
