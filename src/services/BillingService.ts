import type { Entitlement, ProductType } from '../domain/types';
import type { Cancelled, Unsubscribe } from './types';

export interface Offer {
  productId: string;
  productType: ProductType;
  /** Localized by the store. */
  displayPrice: string;
  /** Null unless this user is eligible for a free trial. */
  trialDays: number | null;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'pending' }
  | Cancelled;

export type RestoreResult = { status: 'restored'; entitlement: Entitlement } | Cancelled;

/** Each call rejects with `offline` or `unavailable` when the store gives no answer. */
export interface BillingService {
  getOffers(): Promise<Offer[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
  getEntitlement(): Promise<Entitlement>;
  openManageSubscription(): Promise<void>;
  /** Calls `listener` after a purchase changed outside the app, such as an approved pending one. */
  subscribe(listener: () => void): Unsubscribe;
}
