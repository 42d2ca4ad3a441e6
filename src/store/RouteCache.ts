import { LRUCache } from 'lru-cache';
import {
  MAX_ROUTE_POINT_COUNT,
  buildTrackFromSamples,
  type RouteTrack,
} from '../domain/route/track';
import type { HealthSource, RouteResult } from '../services/HealthSource';
import { ServiceError } from '../services/ServiceError';
import { ResourceCache } from './ResourceCache';

const MAX_ENTRY_COUNT = 60;
const MAX_CONSENTED_ROUTE_COUNT = 10;

export type LoadedRoute =
  | { status: 'available'; track: RouteTrack }
  | { status: 'none' }
  | { status: 'consentRequired' };

/** Routes by workout ID. */
export class RouteCache extends ResourceCache<LoadedRoute> {
  private readonly healthSource: HealthSource;
  /** Health Connect's consent covers one read, so these outlast scrolling and refreshing. */
  private readonly consentedRoutes = new LRUCache<string, LoadedRoute>({
    max: MAX_CONSENTED_ROUTE_COUNT,
  });

  constructor(healthSource: HealthSource) {
    super({
      loadValue: async workoutId => toLoadedRoute(await healthSource.getRoute(workoutId)),
      maxSize: MAX_ROUTE_POINT_COUNT,
      getSize: route =>
        Math.max(
          route.status === 'available' ? route.track.pointCount : 0,
          Math.ceil(MAX_ROUTE_POINT_COUNT / MAX_ENTRY_COUNT),
        ),
      concurrency: 3,
    });
    this.healthSource = healthSource;
  }

  getCached(workoutId: string): LoadedRoute | undefined {
    return this.consentedRoutes.get(workoutId) ?? super.getCached(workoutId);
  }

  /** Shows the system's dialog. The user can also allow all routes in it. */
  async requestConsent(workoutId: string): Promise<LoadedRoute> {
    const route = toLoadedRoute(await this.healthSource.requestRouteConsent(workoutId));
    if (route.status === 'available') {
      this.consentedRoutes.set(workoutId, route);
    }
    this.invalidateMissingRoutes();
    return route;
  }

  /** A route can arrive after its workout, and consent can be given in system settings. */
  invalidateMissingRoutes(): void {
    this.invalidate(route => route.status !== 'available');
  }

  clearConsentedRoutes(): void {
    this.consentedRoutes.clear();
  }
}

function toLoadedRoute(result: RouteResult): LoadedRoute {
  if (result.status !== 'available') {
    return result;
  }
  const pointCount = result.samples.timesMs.length;
  if (pointCount > MAX_ROUTE_POINT_COUNT) {
    throw new ServiceError('limitExceeded', `pointCount ${pointCount} > ${MAX_ROUTE_POINT_COUNT}`);
  }
  const track = buildTrackFromSamples(result.samples);
  return track ? { status: 'available', track } : { status: 'none' };
}
