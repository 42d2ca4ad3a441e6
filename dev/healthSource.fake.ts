import { convertPointsToSamples } from '../src/domain/route/samples';
import type { HeartRateSample, RoutePoint, Workout, WorkoutTotals } from '../src/domain/types';
import type {
  HealthAccess,
  HealthProvider,
  HealthSource,
  HealthStatus,
  RouteResult,
  WorkoutPage,
} from '../src/services/HealthSource';
import { ServiceError } from '../src/services/ServiceError';
import type { Unsubscribe } from '../src/services/types';
import { Emitter } from './support/Emitter';
import { FakeService, type FakePlatform } from './support/FakeService';

const LIMITED_HISTORY_MS = 30 * 86_400_000;
const NO_TOTALS: WorkoutTotals = { distanceM: null, energyKcal: null, avgHr: null, maxHr: null };

/** The true state, which Apple Health does not reveal to the app. */
export type HealthPermission = Exclude<HealthAccess, 'requested'>;

/** Samples by workout ID. A function is called on each read, so large libraries stay lazy. */
export type SamplesByWorkout<Sample> = Record<string, Sample[] | (() => Sample[]) | undefined>;

export interface HealthData {
  workouts: Workout[];
  routes: SamplesByWorkout<RoutePoint>;
  heartRates: SamplesByWorkout<HeartRateSample>;
}

export class FakeHealthSource extends FakeService<HealthSource> implements HealthSource {
  readonly provider: HealthProvider;
  readonly listIncludesTotals: boolean;

  permission: HealthPermission = 'granted';
  /** The user's answer to `requestAccess`. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  /** Hides workouts older than 30 days. */
  isHistoryLimited = false;
  isDeviceLocked = false;
  /** Health Connect grants one read per consent, so `getRoute` keeps asking. */
  isRouteConsentRequired = false;
  isRouteConsentAccepted = true;
  pageSize = 50;

  private workouts: Workout[] = [];
  private workoutsById = new Map<string, Workout>();
  private readonly routes: SamplesByWorkout<RoutePoint>;
  private readonly heartRates: SamplesByWorkout<HeartRateSample>;
  private readonly changes = new Emitter();

  constructor(platform: FakePlatform, data: HealthData) {
    super();
    this.provider = platform === 'ios' ? 'appleHealth' : 'healthConnect';
    this.listIncludesTotals = platform === 'ios';
    this.routes = { ...data.routes };
    this.heartRates = data.heartRates;
    this.setWorkouts(data.workouts);
  }

  /** Replaces the store's workouts and notifies subscribers. */
  setWorkouts(workouts: Workout[]): void {
    this.workouts = workouts
      .map(workout => ({ workout, startMs: Date.parse(workout.start) }))
      .sort((a, b) => b.startMs - a.startMs)
      .map(entry => entry.workout);
    this.workoutsById = new Map(workouts.map(workout => [workout.id, workout]));
    this.changes.emit();
  }

  /** Adds, replaces or removes a workout's route, and notifies subscribers. */
  setRoute(workoutId: string, points: SamplesByWorkout<RoutePoint>[string]): void {
    this.routes[workoutId] = points;
    const hasRoute = points !== undefined;
    this.setWorkouts(
      this.workouts.map(workout => (workout.id === workoutId ? { ...workout, hasRoute } : workout)),
    );
  }

  /** Hides a route until the returned function delivers it, as a late sync from a watch does. */
  withholdRoute(workoutId: string): () => void {
    const points = this.routes[workoutId];
    this.setRoute(workoutId, undefined);
    return () => this.setRoute(workoutId, points);
  }

  async getStatus(): Promise<HealthStatus> {
    await this.simulateCall('getStatus');
    return this.readStatus();
  }

  async requestAccess(): Promise<HealthStatus> {
    await this.simulateCall('requestAccess');
    const canAskAgain = this.permission === 'denied' && this.provider === 'healthConnect';
    if (this.permission === 'notRequested' || canAskAgain) {
      this.permission = this.promptAnswer;
    }
    return this.readStatus();
  }

  async openSettings(): Promise<void> {
    await this.simulateCall('openSettings');
  }

  async listWorkouts(pageToken: string | null): Promise<WorkoutPage> {
    await this.simulateCall('listWorkouts', [pageToken]);
    this.assertReadable();
    if (this.permission === 'denied') {
      return { workouts: [], nextPageToken: null };
    }
    const cutoffMs = Date.now() - LIMITED_HISTORY_MS;
    const visibleWorkouts = this.isHistoryLimited
      ? this.workouts.filter(workout => Date.parse(workout.start) >= cutoffMs)
      : this.workouts;
    const startIndex = Number(pageToken ?? 0);
    const endIndex = startIndex + this.pageSize;
    return {
      workouts: visibleWorkouts
        .slice(startIndex, endIndex)
        .map(workout => ({ ...workout, ...(this.listIncludesTotals ? {} : NO_TOTALS) })),
      nextPageToken: endIndex < visibleWorkouts.length ? String(endIndex) : null,
    };
  }

  async getTotals(workoutId: string): Promise<WorkoutTotals> {
    await this.simulateCall('getTotals', [workoutId]);
    const { distanceM, energyKcal, avgHr, maxHr } = this.requireWorkout(workoutId);
    return { distanceM, energyKcal, avgHr, maxHr };
  }

  async getRoute(workoutId: string): Promise<RouteResult> {
    await this.simulateCall('getRoute', [workoutId]);
    return this.readRoute(workoutId, !this.isRouteConsentRequired);
  }

  async requestRouteConsent(workoutId: string): Promise<RouteResult> {
    await this.simulateCall('requestRouteConsent', [workoutId]);
    return this.readRoute(workoutId, this.isRouteConsentAccepted);
  }

  async getHeartRate(workoutId: string): Promise<HeartRateSample[]> {
    await this.simulateCall('getHeartRate', [workoutId]);
    this.requireWorkout(workoutId);
    return readSamples(this.heartRates, workoutId);
  }

  subscribe(listener: () => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  private readStatus(): HealthStatus {
    const wasAnswered = this.permission === 'granted' || this.permission === 'denied';
    return {
      access: wasAnswered && this.provider === 'appleHealth' ? 'requested' : this.permission,
      isHistoryLimited: this.isHistoryLimited,
    };
  }

  private readRoute(workoutId: string, hasConsent: boolean): RouteResult {
    this.requireWorkout(workoutId);
    if (!this.routes[workoutId]) {
      return { status: 'none' };
    }
    return hasConsent
      ? {
          status: 'available',
          samples: convertPointsToSamples(readSamples(this.routes, workoutId)),
        }
      : { status: 'consentRequired' };
  }

  private assertReadable(): void {
    const { access } = this.readStatus();
    if (access === 'unavailable' || access === 'providerUpdateRequired') {
      throw new ServiceError('unavailable', `Health access is ${access}`);
    }
    if (access === 'notRequested' || access === 'denied') {
      throw new ServiceError('permissionDenied', `Health access is ${access}`);
    }
    if (this.isDeviceLocked) {
      throw new ServiceError('deviceLocked', 'The health store is encrypted while locked');
    }
  }

  private requireWorkout(workoutId: string): Workout {
    this.assertReadable();
    const workout = this.workoutsById.get(workoutId);
    if (!workout || this.permission === 'denied') {
      throw new ServiceError('notFound', `No readable workout has ID ${workoutId}`);
    }
    return workout;
  }
}

function readSamples<Sample>(samples: SamplesByWorkout<Sample>, workoutId: string): Sample[] {
  const entry = samples[workoutId] ?? [];
  return typeof entry === 'function' ? entry() : [...entry];
}
