import type { ReactElement } from 'react';
import { PageGlow } from '../components/common/PageGlow';
import { Screen } from '../components/common/Screen';
import { TabHeader } from '../components/common/TabHeader';
import { FilterSheet } from '../components/workouts/FilterSheet';
import { useMediaIndexing } from '../components/workouts/useMediaIndexing';
import { WorkoutList } from '../components/workouts/WorkoutList';

export interface WorkoutsScreenProps {
  /** The workout that the detail pane shows, or null outside the split view. */
  selectedWorkoutId: string | null;
  onSelectWorkout: (workoutId: string) => void;
}

export function WorkoutsScreen(props: WorkoutsScreenProps): ReactElement {
  useMediaIndexing();
  return (
    <Screen>
      <PageGlow />
      <TabHeader title="Workouts" trailing={<FilterSheet />} />
      <WorkoutList {...props} />
    </Screen>
  );
}
