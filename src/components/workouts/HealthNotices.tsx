import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';
import type { HealthProvider } from '../../services/HealthSource';
import { selectHealthStatus } from '../../store/deviceSlice';
import { useAppDispatch, useAppSelector, useServices } from '../../store/hooks';
import { selectHasAnyRoute } from '../../store/workouts/listSelectors';
import { loadRequested, selectLoadState } from '../../store/workouts/workoutsSlice';
import { Banner } from '../common/Banner';
import { describeError } from '../common/errorMessages';
import { usePermissionActions } from '../common/usePermissionActions';

const NO_ROUTE_HINTS: Record<HealthProvider, string> = {
  appleHealth: 'If you record outdoors, turn on Workout Routes for Pacepin in the Health app.',
  healthConnect: 'If you record outdoors, let your workout app share routes with Health Connect.',
};

/** For a list that has rows. */
export function LoadFailureNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const load = useAppSelector(selectLoadState);
  if (load.status !== 'failed') {
    return null;
  }
  const hasLoadedPages = load.cursor.workouts.length > 0;
  return (
    <Banner
      icon={CircleAlert}
      tone="error"
      title={hasLoadedPages ? 'Couldn’t load older workouts' : 'Couldn’t update your workouts'}
      message={describeError(load.errorCode)}
      action={{ label: 'Try again', onPress: () => dispatch(loadRequested('resume')) }}
    />
  );
}

/** For a list that has rows. A denied route permission looks the same as indoor workouts. */
export function NoRoutesNotice(): ReactElement | null {
  const { provider } = useServices().healthSource;
  const { openHealthSettings } = usePermissionActions();
  const isShown = useAppSelector(
    state => selectLoadState(state).status === 'complete' && !selectHasAnyRoute(state),
  );
  return isShown ? (
    <Banner
      icon={RouteOff}
      title="None of your workouts has a route"
      message={NO_ROUTE_HINTS[provider]}
      action={{ label: 'Check access', onPress: openHealthSettings }}
    />
  ) : null;
}

export function LimitedHistoryNotice(): ReactElement | null {
  const { isHistoryLimited } = useAppSelector(selectHealthStatus);
  const { openHealthSettings } = usePermissionActions();
  return isHistoryLimited ? (
    <Banner
      icon={CalendarClock}
      message="Only recent workouts are shared. Allow access to past data to see older ones."
      action={{ label: 'Allow', onPress: openHealthSettings }}
    />
  ) : null;
}
