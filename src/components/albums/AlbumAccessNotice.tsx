import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { requestMediaAccess } from '../../store/access';
import { selectMediaStatus } from '../../store/deviceSlice';
import { useAppDispatch, useAppSelector, useServices } from '../../store/hooks';
import { colors } from '../../theme/colors';
import { StatusContent } from '../common/StatusView';
import { useFailureToast } from '../common/ToastProvider';

export function AlbumAccessNotice(): ReactElement {
  const dispatch = useAppDispatch();
  const { mediaLibrary } = useServices();
  const { access } = useAppSelector(selectMediaStatus);
  const reportFailure = useFailureToast();
  const canPrompt = access === 'notRequested';
  const changeAccess = (): Promise<void> =>
    canPrompt ? dispatch(requestMediaAccess()) : mediaLibrary.openSettings();
  return (
    <StatusContent
      icon={Images}
      iconColor={colors.info}
      title="Albums need full photo access"
      message={
        access === 'limited'
          ? 'Pacepin can see only the photos you selected, and none of your albums.'
          : 'Allow access to your photo library to choose an album for this workout.'
      }
      action={{
        label: canPrompt ? 'Continue' : 'Open Settings',
        onPress: () => reportFailure(changeAccess(), 'Couldn’t change photo access.'),
      }}
    />
  );
}
