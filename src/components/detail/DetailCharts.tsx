import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sampleEvenly } from '../../domain/collections';
import {
  formatElevation,
  formatHeartRate,
  formatQuantity,
  type Quantity,
} from '../../domain/format/quantities';
import { findHeartRate } from '../../domain/heartRate';
import {
  buildElevationProfile,
  buildHeartRateProfile,
  getTimeFraction,
  type ProfilePoint,
} from '../../domain/profiles';
import { interpolatePosition } from '../../domain/route/position';
import type { RouteTrack } from '../../domain/route/track';
import type { Workout } from '../../domain/types';
import { useGetHeartRateQuery } from '../../store/healthQueries';
import { useAppSelector } from '../../store/hooks';
import type { TimelineState } from '../../store/mediaQueries';
import { selectUnitSystem } from '../../store/settings';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { Banner } from '../common/Banner';
import { ProfileChart } from './ProfileChart';
import { useTimelineSelection } from './useTimelineSelection';

const MAX_MARK_COUNT = 30;

export interface DetailChartsProps {
  workout: Workout;
  track: RouteTrack | null;
  timeline: TimelineState;
}

/** Elevation and heart rate over time. Pressing a chart selects the nearest item. */
export const DetailCharts = memo(function DetailChartsView({
  workout,
  track,
  timeline,
}: DetailChartsProps): ReactElement {
  const { entries, selectedEntry, selectAsset } = useTimelineSelection(timeline);
  const unitSystem = useAppSelector(selectUnitSystem);
  const { currentData: samples, isError, refetch } = useGetHeartRateQuery(workout.id);
  const elevation = useMemo(
    () => (track ? buildElevationProfile(workout, track) : []),
    [workout, track],
  );
  const heartRate = useMemo(
    () => buildHeartRateProfile(workout, samples ?? []),
    [workout, samples],
  );
  const markFractions = useMemo(
    () =>
      sampleEvenly(entries, MAX_MARK_COUNT).map(entry => getTimeFraction(workout, entry.timeMs)),
    [workout, entries],
  );

  const selectNearestEntry = (fraction: number): void => {
    const distances = entries.map(entry =>
      Math.abs(getTimeFraction(workout, entry.timeMs) - fraction),
    );
    const nearestEntry =
      entries[distances.indexOf(distances.reduce((a, b) => Math.min(a, b), Infinity))];
    if (nearestEntry) {
      selectAsset(nearestEntry.item.assetId);
    }
  };
  const linkProps = {
    markFractions,
    selectedFraction: selectedEntry && getTimeFraction(workout, selectedEntry.timeMs),
    onPressFraction: selectNearestEntry,
  };

  return (
    <View style={styles.charts}>
      {track && elevation.length > 1 && (
        <ProfileChart
          {...linkProps}
          title="Elevation"
          detail={formatDetail(
            elevation,
            selectedEntry && interpolatePosition(track, selectedEntry.timeMs).altM,
            altM => formatElevation(altM, unitSystem),
          )}
          color={colors.action}
          profile={elevation}
          minValueSpan={40}
        />
      )}
      {samples && heartRate.length > 1 && (
        <ProfileChart
          {...linkProps}
          title="Heart rate"
          detail={formatDetail(
            heartRate,
            selectedEntry && findHeartRate(samples, selectedEntry.timeMs),
            formatHeartRate,
          )}
          color={colors.heartRate}
          profile={heartRate}
          minValueSpan={40}
        />
      )}
      {isError && (
        <View style={styles.banner}>
          <Banner
            tone="error"
            icon={TriangleAlert}
            message="Couldn’t load your heart rate."
            action={{ label: 'Try again', onPress: refetch }}
          />
        </View>
      )}
    </View>
  );
});

/** The selected value, or the profile's range when `selectedValue` is undefined. */
function formatDetail(
  profile: ProfilePoint[],
  selectedValue: number | null | undefined,
  formatValue: (value: number | null) => Quantity,
): string {
  if (selectedValue !== undefined) {
    return formatQuantity(formatValue(selectedValue));
  }
  const values = profile.map(point => point.value);
  return `${formatValue(Math.min(...values)).value} to ${formatQuantity(
    formatValue(Math.max(...values)),
  )}`;
}

const styles = StyleSheet.create({
  charts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, columnGap: spacing.xxl },
  banner: { width: '100%' },
});
