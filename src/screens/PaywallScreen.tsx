import CreditCard from 'lucide-react-native/icons/credit-card';
import Crown from 'lucide-react-native/icons/crown';
import { useState, type ReactElement } from 'react';
import { BillingNotices } from '../components/billing/BillingNotices';
import { OfferPicker } from '../components/billing/OfferPicker';
import { PaywallLayout } from '../components/billing/PaywallLayout';
import { PaywallLinks } from '../components/billing/PaywallLinks';
import { ProPitch } from '../components/billing/ProPitch';
import { useBillingActions } from '../components/billing/useBillingActions';
import { Button } from '../components/common/Button';
import { ListGroup } from '../components/common/ListGroup';
import { ListRow } from '../components/common/ListRow';
import { describePlan, listPurchasableProducts } from '../domain/billing/entitlement';
import type { ProductType } from '../domain/types';
import type { ScreenPropsOf } from '../navigation/types';
import { selectEntitlement } from '../store/billing/entitlement';
import { useAppSelector } from '../store/hooks';
import { colors } from '../theme/colors';

export function PaywallScreen({ navigation }: ScreenPropsOf<'Paywall'>): ReactElement {
  const entitlement = useAppSelector(selectEntitlement);
  const [wasProOnOpening] = useState(entitlement.pro);
  // Held here, because the layout remounts its content when the device rotates.
  const [selectedType, setSelectedType] = useState<ProductType>('monthly');
  const closePaywall = (): void => {
    // A purchase can finish after the user has left this screen.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
  const actions = useBillingActions(closePaywall);
  const { pro, hasActiveSubscription } = entitlement;
  // Lifetime is offered to a subscriber who comes back for it, not to one who has just paid.
  const productTypes = pro && !wasProOnOpening ? [] : listPurchasableProducts(entitlement);

  return (
    <PaywallLayout pitch={<ProPitch isPro={pro} />} onClose={closePaywall}>
      {pro && (
        <ListGroup>
          <ListRow icon={Crown} iconColor={colors.pro} label={describePlan(entitlement)} />
          {hasActiveSubscription && (
            <ListRow
              icon={CreditCard}
              iconColor={colors.pro}
              label="Manage subscription"
              description={
                productTypes.length > 0 ? 'Buying lifetime doesn’t cancel it.' : undefined
              }
              onPress={actions.openSubscriptionSettings}
            />
          )}
        </ListGroup>
      )}
      <BillingNotices />
      {productTypes.length > 0 ? (
        <OfferPicker
          productTypes={productTypes}
          selectedType={selectedType}
          onSelect={setSelectedType}
          actions={actions}
        />
      ) : (
        <Button label="Done" variant="pro" onPress={closePaywall} />
      )}
      <PaywallLinks actions={actions} />
    </PaywallLayout>
  );
}
