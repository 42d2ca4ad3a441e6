import { useRef, useState } from 'react';
import { hasRedundantSubscription } from '../../domain/billing/entitlement';
import type { Entitlement } from '../../domain/types';
import type { Offer } from '../../services/BillingService';
import { getErrorCode } from '../../services/ServiceError';
import { refreshEntitlement } from '../../store/billing/entitlement';
import { purchaseOffer, restorePurchases } from '../../store/billing/purchases';
import { useAppDispatch, useServices } from '../../store/hooks';
import { describeError } from '../common/errorMessages';
import { useToast } from '../common/ToastProvider';

export type BillingAction = 'purchase' | 'restore' | 'manage';

export interface BillingActions {
  /** One action runs at a time. */
  activeAction: BillingAction | null;
  startPurchase: (offer: Offer) => void;
  startRestore: () => void;
  openSubscriptionSettings: () => void;
}

const FAILURE_MESSAGES: Record<BillingAction, string> = {
  purchase: 'The purchase didn’t finish.',
  restore: 'Couldn’t restore your purchases.',
  manage: 'Couldn’t open your subscription.',
};

/** Runs store actions and reports each outcome. `onCompleted` follows Pro with nothing left to do. */
export function useBillingActions(onCompleted?: () => void): BillingActions {
  const dispatch = useAppDispatch();
  const { billing, haptics } = useServices();
  const showToast = useToast();
  const [activeAction, setActiveAction] = useState<BillingAction | null>(null);
  const isRunningRef = useRef(false);

  const runAction = async (action: BillingAction, task: () => Promise<void>): Promise<void> => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setActiveAction(action);
    try {
      await task();
    } catch (error) {
      const message = `${FAILURE_MESSAGES[action]} ${describeError(getErrorCode(error))}`;
      showToast({ tone: 'error', message });
    } finally {
      isRunningRef.current = false;
      setActiveAction(null);
    }
  };

  const reportPro = (entitlement: Entitlement, message: string): void => {
    haptics.trigger('success');
    showToast({ tone: 'success', message });
    if (!hasRedundantSubscription(entitlement)) {
      onCompleted?.();
    }
  };

  return {
    activeAction,
    startPurchase: offer =>
      runAction('purchase', async () => {
        const result = await dispatch(purchaseOffer(offer));
        if (result.status !== 'purchased') {
          return;
        }
        if (result.entitlement.pro) {
          reportPro(result.entitlement, 'Welcome to Pacepin Pro.');
        } else {
          showToast({ tone: 'info', message: 'The store hasn’t confirmed Pro yet. Try Restore.' });
        }
      }),
    startRestore: () =>
      runAction('restore', async () => {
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
      runAction('manage', async () => {
        await billing.openManageSubscription();
        // The App Store's sheet closes without the app having left the foreground.
        await dispatch(refreshEntitlement());
      }),
  };
}
