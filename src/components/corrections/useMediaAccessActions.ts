import { requestMediaAccess, updateMediaSelection } from '../../store/access';
import { selectMediaStatus } from '../../store/deviceSlice';
import { useAppDispatch, useAppSelector, useServices } from '../../store/hooks';
import type { ActionDescription } from '../common/StatusView';
import { useFailureToast } from '../common/ToastProvider';

export interface MediaAccessActions {
  /** The system's prompt, or its settings after a denial. */
  allowAccess: ActionDescription;
  /** Null unless access is limited. */
  manageSelection: ActionDescription | null;
  allowLocations: ActionDescription;
}

export function useMediaAccessActions(): MediaAccessActions {
  const dispatch = useAppDispatch();
  const { mediaLibrary } = useServices();
  const { access } = useAppSelector(selectMediaStatus);
  const reportFailure = useFailureToast();
  const createAction = (label: string, runTask: () => Promise<void>): ActionDescription => ({
    label,
    onPress: () => reportFailure(runTask(), 'Couldn’t change photo access.'),
  });
  // Android stops showing its prompt after repeated denials.
  const requestLocationAccess = async (): Promise<void> => {
    await dispatch(requestMediaAccess());
    if (!(await mediaLibrary.getStatus()).canReadLocations) {
      await mediaLibrary.openSettings();
    }
  };
  return {
    allowAccess:
      access === 'denied'
        ? createAction('Open Settings', () => mediaLibrary.openSettings())
        : createAction('Continue', () => dispatch(requestMediaAccess())),
    manageSelection:
      access === 'limited' ? createAction('Manage', () => dispatch(updateMediaSelection())) : null,
    allowLocations: createAction('Allow', requestLocationAccess),
  };
}
