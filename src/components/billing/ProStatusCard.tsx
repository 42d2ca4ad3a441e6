import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describePlan, listPurchasableProducts } from '../../domain/billing/entitlement';
import { WEEKLY_UNLOCK_LIMIT } from '../../domain/unlocks/unlocks';
import { selectEntitlement } from '../../store/billing/entitlement';
import { useAppSelector } from '../../store/hooks';
import { selectUnlockQuota } from '../../store/unlocks/unlocks';
import { colors, withOpacity } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';

export function ProStatusCard(): ReactElement {
  const navigation = useNavigation();
  const entitlement = useAppSelector(selectEntitlement);
  const remainingCount = useAppSelector(
    state => selectUnlockQuota(state, new Date()).remainingCount,
  );
  const { pro } = entitlement;
  return (
    <Card style={styles.card}>
      <View style={styles.status}>
        <IconTile icon={Crown} color={colors.pro} />
        <View style={styles.text}>
          <AppText role="heading" variant="heading">
            {pro ? 'Pacepin Pro' : 'Free plan'}
          </AppText>
          <AppText variant="caption" color={colors.body}>
            {pro
              ? describePlan(entitlement)
              : `${remainingCount} of ${WEEKLY_UNLOCK_LIMIT} free unlocks left this week`}
          </AppText>
        </View>
      </View>
      {listPurchasableProducts(entitlement).length > 0 && (
        <Button
          label={pro ? 'Switch to lifetime' : 'See Pacepin Pro'}
          variant={pro ? 'secondary' : 'pro'}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.lg,
    padding: spacing.lg,
    borderColor: withOpacity(colors.pro, 0.3),
    backgroundColor: withOpacity(colors.pro, 0.07),
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
});
