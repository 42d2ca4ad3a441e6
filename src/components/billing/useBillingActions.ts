import { hasRedundantSubscription } from '../../domain/billing/entitlement';
import type { Entitlement } from '../../domain/types';
import type { Offer } from '../../services/BillingService';
import { refreshEntitlement } from '../../store/billing/entitlement';
import { purchaseOffer, restorePurchases } from '../../store/billing/purchases';
import { useAppDispatch, useServices } from '../../store/hooks';
import { useToast } from '../common/ToastProvider';
import { useExclusiveTask } from '../common/useExclusiveTask';

export type BillingAction = 'purchase' | 'restore' | 'manage';

export interface BillingActions {
  /** One action runs at a time. */
  activeAction: BillingAction | null;
  startPurchase: (offer: Offer) => void;
  startRestore: () => void;
  openSubscriptionSettings: () => void;
}

/** Runs store actions and reports each outcome. `onCompleted` follows Pro with nothing left to do. */
export function useBillingActions(onCompleted?: () => void): BillingActions {
  const dispatch = useAppDispatch();
  const { billing, haptics } = useServices();
  const showToast = useToast();
  const { activeKey, runTask } = useExclusiveTask<BillingAction>();

  const reportPro = (entitlement: Entitlement, message: string): void => {
    haptics.trigger('success');
    showToast({ tone: 'success', message });
    if (!hasRedundantSubscription(entitlement)) {
      onCompleted?.();
    }
  };

  return {
    activeAction: activeKey,
    startPurchase: offer =>
      runTask('purchase', 'The purchase didn’t finish.', async () => {
        const result = await dispatch(purchaseOffer(offer));
        if (result.status !== 'purchased') {
          return;
        }
        if (result.entitlement.pro) {
          const isLifetime = offer.productType === 'lifetime';
          reportPro(
            result.entitlement,
            isLifetime ? 'Pro is yours to keep.' : 'Welcome to Pacepin Pro.',
          );
        } else {
          showToast({ tone: 'info', message: 'The store hasn’t confirmed Pro yet. Try Restore.' });
        }
      }),
    startRestore: () =>
      runTask('restore', 'Couldn’t restore your purchases.', async () => {
        const result = await dispatch(restorePurchases());
        if (result.status !== 'restored') {
          return;
        }
        if (result.entitlement.pro) {
          reportPro(result.entitlement, 'Pacepin Pro is restored.');
        } else {
          showToast({
            tone: 'info',
            message: 'This store account has no Pro purchase to restore.',
          });
        }
      }),
    openSubscriptionSettings: () =>
      runTask('manage', 'Couldn’t open your subscription.', async () => {
        await billing.openManageSubscription();
        // The App Store's sheet closes without the app having left the foreground.
        await dispatch(refreshEntitlement());
      }),
  };
}
