import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isFilterActive } from '../../domain/workouts/filter';
import { useAppSelector } from '../../store/hooks';
import { selectFilter, selectHasWorkouts } from '../../store/workouts/workoutsSlice';
import { spacing } from '../../theme/layout';
import { InterruptedWritesBanner } from '../corrections/InterruptedWritesBanner';
import { ActiveFilters } from './ActiveFilters';
import { LoadFailureNotice, NoRoutesNotice } from './HealthNotices';
import { MediaNotice } from './MediaNotice';
import { MissingLocationsCard } from './MissingLocationsCard';

/** The notices above the first row. The card counts the whole library, so a filter hides it. */
export function WorkoutListHeader(): ReactElement {
  const hasWorkouts = useAppSelector(selectHasWorkouts);
  const isFiltered = useAppSelector(state => isFilterActive(selectFilter(state)));
  return (
    <View style={styles.notices}>
      <InterruptedWritesBanner />
      {hasWorkouts && (
        <>
          {isFiltered ? <ActiveFilters /> : <MissingLocationsCard />}
          <LoadFailureNotice />
          <MediaNotice />
          <NoRoutesNotice />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm },
});
