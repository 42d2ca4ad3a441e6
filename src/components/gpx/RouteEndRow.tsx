import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatClockTime, toWorkoutTime } from '../../domain/format/dates';
import { formatCoordinate } from '../../domain/format/text';
import { getTrackCoordinate } from '../../domain/route/track';
import { selectLocale } from '../../store/deviceSlice';
import { useGetNearestPlaceQuery } from '../../store/gpx/placeQueries';
import { useAppSelector } from '../../store/hooks';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import { AppText } from '../common/AppText';
import type { RoutedWorkout } from '../common/WorkoutLoader';

export interface RouteEndRowProps extends RoutedWorkout {
  end: 'start' | 'end';
}

/** Where and when the route starts or ends. Coordinates stand in for a missing place name. */
export function RouteEndRow({ workout, track, end }: RouteEndRowProps): ReactElement {
  const { uses24HourClock } = useAppSelector(selectLocale);
  const index = end === 'start' ? 0 : track.pointCount - 1;
  const coordinate = getTrackCoordinate(track, index);
  const { currentData: place } = useGetNearestPlaceQuery(coordinate);
  const time = toWorkoutTime(workout, track.timesMs[index]);
  const timeText = `${time.format('ddd D MMM YYYY')}, ${formatClockTime(time, uses24HourClock)}`;
  return (
    <View accessible style={styles.row}>
      <View style={[styles.marker, styles[end]]} />
      <View style={styles.text}>
        <AppText variant="caption" color={colors.muted}>
          {`${end === 'start' ? 'Start' : 'End'} · ${timeText}`}
        </AppText>
        <AppText variant="label">
          {place ? `Near ${place.name}, ${place.country}` : formatCoordinate(coordinate)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  marker: { width: 14, height: 14 },
  start: { borderRadius: radii.pill, borderWidth: 3, borderColor: colors.title },
  end: { borderRadius: 3, backgroundColor: colors.title },
  text: { flex: 1, gap: spacing.xxs },
});
