import { useNavigation } from '@react-navigation/native';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import type { ReactElement } from 'react';
import { formatCount } from '../../../domain/format/text';
import { Screen } from '../../common/Screen';
import { ScreenHeader } from '../../common/ScreenHeader';
import { StatusView } from '../../common/StatusView';

export interface ReviewQueueEndProps {
  workoutCount: number;
}

export function ReviewQueueEnd({ workoutCount }: ReviewQueueEndProps): ReactElement {
  const navigation = useNavigation();
  const workouts = formatCount(workoutCount, 'workout');
  return (
    <Screen>
      <ScreenHeader title="Fix locations" />
      <StatusView
        icon={MapPinCheck}
        title="Review finished"
        message={`You’ve been through ${workouts}. Anything you changed is in your history, where you can undo it.`}
        action={{ label: 'Done', onPress: navigation.goBack }}
        secondaryAction={{
          label: 'Correction history',
          onPress: () => navigation.navigate('CorrectionHistory'),
        }}
      />
    </Screen>
  );
}
