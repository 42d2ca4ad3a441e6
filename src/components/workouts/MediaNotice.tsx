import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { selectMediaStatus } from '../../store/deviceSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { indexInvalidated, selectMediaIndex } from '../../store/workouts/mediaIndexSlice';
import { Banner } from '../common/Banner';
import { describeError } from '../common/errorMessages';
import { useMediaAccessActions } from '../common/useMediaAccessActions';
import { usePermissionActions } from '../common/usePermissionActions';

/** The most important reason why media counts are absent or incomplete, if there is one. */
export function MediaNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { access, canReadLocations } = useAppSelector(selectMediaStatus);
  const errorCode = useAppSelector(state => selectMediaIndex(state).errorCode);
  const actions = usePermissionActions();
  const { allowLocations } = useMediaAccessActions();
  if (access === 'notRequested') {
    return (
      <Banner
        icon={Images}
        tone="action"
        message="See the photos and videos you took on each workout."
        action={{ label: 'Connect Photos', onPress: actions.requestMedia }}
      />
    );
  }
  if (access === 'denied') {
    return (
      <Banner
        icon={ImageOff}
        tone="warning"
        message="Photo access is off, so nothing can be matched to your workouts."
        action={{ label: 'Open Settings', onPress: actions.openMediaSettings }}
      />
    );
  }
  if (errorCode !== null) {
    return (
      <Banner
        icon={CircleAlert}
        tone="error"
        title="Couldn’t check your photos"
        message={describeError(errorCode)}
        action={{ label: 'Try again', onPress: () => dispatch(indexInvalidated()) }}
      />
    );
  }
  if (access === 'limited') {
    return (
      <Banner
        icon={Images}
        message="Only the photos you selected are matched to your workouts."
        action={{ label: 'Manage', onPress: actions.manageSelection }}
      />
    );
  }
  return canReadLocations ? null : (
    <Banner
      icon={MapPinOff}
      message="Pacepin can’t see where your photos were taken, so it can’t find missing locations."
      action={allowLocations}
    />
  );
}
