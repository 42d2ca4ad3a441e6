import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/layout';
import { Card } from '../common/Card';
import { Skeleton } from '../common/Skeleton';
import { BADGE_SIZE } from './WorkoutBadge';
import { rowStyles } from './WorkoutRow';

export interface WorkoutSkeletonsProps {
  rowCount: number;
  accessibilityLabel: string;
}

export function WorkoutSkeletons({
  rowCount,
  accessibilityLabel,
}: WorkoutSkeletonsProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={accessibilityLabel}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={[rowStyles.row, { opacity: 1 - index / (rowCount + 1) }]}>
          <Skeleton width={BADGE_SIZE} height={BADGE_SIZE} />
          <View style={styles.lines}>
            <Skeleton width="25%" height={12} />
            <Skeleton width="42%" height={20} />
            <Skeleton width="60%" height={12} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, gap: spacing.sm },
});
