import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isFilterActive, type WorkoutFilter } from '../../domain/workouts/filter';
import { useAppSelector } from '../../store/hooks';
import { selectHasWorkouts } from '../../store/workouts/workoutsSlice';
import { spacing } from '../../theme/layout';
import { InterruptedWritesBanner } from '../corrections/InterruptedWritesBanner';
import { ActiveFilters } from './ActiveFilters';
import { LoadFailureNotice, NoRoutesNotice } from './HealthNotices';
import { MediaNotice } from './MediaNotice';
import { MissingLocationsCard } from './MissingLocationsCard';

export interface WorkoutListHeaderProps {
  filter: WorkoutFilter;
}

/** The notices above the first row. The card counts the whole library, so a filter hides it. */
export function WorkoutListHeader({ filter }: WorkoutListHeaderProps): ReactElement {
  const hasWorkouts = useAppSelector(selectHasWorkouts);
  return (
    <View style={styles.notices}>
      <InterruptedWritesBanner />
      {hasWorkouts && (
        <>
          {isFilterActive(filter) ? <ActiveFilters filter={filter} /> : <MissingLocationsCard />}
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
