import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import type { RouteTrack } from '../../domain/route/track';
import type { Workout } from '../../domain/types';
import { useWorkoutWithTotals } from '../../store/healthQueries';
import { useAppSelector } from '../../store/hooks';
import { useWorkoutRoute } from '../../store/useWorkoutRoute';
import { selectWorkoutById } from '../../store/workouts/workoutsSlice';
import { colors } from '../../theme/colors';
import { useRouteNotice } from '../map/useRouteNotice';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { LoadingView, StatusView } from './StatusView';

export interface WorkoutLoaderProps<Content> {
  workoutId: string;
  /** The header's title while there is no content. */
  title: string;
  children: (content: Content) => ReactElement;
}

/** Renders `children` with the workout and its totals, or a screen that says it is gone. */
export function WorkoutLoader({
  workoutId,
  title,
  children,
}: WorkoutLoaderProps<Workout>): ReactElement {
  const navigation = useNavigation();
  const workout = useAppSelector(state => selectWorkoutById(state, workoutId));
  if (workout) {
    return <TotalsLoader workout={workout} render={children} />;
  }
  return (
    <Screen>
      <ScreenHeader title={title} />
      <StatusView
        icon={SearchX}
        iconColor={colors.muted}
        title="This workout is no longer available"
        message="It was deleted from your health data, or Pacepin’s access changed."
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    </Screen>
  );
}

export interface RoutedWorkout {
  workout: Workout;
  track: RouteTrack;
}

/** As `WorkoutLoader`, for screens that also need the route. */
export function RoutedWorkoutLoader({
  workoutId,
  title,
  children,
}: WorkoutLoaderProps<RoutedWorkout>): ReactElement {
  const route = useWorkoutRoute(workoutId);
  const notice = useRouteNotice(workoutId, route);
  return (
    <WorkoutLoader workoutId={workoutId} title={title}>
      {workout =>
        route.status === 'available' ? (
          children({ workout, track: route.track })
        ) : (
          <Screen>
            <ScreenHeader title={title} />
            {notice ? <StatusView {...notice} /> : <LoadingView label="Loading the route" />}
          </Screen>
        )
      }
    </WorkoutLoader>
  );
}

function TotalsLoader({
  workout,
  render,
}: {
  workout: Workout;
  render: (workout: Workout) => ReactElement;
}): ReactElement {
  return render(useWorkoutWithTotals(workout));
}
