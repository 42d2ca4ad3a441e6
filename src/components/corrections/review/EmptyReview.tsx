import { useNavigation } from '@react-navigation/native';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { colors } from '../../../theme/colors';
import { StatusContent } from '../../common/StatusView';

export interface EmptyReviewProps {
  workoutId: string;
}

export function EmptyReview({ workoutId }: EmptyReviewProps): ReactElement {
  const navigation = useNavigation();
  return (
    <StatusContent
      icon={ImageOff}
      iconColor={colors.muted}
      title="No photos from this workout"
      message="If you did take some, your camera’s clock may have been wrong."
      action={{
        label: 'Check camera clock',
        onPress: () => navigation.navigate('CameraClock', { workoutId }),
      }}
    />
  );
}
