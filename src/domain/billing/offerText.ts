import { formatCount } from '../format/text';
import type { ProductType } from '../types';

export interface OfferTerms {
  productType: ProductType;
  displayPrice: string;
  trialDays: number | null;
}

export interface OfferText {
  title: string;
  description: string;
  actionLabel: string;
  /** What the user is charged, and when. */
  billingNote: string;
}

export function describeOffer({ productType, displayPrice, trialDays }: OfferTerms): OfferText {
  if (productType === 'lifetime') {
    return {
      title: 'Lifetime',
      description: 'Pay once',
      actionLabel: 'Buy lifetime',
      billingNote: `One payment of ${displayPrice}. Nothing renews.`,
    };
  }
  if (trialDays === null) {
    return {
      title: 'Monthly',
      description: 'Billed monthly',
      actionLabel: 'Subscribe',
      billingNote: `Renews at ${displayPrice} a month until you cancel.`,
    };
  }
  return {
    title: 'Monthly',
    description: `${formatTrialLength(trialDays)} free, then billed monthly`,
    actionLabel: trialDays === 7 ? 'Start free week' : 'Start free trial',
    billingNote: `Then renews at ${displayPrice} a month until you cancel.`,
  };
}

function formatTrialLength(dayCount: number): string {
  return dayCount % 7 === 0 ? formatCount(dayCount / 7, 'week') : formatCount(dayCount, 'day');
}
