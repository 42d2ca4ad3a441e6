import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeOffer } from '../../domain/billing/offerText';
import type { ProductType } from '../../domain/types';
import { getErrorCode } from '../../services/ServiceError';
import { useGetOffersQuery } from '../../store/billing/purchases';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { describeError } from '../common/errorMessages';
import { Skeleton } from '../common/Skeleton';
import { OFFER_HEIGHT, OfferOption } from './OfferOption';
import type { BillingActions } from './useBillingActions';

export interface OfferPickerProps {
  productTypes: ProductType[];
  /** The first offer is selected when this is not among the offers. */
  selectedType: ProductType;
  onSelect: (productType: ProductType) => void;
  actions: BillingActions;
}

/** The store's offers for `productTypes`, and the button that buys the selected one. */
export function OfferPicker({
  productTypes,
  selectedType,
  onSelect,
  actions,
}: OfferPickerProps): ReactElement {
  const { data = [], error, isFetching, refetch } = useGetOffersQuery();
  const offers = productTypes.flatMap(type => data.filter(offer => offer.productType === type));

  if (isFetching) {
    return (
      <View style={styles.picker}>
        <View style={styles.group}>
          {productTypes.map(type => (
            <Skeleton key={type} width="100%" height={OFFER_HEIGHT} />
          ))}
        </View>
        <View style={styles.group}>
          <Button label="Loading prices" variant="secondary" isBusy onPress={refetch} />
          <AppText variant="caption" color={colors.muted} isCentered>
            Prices come from your app store.
          </AppText>
        </View>
      </View>
    );
  }
  if (offers.length === 0) {
    return (
      <View style={styles.picker}>
        <Banner
          icon={CloudOff}
          title="Couldn’t get prices from the store"
          message={describeError(error ? getErrorCode(error) : 'unavailable')}
        />
        <Button label="Try again" variant="pro" onPress={refetch} />
      </View>
    );
  }

  const selectedOffer = offers.find(offer => offer.productType === selectedType) ?? offers[0];
  const { actionLabel, billingNote } = describeOffer(selectedOffer);
  const { activeAction, startPurchase } = actions;
  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label="Plan" style={styles.group}>
        {offers.map(offer => (
          <OfferOption
            key={offer.productId}
            offer={offer}
            isSelected={offer === selectedOffer}
            isDisabled={activeAction !== null}
            onSelect={() => onSelect(offer.productType)}
          />
        ))}
      </View>
      <View style={styles.group}>
        <Button
          label={actionLabel}
          variant="pro"
          isBusy={activeAction === 'purchase'}
          isDisabled={activeAction !== null && activeAction !== 'purchase'}
          onPress={() => startPurchase(selectedOffer)}
        />
        <AppText variant="caption" color={colors.muted} isCentered>
          {billingNote}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.xl },
  group: { gap: spacing.sm },
});
