import { useNavigation } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { StatusView } from '../components/common/StatusView';
import { useMediaAccessActions } from '../components/common/useMediaAccessActions';
import { RoutedWorkoutLoader, type RoutedWorkout } from '../components/common/WorkoutLoader';
import { ClockEditor } from '../components/corrections/clock/ClockEditor';
import { MediaStatusView } from '../components/corrections/MediaStatusView';
import type { ScreenPropsOf } from '../navigation/types';
import { useCameras } from '../store/corrections/useCameras';
import { colors } from '../theme/colors';

const TITLE = 'Camera clock';

export function CameraClockScreen({ route }: ScreenPropsOf<'CameraClock'>): ReactElement {
  return (
    <RoutedWorkoutLoader workoutId={route.params.workoutId} title={TITLE}>
      {routedWorkout => (
        <Screen>
          <ScreenHeader title={TITLE} />
          <CameraClockContent {...routedWorkout} />
        </Screen>
      )}
    </RoutedWorkoutLoader>
  );
}

function CameraClockContent({ workout, track }: RoutedWorkout): ReactElement {
  const navigation = useNavigation();
  const { manageSelection } = useMediaAccessActions();
  const state = useCameras(workout);
  if (state.status !== 'ready') {
    return <MediaStatusView state={state} />;
  }
  if (state.cameras.length > 0) {
    return <ClockEditor workout={workout} track={track} cameras={state.cameras} />;
  }
  return (
    <StatusView
      icon={CameraOff}
      iconColor={colors.muted}
      title="No photos within a day of this workout"
      message={
        manageSelection
          ? 'Pacepin can see only the photos you selected.'
          : 'Import your camera’s photos into your library, then come back.'
      }
      action={manageSelection ?? { label: 'Go back', onPress: navigation.goBack }}
    />
  );
}
