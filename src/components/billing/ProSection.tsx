import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { selectBillingState } from '../../store/billing/billingSlice';
import { refreshEntitlement, selectEntitlement } from '../../store/billing/entitlement';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { Banner } from '../common/Banner';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { BillingNotices } from './BillingNotices';
import { ProStatusCard } from './ProStatusCard';
import { useBillingActions, type BillingAction } from './useBillingActions';

/** The Pro part of Settings. */
export function ProSection(): ReactElement {
  const dispatch = useAppDispatch();
  const { productType, hasActiveSubscription } = useAppSelector(selectEntitlement);
  const { hasRefreshFailed } = useAppSelector(selectBillingState);
  const { activeAction, startRestore, openSubscriptionSettings } = useBillingActions();
  const renderSpinner = (action: BillingAction): ReactElement | undefined =>
    activeAction === action ? <ActivityIndicator color={colors.pro} /> : undefined;
  return (
    <View style={styles.section}>
      <ProStatusCard />
      <BillingNotices />
      {hasRefreshFailed && (
        <Banner
          icon={CloudOff}
          message="Couldn’t reach the store. This is your last known plan."
          action={{ label: 'Try again', onPress: () => dispatch(refreshEntitlement()) }}
        />
      )}
      <ListGroup>
        {(hasActiveSubscription || productType === 'monthly') && (
          <ListRow
            icon={CreditCard}
            iconColor={colors.pro}
            label="Manage subscription"
            trailing={renderSpinner('manage')}
            onPress={openSubscriptionSettings}
          />
        )}
        <ListRow
          icon={RefreshCw}
          iconColor={colors.pro}
          label="Restore purchases"
          trailing={renderSpinner('restore')}
          onPress={startRestore}
        />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
});
