import type { RouteSamples } from '../domain/route/samples';
import type { HeartRateSample, Workout, WorkoutTotals } from '../domain/types';
import type { Unsubscribe } from './types';

export type HealthProvider = 'appleHealth' | 'healthConnect';

/**
 * Apple Health does not reveal a read denial: after its sheet was shown the value is `requested`,
 * and a denial looks like an empty store. `granted`, `denied` and `providerUpdateRequired` occur
 * with Health Connect only.
 */
export type HealthAccess =
  | 'unavailable'
  | 'providerUpdateRequired'
  | 'notRequested'
  | 'requested'
  | 'granted'
  | 'denied';

export interface HealthStatus {
  access: HealthAccess;
  /** True when the user shared recent workouts only. */
  isHistoryLimited: boolean;
}

export interface WorkoutPage {
  /** Newest first. */
  workouts: Workout[];
  nextPageToken: string | null;
}

export type RouteResult =
  | { status: 'available'; samples: RouteSamples }
  | { status: 'none' }
  | { status: 'consentRequired' };

/** Read-only access to the device's health store. */
export interface HealthSource {
  readonly provider: HealthProvider;
  /** False when listed workouts have null totals until `getTotals` is called. */
  readonly listIncludesTotals: boolean;
  getStatus(): Promise<HealthStatus>;
  requestAccess(): Promise<HealthStatus>;
  /** Opens the provider's permissions, or its store listing when it needs an update. */
  openSettings(): Promise<void>;
  /** A null `pageToken` requests the first page. */
  listWorkouts(pageToken: string | null): Promise<WorkoutPage>;
  getTotals(workoutId: string): Promise<WorkoutTotals>;
  /** Never prompts. The points are uncleaned. */
  getRoute(workoutId: string): Promise<RouteResult>;
  /** Shows the system's route dialog. A refusal resolves with `consentRequired`. */
  requestRouteConsent(workoutId: string): Promise<RouteResult>;
  /** Sorted by time. */
  getHeartRate(workoutId: string): Promise<HeartRateSample[]>;
  /** Calls `listener` after workouts or routes were added, replaced or deleted. */
  subscribe(listener: () => void): Unsubscribe;
}
