import type { ServiceErrorCode } from '../services/ServiceError';
import { useDependencies } from './hooks';
import type { LoadedRoute } from './RouteCache';
import { useResource, type LoadPriority } from './useResource';

export type RouteState =
  | LoadedRoute
  | { status: 'loading' }
  | { status: 'error'; errorCode: ServiceErrorCode };

/** To retry after an error, call `routeCache.invalidateMissingRoutes`. */
export function useWorkoutRoute(
  workoutId: string,
  priority: LoadPriority = 'immediate',
): RouteState {
  const { value, errorCode } = useResource(useDependencies().routeCache, workoutId, priority);
  return value ?? (errorCode ? { status: 'error', errorCode } : { status: 'loading' });
}
