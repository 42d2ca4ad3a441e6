import type { Entitlement } from '../../types';
import { describePlan } from '../entitlement';
import { describeOffer } from '../offerText';

const SUBSCRIPTION: Entitlement = {
  pro: true,
  productType: 'monthly',
  expiresAt: new Date(2099, 5, 1).toISOString(),
  trialEligible: false,
  hasActiveSubscription: true,
};

test.each([
  [7, '1 week free, then billed monthly', 'Start free week'],
  [3, '3 days free, then billed monthly', 'Start free trial'],
  [null, 'Billed monthly', 'Subscribe'],
])('a monthly offer with trialDays %p states its terms', (trialDays, description, actionLabel) => {
  const text = describeOffer({ productType: 'monthly', displayPrice: '2,99 €', trialDays });
  expect(text).toMatchObject({ description, actionLabel });
  expect(text.billingNote).toContain('2,99 € a month until you cancel');
});

test.each([
  [{}, 'Monthly · renews Mon 1 Jun 2099'],
  [{ hasActiveSubscription: false }, 'Monthly · ends Mon 1 Jun 2099'],
  [{ expiresAt: null }, 'Monthly subscription'],
  [{ expiresAt: '2020-01-01T00:00:00Z' }, 'Monthly subscription'],
])('a subscription with %p is described as "%s"', (overrides, expectedText) => {
  expect(describePlan({ ...SUBSCRIPTION, ...overrides })).toBe(expectedText);
});
