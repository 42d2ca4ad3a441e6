import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import HeartOff from 'lucide-react-native/icons/heart-off';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import SearchX from 'lucide-react-native/icons/search-x';
import { NO_FILTER } from '../../domain/workouts/filter';
import type { HealthProvider } from '../../services/HealthSource';
import { selectHealthStatus } from '../../store/deviceSlice';
import { useAppDispatch, useAppSelector, useServices } from '../../store/hooks';
import { selectIsListLoading } from '../../store/workouts/listSelectors';
import { refreshLibrary } from '../../store/workouts/refreshing';
import {
  filterChanged,
  loadRequested,
  selectHasWorkouts,
  selectLoadState,
} from '../../store/workouts/workoutsSlice';
import { colors } from '../../theme/colors';
import { describeError } from '../common/errorMessages';
import type { StatusViewProps } from '../common/StatusView';
import { HEALTH_PROVIDER_NAMES, usePermissionActions } from '../common/usePermissionActions';

const EMPTY_TITLE = 'No workouts found in your health data.';

const EMPTY_HINTS: Record<HealthProvider, string> = {
  appleHealth:
    'Expecting some? In the Health app, tap your picture, then Apps, then Pacepin, and turn on Workouts and Workout Routes.',
  healthConnect:
    'Expecting some? Check that your workout app shares its exercise sessions with Health Connect.',
};

const UNAVAILABLE_HINTS: Record<HealthProvider, string> = {
  appleHealth:
    'Pacepin reads workouts from Apple Health, which needs an iPhone, or an iPad with iPadOS 17 or later.',
  healthConnect:
    'Pacepin reads workouts from Health Connect, which doesn’t run on this device or in a work profile.',
};

/** What a list with no rows shows, or null while rows can still arrive. */
export function useEmptyListStatus(): StatusViewProps | null {
  const dispatch = useAppDispatch();
  const { provider } = useServices().healthSource;
  const { access } = useAppSelector(selectHealthStatus);
  const load = useAppSelector(selectLoadState);
  const isLoading = useAppSelector(selectIsListLoading);
  const hasWorkouts = useAppSelector(selectHasWorkouts);
  const { requestHealth, openHealthSettings } = usePermissionActions();
  const providerName = HEALTH_PROVIDER_NAMES[provider];
  const settingsAction = { label: 'Open health settings', onPress: openHealthSettings };
  const refreshAction = { label: 'Check again', onPress: () => dispatch(refreshLibrary()) };

  switch (access) {
    case 'unavailable':
      return {
        icon: HeartOff,
        iconColor: colors.muted,
        title: 'Health data isn’t available here',
        message: UNAVAILABLE_HINTS[provider],
        action: refreshAction,
      };
    case 'providerUpdateRequired':
      return {
        icon: Download,
        title: `${providerName} needs an update`,
        message: `Install the latest ${providerName}, then come back to see your workouts.`,
        action: { label: `Update ${providerName}`, onPress: openHealthSettings },
      };
    case 'notRequested':
      return {
        icon: HeartPulse,
        title: 'Bring in your workouts',
        message: `Pacepin reads your workouts and routes from ${providerName}. It never writes to it.`,
        action: { label: `Connect ${providerName}`, onPress: requestHealth },
      };
    case 'denied':
      return {
        icon: HeartOff,
        iconColor: colors.warning,
        title: EMPTY_TITLE,
        message: `Pacepin isn’t allowed to read your workouts. Turn on its access in ${providerName}.`,
        action: settingsAction,
      };
  }
  if (isLoading) {
    return null;
  }
  if (hasWorkouts) {
    return {
      icon: SearchX,
      iconColor: colors.muted,
      title: 'No workouts match',
      message: 'Remove a filter to see more.',
      action: { label: 'Clear filters', onPress: () => dispatch(filterChanged(NO_FILTER)) },
    };
  }
  if (load.status === 'failed') {
    return {
      icon: CircleAlert,
      iconColor: colors.error,
      title: 'Couldn’t load your workouts',
      message: describeError(load.errorCode),
      action: { label: 'Try again', onPress: () => dispatch(loadRequested('resume')) },
    };
  }
  return {
    icon: HeartPulse,
    title: EMPTY_TITLE,
    message: EMPTY_HINTS[provider],
    action: settingsAction,
    secondaryAction: refreshAction,
  };
}
