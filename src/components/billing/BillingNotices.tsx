import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { hasRedundantSubscription } from '../../domain/billing/entitlement';
import { selectBillingState } from '../../store/billing/billingSlice';
import { selectEntitlement } from '../../store/billing/entitlement';
import { useAppSelector } from '../../store/hooks';
import { Banner } from '../common/Banner';

/** A pending payment, and a subscription that still bills a lifetime owner. */
export function BillingNotices(): ReactElement {
  const entitlement = useAppSelector(selectEntitlement);
  const { pendingProductType } = useAppSelector(selectBillingState);
  return (
    <>
      {pendingProductType && (
        <Banner
          icon={Hourglass}
          title="Payment pending"
          message="Your purchase starts as soon as the store confirms it. You don’t need to buy it again."
        />
      )}
      {hasRedundantSubscription(entitlement) && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title="Your subscription is still running"
          message="Lifetime doesn’t cancel it. Cancel it in the store to stop the monthly payments."
        />
      )}
    </>
  );
}
