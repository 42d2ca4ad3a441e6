import { buildEntitlement, buildOffers, getTrialDays, PRODUCT_IDS } from '../storeProducts';

const MONTHLY = {
  productId: PRODUCT_IDS.monthly,
  expiresAtMs: Date.UTC(2020, 0),
  isAutoRenewing: true,
};
const LIFETIME = { productId: PRODUCT_IDS.lifetime, expiresAtMs: null, isAutoRenewing: false };

const offers = buildOffers([
  { productId: PRODUCT_IDS.lifetime, displayPrice: '24,99 €', trialPeriod: null },
  { productId: PRODUCT_IDS.monthly, displayPrice: '2,99 €', trialPeriod: 'P1W' },
]);

it.each([
  ['P1W', 7],
  ['P7D', 7],
  ['P4W2D', 30],
  ['P1M', 30],
  ['P0D', null],
  ['week', null],
  [null, null],
])('reads the trial period %p as %p days', (period, expected) => {
  expect(getTrialDays(period)).toBe(expected);
});

it('lists the monthly offer first', () => {
  expect(offers.map(({ productType, trialDays }) => [productType, trialDays])).toEqual([
    ['monthly', 7],
    ['lifetime', null],
  ]);
});

it('makes a user who owns nothing eligible for the offered trial', () => {
  expect(buildEntitlement([], offers)).toEqual({
    pro: false,
    productType: null,
    expiresAt: null,
    trialEligible: true,
    hasActiveSubscription: false,
  });
});

it('keeps Pro for a listed subscription whose expiry date has passed', () => {
  expect(buildEntitlement([MONTHLY], offers)).toEqual({
    pro: true,
    productType: 'monthly',
    expiresAt: '2020-01-01T00:00:00.000Z',
    trialEligible: false,
    hasActiveSubscription: true,
  });
});

it('keeps Pro for a cancelled subscription that the store still lists', () => {
  expect(buildEntitlement([{ ...MONTHLY, isAutoRenewing: false }], [])).toMatchObject({
    pro: true,
    hasActiveSubscription: false,
  });
});

it('reports lifetime beside a subscription that still renews', () => {
  expect(buildEntitlement([MONTHLY, LIFETIME], [])).toMatchObject({
    productType: 'lifetime',
    expiresAt: null,
    hasActiveSubscription: true,
  });
});

it('grants nothing for an unknown product', () => {
  expect(buildEntitlement([{ ...LIFETIME, productId: 'app.pacepin.tip' }], []).pro).toBe(false);
});
