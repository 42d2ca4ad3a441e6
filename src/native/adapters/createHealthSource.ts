import { deduplicatePage } from '../../domain/platform/duplicateWorkouts';
import {
  convertHeartRate,
  convertRouteSamples,
  convertTotals,
  convertWorkout,
} from '../../domain/platform/healthRecords';
import type { PlatformName } from '../../domain/platform/platformName';
import type {
  HealthProvider,
  HealthSource,
  HealthStatus,
  RouteResult,
  WorkoutPage,
} from '../../services/HealthSource';
import type { RoutePayload, Spec, WorkoutPayload } from '../specs/NativeHealthSource';
import { subscribeToEvent } from './subscribeToEvent';

const APPLE_HEALTH_PAGE_SIZE = 200;
/** Health Connect sends each record with its whole route. */
const HEALTH_CONNECT_PAGE_SIZE = 50;

/** The content of a Health Connect page token. It holds all state, so any page can be retried. */
interface PageCursor {
  nativeToken: string | null;
  deferredRecords: WorkoutPayload[];
}

async function listAppleHealthWorkouts(
  module: Spec,
  pageToken: string | null,
): Promise<WorkoutPage> {
  const page = await module.listWorkouts(pageToken, APPLE_HEALTH_PAGE_SIZE);
  return {
    workouts: page.workouts.map(record => convertWorkout(record, 'appleHealth')),
    nextPageToken: page.nextPageToken ?? null,
  };
}

async function listHealthConnectWorkouts(
  module: Spec,
  pageToken: string | null,
): Promise<WorkoutPage> {
  const cursor: PageCursor =
    pageToken === null ? { nativeToken: null, deferredRecords: [] } : JSON.parse(pageToken);
  const page = await module.listWorkouts(cursor.nativeToken, HEALTH_CONNECT_PAGE_SIZE);
  const isLastPage = !page.nextPageToken;
  const { records, deferredRecords } = deduplicatePage(
    [...cursor.deferredRecords, ...page.workouts],
    isLastPage,
  );
  const nextCursor: PageCursor = { nativeToken: page.nextPageToken, deferredRecords };
  return {
    workouts: records.map(record => convertWorkout(record, 'healthConnect')),
    nextPageToken: isLastPage ? null : JSON.stringify(nextCursor),
  };
}

function convertRoute(payload: RoutePayload, provider: HealthProvider): RouteResult {
  if (payload.status === 'consentRequired') {
    return { status: 'consentRequired' };
  }
  return payload.timesMs.length === 0
    ? { status: 'none' }
    : { status: 'available', samples: convertRouteSamples(payload, provider) };
}

export function createHealthSource(module: Spec, platform: PlatformName): HealthSource {
  const provider = platform === 'ios' ? 'appleHealth' : 'healthConnect';
  const listWorkouts = platform === 'ios' ? listAppleHealthWorkouts : listHealthConnectWorkouts;
  return {
    provider,
    listIncludesTotals: platform === 'ios',
    getStatus: () => module.getStatus() as Promise<HealthStatus>,
    requestAccess: () => module.requestAccess() as Promise<HealthStatus>,
    openSettings: () => module.openSettings(),
    listWorkouts: pageToken => listWorkouts(module, pageToken),
    getTotals: async workoutId => convertTotals(await module.getTotals(workoutId)),
    getRoute: async workoutId => convertRoute(await module.getRoute(workoutId), provider),
    requestRouteConsent: async workoutId =>
      convertRoute(await module.requestRouteConsent(workoutId), provider),
    getHeartRate: async workoutId => convertHeartRate(await module.getHeartRate(workoutId)),
    subscribe: listener => subscribeToEvent(module.onChange, () => listener()),
  };
}
