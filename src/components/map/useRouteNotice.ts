import RouteOff from 'lucide-react-native/icons/route-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { formatInteger } from '../../domain/format/quantities';
import { MAX_ROUTE_POINT_COUNT } from '../../domain/route/track';
import { useDependencies } from '../../store/hooks';
import type { RouteState } from '../../store/useWorkoutRoute';
import { colors } from '../../theme/colors';
import { describeError } from '../common/errorMessages';
import type { StatusViewProps } from '../common/StatusView';
import { useFailureToast } from '../common/ToastProvider';

/** What to show in place of a route that is absent. Null while it loads and once it has. */
export function useRouteNotice(workoutId: string, route: RouteState): StatusViewProps | null {
  const { routeCache } = useDependencies();
  const reportFailure = useFailureToast();
  switch (route.status) {
    case 'loading':
    case 'available':
      return null;
    case 'none':
      return { icon: RouteOff, iconColor: colors.muted, title: 'No GPS route recorded' };
    case 'consentRequired':
      return {
        icon: ShieldCheck,
        title: 'This route needs your permission',
        message: 'Health Connect asks before it shares a route.',
        action: {
          label: 'Show route',
          onPress: () =>
            reportFailure(routeCache.requestConsent(workoutId), 'Couldn’t open Health Connect.'),
        },
      };
    case 'error':
      if (route.errorCode === 'limitExceeded') {
        return {
          icon: TriangleAlert,
          iconColor: colors.warning,
          title: 'This route is too long to open',
          message: `Pacepin opens routes of up to ${formatInteger(
            MAX_ROUTE_POINT_COUNT,
          )} GPS points.`,
        };
      }
      return {
        icon: TriangleAlert,
        iconColor: colors.error,
        title: 'Couldn’t load the route',
        message: describeError(route.errorCode),
        action: { label: 'Try again', onPress: () => routeCache.invalidateMissingRoutes() },
      };
  }
}
