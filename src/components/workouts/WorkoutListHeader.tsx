import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isFilterActive } from '../../domain/workouts/filter';
import { useAppSelector } from '../../store/hooks';
import { selectFilter, selectWorkouts } from '../../store/workouts/workoutsSlice';
import { spacing } from '../../theme/layout';
import { IconButton } from '../common/IconButton';
import { TabHeader } from '../common/TabHeader';
import { InterruptedWritesBanner } from '../corrections/InterruptedWritesBanner';
import { ActiveFilters } from './ActiveFilters';
import { FilterSheet } from './FilterSheet';
import { LoadFailureNotice, NoRoutesNotice } from './HealthNotices';
import { MediaNotice } from './MediaNotice';
import { MissingLocationsCard } from './MissingLocationsCard';

/** Stays above the list, so that the filter is in reach at any scroll position. */
export function WorkoutsTitleBar(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasWorkouts = useAppSelector(state => selectWorkouts(state).length > 0);
  const isFiltered = useAppSelector(state => isFilterActive(selectFilter(state)));
  return (
    <View style={styles.titleBar}>
      <TabHeader
        title="Workouts"
        trailing={
          hasWorkouts && (
            <IconButton
              icon={SlidersHorizontal}
              accessibilityLabel="Filter workouts"
              isActive={isFiltered}
              onPress={() => setIsSheetOpen(true)}
            />
          )
        }
      />
      <FilterSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}

/** Scrolls with the list. */
export function WorkoutListHeader(): ReactElement {
  const hasWorkouts = useAppSelector(state => selectWorkouts(state).length > 0);
  return (
    <View style={styles.notices}>
      <InterruptedWritesBanner />
      {hasWorkouts && (
        <>
          <ActiveFilters />
          <LoadFailureNotice />
          <MissingLocationsCard />
          <MediaNotice />
          <NoRoutesNotice />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  titleBar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  notices: { gap: spacing.sm },
});
