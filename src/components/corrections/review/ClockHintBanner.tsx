import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { formatCameraName } from '../../../domain/corrections/descriptions';
import { formatMediaCount } from '../../../domain/format/text';
import type { Workout } from '../../../domain/types';
import { useClockHint } from '../../../store/corrections/useCameras';
import { Banner } from '../../common/Banner';

export interface ClockHintBannerProps {
  workout: Workout;
}

/** Points out unlocated items from one camera just outside the workout. */
export function ClockHintBanner({ workout }: ClockHintBannerProps): ReactElement | null {
  const navigation = useNavigation();
  const hint = useClockHint(workout);
  if (!hint) {
    return null;
  }
  const mediaCount = formatMediaCount(hint.entries.map(entry => entry.item));
  const cameraName = formatCameraName(hint.camera.cameraKey);
  return (
    <Banner
      icon={Clock}
      tone="warning"
      title="Was your camera’s clock wrong?"
      message={`${mediaCount} from your ${cameraName} just missed this workout.`}
      action={{
        label: 'Fix clock',
        onPress: () => navigation.navigate('CameraClock', { workoutId: workout.id }),
      }}
    />
  );
}
