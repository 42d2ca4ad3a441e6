import type { Entitlement, ProductType } from '../src/domain/types';
import type {
  BillingService,
  Offer,
  PurchaseResult,
  RestoreResult,
} from '../src/services/BillingService';
import { ServiceError } from '../src/services/ServiceError';
import type { Unsubscribe } from '../src/services/types';
import { Emitter } from './support/Emitter';
import { FakeService, type FakePlatform } from './support/FakeService';
import { sleep } from './support/timing';

const SLOW_DELAY_MS = 2000;
const TRIAL_DAYS = 7;
const SUBSCRIPTION_PERIOD_MS = 30 * 86_400_000;

const PRODUCTS: Omit<Offer, 'trialDays'>[] = [
  { productId: 'app.pacepin.pro.monthly', productType: 'monthly', displayPrice: '$2.99' },
  { productId: 'app.pacepin.pro.lifetime', productType: 'lifetime', displayPrice: '$29.99' },
];

export type BillingMode = 'succeed' | 'slow' | 'offline' | 'cancel' | 'pending';

/** What the store knows about the user. It outlasts a reinstall. */
export interface StoreAccount {
  ownedProducts: ProductType[];
  isTrialEligible: boolean;
}

export class FakeBilling extends FakeService<BillingService> implements BillingService {
  mode: BillingMode = 'succeed';
  account: StoreAccount;
  /** True hides the account's purchases until `restore` is called, as on a new device. */
  isRestoreRequired = false;

  private pendingProduct: ProductType | null = null;
  private readonly changes = new Emitter();

  constructor(private readonly platform: FakePlatform, ownedProducts: ProductType[]) {
    super();
    this.account = { ownedProducts, isTrialEligible: !ownedProducts.includes('monthly') };
  }

  /** Ends the subscription and notifies subscribers. A lifetime purchase stays. */
  expireSubscription(): void {
    const ownedProducts = this.account.ownedProducts.filter(product => product !== 'monthly');
    this.account = { ...this.account, ownedProducts };
    this.changes.emit();
  }

  /** Completes the purchase that `pending` mode left open, and notifies subscribers. */
  approvePendingPurchase(): void {
    if (this.pendingProduct) {
      this.grantProduct(this.pendingProduct);
      this.pendingProduct = null;
      this.changes.emit();
    }
  }

  async getOffers(): Promise<Offer[]> {
    await this.simulateStoreCall('getOffers');
    return PRODUCTS.map(product => ({
      ...product,
      trialDays:
        product.productType === 'monthly' && this.account.isTrialEligible ? TRIAL_DAYS : null,
    }));
  }

  async purchase(productId: string): Promise<PurchaseResult> {
    await this.simulateStoreCall('purchase', [productId]);
    const product = PRODUCTS.find(candidate => candidate.productId === productId);
    if (!product) {
      throw new ServiceError('notFound', `No product has ID ${productId}`);
    }
    if (this.mode === 'cancel') {
      return { status: 'cancelled' };
    }
    if (this.mode === 'pending') {
      this.pendingProduct = product.productType;
      return { status: 'pending' };
    }
    this.grantProduct(product.productType);
    return { status: 'purchased', entitlement: this.readEntitlement() };
  }

  async restore(): Promise<RestoreResult> {
    await this.simulateStoreCall('restore');
    if (this.mode === 'cancel') {
      return { status: 'cancelled' };
    }
    this.isRestoreRequired = false;
    return { status: 'restored', entitlement: this.readEntitlement() };
  }

  async getEntitlement(): Promise<Entitlement> {
    await this.simulateStoreCall('getEntitlement');
    return this.readEntitlement();
  }

  async openManageSubscription(): Promise<void> {
    await this.simulateStoreCall('openManageSubscription');
  }

  subscribe(listener: () => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  private async simulateStoreCall(method: keyof BillingService, args?: unknown[]): Promise<void> {
    await this.simulateCall(method, args);
    await sleep(this.mode === 'slow' ? SLOW_DELAY_MS : 0);
    if (this.mode === 'offline') {
      throw new ServiceError('offline', `${method} failed because billing mode is offline`);
    }
  }

  private grantProduct(productType: ProductType): void {
    this.isRestoreRequired = false;
    this.account = {
      ownedProducts: [...new Set([...this.account.ownedProducts, productType])],
      isTrialEligible: this.account.isTrialEligible && productType !== 'monthly',
    };
  }

  private readEntitlement(): Entitlement {
    const products = this.isRestoreRequired ? [] : this.account.ownedProducts;
    const productType = products.includes('lifetime') ? 'lifetime' : products[0] ?? null;
    const hasExpiry = productType === 'monthly' && this.platform === 'ios';
    return {
      pro: productType !== null,
      productType,
      expiresAt: hasExpiry ? new Date(Date.now() + SUBSCRIPTION_PERIOD_MS).toISOString() : null,
      trialEligible: this.account.isTrialEligible,
      hasActiveSubscription: products.includes('monthly'),
    };
  }
}
