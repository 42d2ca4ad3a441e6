import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import {
  formatClockTime,
  formatDate,
  formatWorkoutTitle,
  toWorkoutTime,
} from '../../domain/format/dates';
import {
  formatDistance,
  formatDuration,
  formatElevation,
  formatEnergy,
  formatHeartRate,
  formatQuantity,
  formatSpeed,
  getSpeedLabel,
  type Quantity,
} from '../../domain/format/quantities';
import { computeClimbM } from '../../domain/route/climb';
import type { RouteTrack } from '../../domain/route/track';
import type { UnitSystem, Workout } from '../../domain/types';
import { selectLocale } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import { selectUnitSystem } from '../../store/settings';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { AppText } from '../common/AppText';
import { QuantityText } from '../common/QuantityText';

/** In a narrower window, three full-size figures touch. */
const FULL_FIGURE_MIN_WIDTH = 360;

export interface DetailSummaryProps {
  workout: Workout;
  track: RouteTrack | null;
  isWide: boolean;
}

interface Metric {
  label: string;
  quantity: Quantity;
}

/** The workout's date, title and totals. */
export const DetailSummary = memo(function DetailSummaryView({
  workout,
  track,
  isWide,
}: DetailSummaryProps): ReactElement {
  const unitSystem = useAppSelector(selectUnitSystem);
  const uses24HourClock = useAppSelector(state => selectLocale(state).uses24HourClock);
  const { width, fontScale } = useWindowDimensions();
  const hasLargeText = fontScale > 1.25;
  const climbM = useMemo(() => track && computeClimbM(track), [track]);
  const startTime = toWorkoutTime(workout);
  const columnCount = (hasLargeText ? 2 : 3) * (isWide && !hasLargeText ? 2 : 1);
  return (
    <View style={styles.summary}>
      <View style={styles.heading}>
        <View style={styles.dateRow}>
          <AppText variant="eyebrow" color={colors.action}>
            {`${formatDate(startTime)} · ${formatClockTime(startTime, uses24HourClock)}`}
          </AppText>
          {workout.sourceName !== null && (
            <AppText variant="caption" color={colors.muted} numberOfLines={1}>
              {workout.sourceName}
            </AppText>
          )}
        </View>
        <AppText role="heading" variant="headline">
          {formatWorkoutTitle(workout)}
        </AppText>
      </View>
      <View style={styles.grid}>
        {listMetrics(workout, climbM, unitSystem).map(({ label, quantity }) => (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${formatQuantity(quantity)}`}
            style={{ width: `${Math.floor(10000 / columnCount) / 100}%` }}
          >
            <QuantityText
              quantity={quantity}
              isCompact={!hasLargeText && width / fontScale < FULL_FIGURE_MIN_WIDTH}
            />
            <AppText variant="caption" color={colors.muted}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
});

function listMetrics(workout: Workout, climbM: number | null, unitSystem: UnitSystem): Metric[] {
  const { activityType, distanceM, durationS, avgHr, maxHr, energyKcal } = workout;
  const speedMps = distanceM === null ? null : distanceM / durationS;
  return [
    { label: 'Distance', quantity: formatDistance(distanceM, unitSystem) },
    { label: 'Duration', quantity: { value: formatDuration(durationS), unit: '' } },
    { label: 'Climb', quantity: formatElevation(climbM, unitSystem) },
    {
      label: getSpeedLabel(activityType),
      quantity: formatSpeed(speedMps, activityType, unitSystem),
    },
    {
      label: maxHr === null ? 'Heart rate' : `Avg · max ${formatHeartRate(maxHr).value}`,
      quantity: formatHeartRate(avgHr),
    },
    { label: 'Energy', quantity: formatEnergy(energyKcal) },
  ];
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  heading: { gap: spacing.xxs },
  dateRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
});
