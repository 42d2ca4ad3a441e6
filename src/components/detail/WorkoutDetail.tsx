import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Workout } from '../../domain/types';
import { useTimeline } from '../../store/mediaQueries';
import { useWorkoutRoute } from '../../store/useWorkoutRoute';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { HeroScrollView } from '../common/HeroScrollView';
import { TotalsNotice } from '../common/TotalsNotice';
import { useLayoutSize } from '../common/useLayoutSize';
import { DetailActions } from './DetailActions';
import { DetailCharts } from './DetailCharts';
import { DetailHero } from './DetailHero';
import { DetailSummary } from './DetailSummary';
import { TimelineSection } from './TimelineSection';
import { useEntryLabels } from './useEntryLabels';

const WIDE_LAYOUT_MIN_WIDTH = 680;
/** In a shorter window, or with larger text, the actions scroll with the content. */
const FIXED_ACTIONS_MIN_HEIGHT = 640;

export interface WorkoutDetailProps {
  workout: Workout;
  /** True in the split view, which has a tab bar below it and no back button. */
  isPane: boolean;
}

/** Does not read the selected item: each part that shows it subscribes by itself. */
export function WorkoutDetail({ workout, isPane }: WorkoutDetailProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const [size, handleLayout] = useLayoutSize();
  const route = useWorkoutRoute(workout.id);
  const track = route.status === 'available' ? route.track : null;
  const timeline = useTimeline(workout);
  const labels = useEntryLabels(workout, track);
  const openViewer = useCallback(
    () => navigation.navigate('MediaViewer', { workoutId: workout.id }),
    [navigation, workout.id],
  );

  const isWide = (size?.width ?? 0) >= WIDE_LAYOUT_MIN_WIDTH;
  const areActionsFixed = height / fontScale >= FIXED_ACTIONS_MIN_HEIGHT;
  const timelineProps = { timeline, labels, onOpenViewer: openViewer };
  const paddingBottom = Math.max(isPane ? 0 : insets.bottom, spacing.md);
  const actions = (
    <View style={[styles.actions, { paddingBottom }]}>
      <DetailActions
        workout={workout}
        hasTrack={track !== null}
        timeline={timeline}
        isWide={isWide}
      />
    </View>
  );
  return (
    <View
      onLayout={handleLayout}
      style={[styles.page, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <HeroScrollView>
        <DetailHero
          {...timelineProps}
          workout={workout}
          route={route}
          hasBackButton={!isPane}
          isWide={isWide}
        />
        <View style={styles.sections}>
          <DetailSummary workout={workout} track={track} isWide={isWide} />
          <TotalsNotice workoutId={workout.id} />
          <TimelineSection {...timelineProps} />
          <DetailCharts workout={workout} track={track} timeline={timeline} />
        </View>
        {!areActionsFixed && actions}
      </HeroScrollView>
      {areActionsFixed && actions}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  sections: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  actions: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
});
