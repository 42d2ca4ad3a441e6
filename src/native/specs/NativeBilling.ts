import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type ProductPayload = {
  productId: string;
  /** The recurring or one-time price, never the trial's. */
  displayPrice: string;
  /** An ISO 8601 period such as `P1W`. Null unless the user is eligible for a free trial. */
  trialPeriod: string | null;
};

export type OwnedProductPayload = {
  productId: string;
  expiresAtMs: number | null;
  isAutoRenewing: boolean;
};

export interface Spec extends TurboModule {
  getProducts(subscriptionIds: string[], oneTimeIds: string[]): Promise<ProductPayload[]>;
  /** Resolves with `purchased`, `pending` or `cancelled`. */
  purchase(productId: string, isSubscription: boolean): Promise<string>;
  /** Verified, paid products. Rejects unless the store answered for every product type. */
  listOwnedProducts(): Promise<OwnedProductPayload[]>;
  /** Calls `AppStore.sync()` on iOS. Resolves with false when the user cancels the sign-in. */
  syncPurchases(): Promise<boolean>;
  openManageSubscription(productId: string): Promise<void>;
  readonly onChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PacepinBilling');
