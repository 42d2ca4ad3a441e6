import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ACTIVITIES } from '../../domain/activities';
import { formatQuantity } from '../../domain/format/quantities';
import type { Workout } from '../../domain/types';
import { formatMediaCount } from '../../domain/format/text';
import { formatRowText } from '../../domain/workouts/rowText';
import { useAppSelector } from '../../store/hooks';
import { selectUnitSystem } from '../../store/settings';
import { selectIsExportAllowed } from '../../store/unlocks/unlocks';
import { selectMatches } from '../../store/workouts/mediaIndexSelectors';
import { useRowTotals } from '../../store/workouts/useRowTotals';
import { activityColors, colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { typography } from '../../theme/typography';
import { ACTIVITY_ICONS } from '../common/activityIcons';
import { AppText } from '../common/AppText';
import { cardStyles } from '../common/Card';
import { QuantityText } from '../common/QuantityText';
import { Skeleton } from '../common/Skeleton';
import { Touchable } from '../common/Touchable';
import { LockIndicator } from '../unlocks/LockIndicator';
import { CountedThumbnail } from './CountedThumbnail';
import { WorkoutBadge } from './WorkoutBadge';

export interface WorkoutRowProps {
  workout: Workout;
  showsSource: boolean;
  isSelected: boolean;
  onSelect: (workoutId: string) => void;
}

export const WorkoutRow = memo(function WorkoutRowCard({
  workout,
  showsSource,
  isSelected,
  onSelect,
}: WorkoutRowProps): ReactElement {
  const unitSystem = useAppSelector(selectUnitSystem);
  const tally = useAppSelector(state => selectMatches(state)[workout.id]?.tally);
  const isUnlocked = useAppSelector(state => selectIsExportAllowed(state, workout));
  const { figure, caption } = formatRowText(workout, useRowTotals(workout), unitSystem);
  const { label } = ACTIVITIES[workout.activityType];
  const ActivityIcon = ACTIVITY_ICONS[workout.activityType];
  const sourceName = showsSource ? workout.sourceName : null;
  const lockState = isUnlocked ? 'unlocked' : 'locked';
  const accessibilityParts = [
    label,
    figure && formatQuantity(figure),
    caption,
    sourceName && `from ${sourceName}`,
    tally?.coverAssetId && formatMediaCount(tally.items),
    workout.hasRoute ? lockState : 'no route',
  ];
  return (
    <Touchable
      testID={`workout-${workout.id}`}
      aria-label={accessibilityParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => onSelect(workout.id)}
      style={[cardStyles.card, rowStyles.row, isSelected && styles.selected]}
    >
      <WorkoutBadge workout={workout} />
      <View style={rowStyles.text}>
        <View style={styles.activity}>
          <ActivityIcon size={15} color={activityColors[workout.activityType]} />
          <AppText variant="captionStrong" color={colors.body} style={styles.label}>
            {label}
          </AppText>
          <LockIndicator workout={workout} />
          {sourceName !== null && (
            <AppText variant="caption" color={colors.muted} numberOfLines={1} style={styles.source}>
              {sourceName}
            </AppText>
          )}
        </View>
        <View style={styles.figure}>
          {figure ? <QuantityText quantity={figure} /> : <Skeleton width={84} height={18} />}
        </View>
        <AppText variant="caption" color={colors.muted}>
          {caption}
        </AppText>
      </View>
      {tally && <CountedThumbnail tally={tally} />}
    </Touchable>
  );
});

/** Shared with the rows that have the same shape. */
export const rowStyles = StyleSheet.create({
  row: { ...cardStyles.listRow, padding: spacing.sm + spacing.xxs, paddingRight: spacing.md },
  text: { flex: 1 },
});

const styles = StyleSheet.create({
  selected: { borderColor: colors.action, backgroundColor: colors.raised },
  activity: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + spacing.xxs },
  figure: { minHeight: typography.figure.lineHeight, justifyContent: 'center' },
  label: { flexShrink: 1 },
  source: { flex: 1 },
});
