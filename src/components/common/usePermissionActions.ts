import type { HealthProvider } from '../../services/HealthSource';
import { requestHealthAccess, requestMediaAccess, updateMediaSelection } from '../../store/access';
import { useAppDispatch, useServices } from '../../store/hooks';
import { useFailureToast } from './ToastProvider';

const SETTINGS_FAILURE = 'Couldn’t open Settings. Open it from your home screen.';

export const HEALTH_PROVIDER_NAMES: Record<HealthProvider, string> = {
  appleHealth: 'Apple Health',
  healthConnect: 'Health Connect',
};

export interface PermissionActions {
  requestHealth: () => void;
  openHealthSettings: () => void;
  requestMedia: () => void;
  openMediaSettings: () => void;
  manageSelection: () => void;
}

/** Each action shows a toast if the system refuses to start it. */
export function usePermissionActions(): PermissionActions {
  const dispatch = useAppDispatch();
  const { healthSource, mediaLibrary } = useServices();
  const reportFailure = useFailureToast();
  return {
    requestHealth: () =>
      reportFailure(dispatch(requestHealthAccess()), 'Couldn’t ask for health access. Try again.'),
    openHealthSettings: () => reportFailure(healthSource.openSettings(), SETTINGS_FAILURE),
    requestMedia: () =>
      reportFailure(dispatch(requestMediaAccess()), 'Couldn’t ask for photo access. Try again.'),
    openMediaSettings: () => reportFailure(mediaLibrary.openSettings(), SETTINGS_FAILURE),
    manageSelection: () =>
      reportFailure(dispatch(updateMediaSelection()), 'Couldn’t open your selection. Try again.'),
  };
}
