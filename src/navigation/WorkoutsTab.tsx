import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { WorkoutsScreen } from '../screens/WorkoutsScreen';

export function WorkoutsTab(): ReactElement {
  const navigation = useNavigation();
  return (
    <WorkoutsScreen
      selectedWorkoutId={null}
      onSelectWorkout={workoutId => navigation.navigate('WorkoutDetail', { workoutId })}
    />
  );
}
