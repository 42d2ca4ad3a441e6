import Route from 'lucide-react-native/icons/route';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Workout } from '../../domain/types';
import { useDependencies } from '../../store/hooks';
import { useWorkoutRoute } from '../../store/useWorkoutRoute';
import { useIsRowSettled } from '../../store/workouts/useIsRowSettled';
import { activityColors, colors, withOpacity } from '../../theme/colors';
import { radii } from '../../theme/layout';
import { RouteOutline } from '../map/RouteOutline';

export const BADGE_SIZE = 64;
const ICON_SIZE = 22;

export interface WorkoutBadgeProps {
  workout: Workout;
}

/** The route's outline once it has loaded, else an icon that says whether there is a route. */
export function WorkoutBadge({ workout }: WorkoutBadgeProps): ReactElement {
  const color = activityColors[workout.activityType];
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: withOpacity(color, 0.1) }]}>
      {workout.hasRoute ? <RouteShape workoutId={workout.id} color={color} /> : <NoRouteIcon />}
    </View>
  );
}

interface RouteShapeProps {
  workoutId: string;
  color: string;
}

function RouteShape(props: RouteShapeProps): ReactElement {
  const isCached = useDependencies().routeCache.getCached(props.workoutId) !== undefined;
  const isSettled = useIsRowSettled(props.workoutId, !isCached);
  return isCached || isSettled ? (
    <LoadedOutline {...props} />
  ) : (
    <Route size={ICON_SIZE} color={props.color} />
  );
}

function LoadedOutline({ workoutId, color }: RouteShapeProps): ReactElement {
  const route = useWorkoutRoute(workoutId, 'idle');
  if (route.status === 'available') {
    return <RouteOutline track={route.track} size={BADGE_SIZE} color={color} />;
  }
  return route.status === 'none' ? <NoRouteIcon /> : <Route size={ICON_SIZE} color={color} />;
}

function NoRouteIcon(): ReactElement {
  return <RouteOff size={ICON_SIZE} color={colors.muted} />;
}

const styles = StyleSheet.create({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
});
