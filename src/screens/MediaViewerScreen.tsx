import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { IconButton } from '../components/common/IconButton';
import { Screen, ScreenFooter, ScreenScrollView } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { useLayoutSize } from '../components/common/useLayoutSize';
import { WorkoutLoader } from '../components/common/WorkoutLoader';
import { TimelinePlaceholder } from '../components/detail/TimelinePlaceholder';
import { useEntryLabels } from '../components/detail/useEntryLabels';
import { useTimelineSelection } from '../components/detail/useTimelineSelection';
import { ViewerPager } from '../components/viewer/ViewerPager';
import { getUsableLocation } from '../domain/corrections/proposals';
import { formatWorkoutTitle } from '../domain/format/dates';
import { formatInteger } from '../domain/format/quantities';
import { formatCoordinate } from '../domain/format/text';
import type { MediaItem, Workout } from '../domain/types';
import type { ScreenPropsOf } from '../navigation/types';
import { useTimeline } from '../store/mediaQueries';
import { useWorkoutRoute } from '../store/useWorkoutRoute';
import { colors } from '../theme/colors';
import { spacing } from '../theme/layout';

export function MediaViewerScreen({ route }: ScreenPropsOf<'MediaViewer'>): ReactElement {
  return (
    <WorkoutLoader workoutId={route.params.workoutId} title="Photos and videos">
      {workout => <MediaViewer workout={workout} />}
    </WorkoutLoader>
  );
}

function MediaViewer({ workout }: { workout: Workout }): ReactElement {
  const route = useWorkoutRoute(workout.id);
  const timeline = useTimeline(workout);
  const selection = useTimelineSelection(timeline);
  const labels = useEntryLabels(workout, route.status === 'available' ? route.track : null);
  const [pageSize, handleLayout] = useLayoutSize();
  const { entries, selectedEntry, selectedIndex, selectAsset } = selection;
  const title = formatWorkoutTitle(workout);

  if (!selectedEntry) {
    return (
      <Screen>
        <ScreenHeader title={title} />
        <ScreenScrollView>
          <TimelinePlaceholder timeline={timeline} />
        </ScreenScrollView>
      </Screen>
    );
  }
  const getStepProps = (step: number): { isDisabled: boolean; onPress: () => void } => ({
    isDisabled: entries[selectedIndex + step] === undefined,
    onPress: () => selectAsset(entries[selectedIndex + step].item.assetId),
  });
  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={`${formatInteger(selectedIndex + 1)} of ${formatInteger(entries.length)}`}
      />
      <View onLayout={handleLayout} style={styles.stage}>
        {pageSize && (
          <ViewerPager
            key={pageSize.width}
            selection={selection}
            labels={labels}
            pageSize={pageSize}
          />
        )}
      </View>
      <ScreenFooter>
        <View style={styles.footer}>
          <IconButton icon={ChevronLeft} accessibilityLabel="Previous" {...getStepProps(-1)} />
          <View style={styles.caption}>
            <AppText variant="label" isCentered>
              {labels.formatCaption(selectedEntry)}
            </AppText>
            <AppText variant="caption" color={colors.muted} isCentered>
              {describeLocation(selectedEntry.item)}
            </AppText>
          </View>
          <IconButton icon={ChevronRight} accessibilityLabel="Next" {...getStepProps(1)} />
        </View>
      </ScreenFooter>
    </Screen>
  );
}

function describeLocation(item: MediaItem): string {
  if (item.locationAccess === 'unreadable') {
    return 'Location unknown';
  }
  const location = getUsableLocation(item);
  return location ? formatCoordinate(location) : 'No location';
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: colors.black, overflow: 'hidden' },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  caption: { flex: 1 },
});
