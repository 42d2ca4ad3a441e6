import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useIsWideWindow } from '../components/common/useIsWideWindow';
import { WorkoutLoader } from '../components/common/WorkoutLoader';
import { WorkoutDetail } from '../components/detail/WorkoutDetail';
import type { ScreenPropsOf } from '../navigation/types';

export function WorkoutDetailScreen({
  navigation,
  route,
}: ScreenPropsOf<'WorkoutDetail'>): ReactElement {
  const isWideWindow = useIsWideWindow();
  const isFocused = useIsFocused();
  const isAboveTabs = navigation.getState().routes[1]?.key === route.key;

  // When the window widens, the split view below this screen shows the same workout.
  useEffect(() => {
    if (isWideWindow && isFocused && isAboveTabs) {
      navigation.goBack();
    }
  }, [isWideWindow, isFocused, isAboveTabs, navigation]);

  return (
    <WorkoutLoader workoutId={route.params.workoutId} title="Workout">
      {workout => <WorkoutDetail workout={workout} isPane={false} />}
    </WorkoutLoader>
  );
}
