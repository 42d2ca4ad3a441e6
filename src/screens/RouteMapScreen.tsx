import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '../components/common/ScreenHeader';
import { RoutedWorkoutLoader, type RoutedWorkout } from '../components/common/WorkoutLoader';
import { TimelineMap } from '../components/detail/TimelineMap';
import { TimelineSection } from '../components/detail/TimelineSection';
import { useEntryLabels } from '../components/detail/useEntryLabels';
import { getEntries } from '../components/detail/useTimelineSelection';
import { PHOTO_PIN_SIZE } from '../components/map/PhotoPin';
import type { ScreenPropsOf } from '../navigation/types';
import { useTimeline } from '../store/mediaQueries';
import { spacing } from '../theme/layout';

export function RouteMapScreen({ route }: ScreenPropsOf<'RouteMap'>): ReactElement {
  return (
    <RoutedWorkoutLoader workoutId={route.params.workoutId} title="Map">
      {routedWorkout => <FullScreenMap {...routedWorkout} />}
    </RoutedWorkoutLoader>
  );
}

function FullScreenMap({ workout, track }: RoutedWorkout): ReactElement {
  const navigation = useNavigation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const timeline = useTimeline(workout);
  const timelineProps = {
    timeline,
    labels: useEntryLabels(workout, track),
    onOpenViewer: () => navigation.navigate('MediaViewer', { workoutId: workout.id }),
  };
  const hasEntries = getEntries(timeline).length > 0;
  const attributionInsets = { top, right, left, bottom: hasEntries ? 0 : bottom };
  const padding = {
    top: top + PHOTO_PIN_SIZE.height + spacing.sm,
    right: right + spacing.page,
    bottom: attributionInsets.bottom + spacing.section,
    left: left + spacing.page,
  };
  const timelinePadding = {
    paddingLeft: left + spacing.lg,
    paddingRight: right + spacing.lg,
    paddingBottom: Math.max(bottom, spacing.sm),
  };
  return (
    <View style={styles.fill}>
      <TimelineMap
        {...timelineProps}
        track={track}
        padding={padding}
        attributionInsets={attributionInsets}
        isInteractive
        style={styles.fill}
      />
      <View style={[styles.backButton, { top: top + spacing.sm, left: left + spacing.lg }]}>
        <BackButton />
      </View>
      {hasEntries && (
        <View style={[styles.timeline, timelinePadding]}>
          <TimelineSection {...timelineProps} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backButton: { position: 'absolute' },
  timeline: { paddingTop: spacing.md },
});
