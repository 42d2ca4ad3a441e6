import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeOffer } from '../../domain/billing/offerText';
import type { Offer } from '../../services/BillingService';
import { colors, withOpacity } from '../../theme/colors';
import { DISABLED_OPACITY, spacing } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { cardStyles } from '../common/Card';
import { CheckCircle } from '../common/CheckCircle';
import { Touchable } from '../common/Touchable';

export const OFFER_HEIGHT = 68;

export interface OfferOptionProps {
  offer: Offer;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: () => void;
}

export function OfferOption({
  offer,
  isSelected,
  isDisabled,
  onSelect,
}: OfferOptionProps): ReactElement {
  const { title, description } = describeOffer(offer);
  return (
    <Touchable
      role="radio"
      aria-label={`${title}, ${offer.displayPrice}, ${description}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      style={[
        cardStyles.card,
        styles.option,
        isSelected && styles.selected,
        isDisabled && !isSelected && styles.disabled,
      ]}
    >
      <CheckCircle isChecked={isSelected} color={colors.pro} />
      <View style={styles.text}>
        <AppText variant="heading" maxFontSizeMultiplier={1.5}>
          {title}
        </AppText>
        <AppText variant="caption" color={isSelected ? colors.body : colors.muted}>
          {description}
        </AppText>
      </View>
      <AppText variant="heading" maxFontSizeMultiplier={1.5} style={styles.price}>
        {offer.displayPrice}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: OFFER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  selected: { borderColor: colors.pro, backgroundColor: withOpacity(colors.pro, 0.1) },
  disabled: { opacity: DISABLED_OPACITY },
  text: { flex: 1 },
  price: { maxWidth: '45%', textAlign: 'right' },
});
