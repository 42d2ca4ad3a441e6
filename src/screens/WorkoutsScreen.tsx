import type { ReactElement } from 'react';
import { ListRow } from '../components/common/ListRow';
import { Screen, ScreenScrollView } from '../components/common/Screen';
import { useAppSelector } from '../store/hooks';
import { selectWorkouts } from '../store/workouts/workoutsSlice';

export interface WorkoutsScreenProps {
  /** The workout that the detail pane shows, or null outside the split view. */
  selectedWorkoutId: string | null;
  onSelectWorkout: (workoutId: string) => void;
}

export function WorkoutsScreen({ onSelectWorkout }: WorkoutsScreenProps): ReactElement {
  const workouts = useAppSelector(selectWorkouts);
  return (
    <Screen>
      <ScreenScrollView>
        {workouts.map(({ id }) => (
          <ListRow key={id} label={id} onPress={() => onSelectWorkout(id)} />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
