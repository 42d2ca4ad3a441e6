import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import type { Workout } from '../../domain/types';
import { useWorkoutWithTotals } from '../../store/healthQueries';
import { StatusView } from '../common/StatusView';
import { WorkoutDetail } from './WorkoutDetail';

export interface DetailPaneProps {
  workout: Workout | undefined;
}

/** The split view's second pane. */
export function DetailPane({ workout }: DetailPaneProps): ReactElement {
  return workout ? (
    <OpenWorkout key={workout.id} workout={workout} />
  ) : (
    <StatusView
      icon={Route}
      title="Your route appears here"
      message="Choose a workout to see its map, its numbers and the photos you took on the way."
    />
  );
}

function OpenWorkout({ workout }: { workout: Workout }): ReactElement {
  return <WorkoutDetail workout={useWorkoutWithTotals(workout)} isPane />;
}
