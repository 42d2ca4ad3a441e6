import { useState } from 'react';
import { selectMediaStatus } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import type { ActionDescription } from './StatusView';
import { usePermissionActions } from './usePermissionActions';

export interface MediaAccessActions {
  allowAccess: ActionDescription;
  /** Null unless access is limited. */
  manageSelection: ActionDescription | null;
  allowLocations: ActionDescription;
}

/** Each permission offers the system's prompt first, and its settings after a denial. */
export function useMediaAccessActions(): MediaAccessActions {
  const { requestMedia, openMediaSettings, manageSelection } = usePermissionActions();
  const { access } = useAppSelector(selectMediaStatus);
  const [hasRequestedLocations, setHasRequestedLocations] = useState(false);
  const openSettings = { label: 'Open Settings', onPress: openMediaSettings };
  const requestLocations = (): void => {
    setHasRequestedLocations(true);
    requestMedia();
  };
  return {
    allowAccess: access === 'denied' ? openSettings : { label: 'Continue', onPress: requestMedia },
    manageSelection: access === 'limited' ? { label: 'Manage', onPress: manageSelection } : null,
    allowLocations: hasRequestedLocations
      ? openSettings
      : { label: 'Allow', onPress: requestLocations },
  };
}
