import { PRODUCT_IDS } from '../../../domain/platform/storeProducts';
import { createBillingService } from '../createBillingService';

const MONTHLY = { productId: PRODUCT_IDS.monthly, expiresAtMs: null, isAutoRenewing: true };
const rejectAsOffline = () => Promise.reject({ code: 'offline' });

const createBilling = overrides =>
  createBillingService({
    getProducts: async () => [
      { productId: PRODUCT_IDS.monthly, displayPrice: '$2.99', trialPeriod: 'P1W' },
    ],
    listOwnedProducts: async () => [],
    purchase: async () => 'purchased',
    syncPurchases: async () => true,
    ...overrides,
  });

describe('entitlement', () => {
  it('takes trial eligibility from the offers', async () => {
    expect(await createBilling({}).getEntitlement()).toMatchObject({ trialEligible: true });
  });

  it('is answered when the offers cannot load', async () => {
    const billing = createBilling({ getProducts: rejectAsOffline });

    expect(await billing.getEntitlement()).toMatchObject({ pro: false, trialEligible: false });
  });

  it('rejects instead of ending Pro when ownership cannot be read', async () => {
    const billing = createBilling({ listOwnedProducts: rejectAsOffline });

    await expect(billing.getEntitlement()).rejects.toEqual({ code: 'offline' });
  });
});

describe('purchase', () => {
  it.each(['pending', 'cancelled'])('grants nothing when it is %s', async status => {
    const billing = createBilling({ purchase: async () => status });

    expect(await billing.purchase(PRODUCT_IDS.monthly)).toEqual({ status });
  });

  it('grants Pro when the list of owned products fails after payment', async () => {
    const billing = createBilling({ listOwnedProducts: rejectAsOffline });

    expect((await billing.purchase(PRODUCT_IDS.monthly)).entitlement.pro).toBe(true);
  });

  it('keeps reporting the subscription after a lifetime purchase', async () => {
    const billing = createBilling({ listOwnedProducts: async () => [MONTHLY] });

    expect((await billing.purchase(PRODUCT_IDS.lifetime)).entitlement).toMatchObject({
      productType: 'lifetime',
      hasActiveSubscription: true,
    });
  });
});

it('restores what the store lists', async () => {
  const billing = createBilling({ listOwnedProducts: async () => [MONTHLY] });

  expect(await billing.restore()).toMatchObject({ status: 'restored', entitlement: { pro: true } });
});

it('reports a cancelled sign-in during restore', async () => {
  expect(await createBilling({ syncPurchases: async () => false }).restore()).toEqual({
    status: 'cancelled',
  });
});

it('rejects when the store knows neither product', async () => {
  await expect(createBilling({ getProducts: async () => [] }).getOffers()).rejects.toMatchObject({
    code: 'unavailable',
  });
});
