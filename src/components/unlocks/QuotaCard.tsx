import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { WEEKLY_UNLOCK_LIMIT, type UnlockQuota } from '../../domain/unlocks/unlocks';
import { getNextWeekStart } from '../../domain/unlocks/weeks';
import { selectLocale } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';

export interface QuotaCardProps {
  quota: UnlockQuota;
}

export function QuotaCard({ quota: { weekKey, remainingCount } }: QuotaCardProps): ReactElement {
  const { firstWeekday } = useAppSelector(selectLocale);
  const resetDate = getNextWeekStart(weekKey, firstWeekday);
  const isFarAhead = resetDate.diff(Date.now(), 'months') > 0;
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <AppText variant="label">
          {`${remainingCount} of ${WEEKLY_UNLOCK_LIMIT} unlocks left this week`}
        </AppText>
        <AppText variant="caption" color={colors.muted}>
          {`Resets ${resetDate.format(isFarAhead ? 'dddd D MMM YYYY' : 'dddd D MMM')}`}
        </AppText>
      </View>
      <View aria-hidden style={styles.meter}>
        {Array.from({ length: WEEKLY_UNLOCK_LIMIT }, (_, index) => (
          <View key={index} style={[styles.segment, index < remainingCount && styles.remaining]} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  text: { flex: 1, gap: spacing.xxs },
  meter: { flexDirection: 'row', gap: spacing.xs + spacing.xxs },
  segment: { width: 26, height: 8, borderRadius: radii.pill, backgroundColor: colors.control },
  remaining: { backgroundColor: colors.action },
});
