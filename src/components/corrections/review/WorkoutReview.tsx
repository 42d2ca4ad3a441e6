import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { useEffect, type ReactElement } from 'react';
import { formatDatedWorkoutTitle } from '../../../domain/format/dates';
import { reviewClosed } from '../../../store/corrections/correctionsSlice';
import { useAppDispatch } from '../../../store/hooks';
import { useTimeline } from '../../../store/mediaQueries';
import { IconButton } from '../../common/IconButton';
import { Screen } from '../../common/Screen';
import { ScreenHeader } from '../../common/ScreenHeader';
import { RoutedWorkoutLoader, type RoutedWorkout } from '../../common/WorkoutLoader';
import { MediaStatusView } from '../MediaStatusView';
import { ReviewPanes } from './ReviewPanes';

const TITLE = 'Fix locations';

export interface WorkoutReviewProps {
  workoutId: string;
}

export function WorkoutReview({ workoutId }: WorkoutReviewProps): ReactElement {
  const dispatch = useAppDispatch();
  useEffect(
    () => () => {
      dispatch(reviewClosed());
    },
    [dispatch, workoutId],
  );
  return (
    <RoutedWorkoutLoader key={workoutId} workoutId={workoutId} title={TITLE}>
      {routedWorkout => <RoutedReview {...routedWorkout} />}
    </RoutedWorkoutLoader>
  );
}

function RoutedReview({ workout, track }: RoutedWorkout): ReactElement {
  const navigation = useNavigation();
  const timeline = useTimeline(workout);
  return (
    <Screen>
      <ScreenHeader
        title={TITLE}
        subtitle={formatDatedWorkoutTitle(workout)}
        trailing={
          <IconButton
            icon={Clock}
            accessibilityLabel="Camera clock"
            onPress={() => navigation.navigate('CameraClock', { workoutId: workout.id })}
          />
        }
      />
      {timeline.status === 'ready' ? (
        <ReviewPanes workout={workout} track={track} entries={timeline.entries} />
      ) : (
        <MediaStatusView state={timeline} />
      )}
    </Screen>
  );
}
