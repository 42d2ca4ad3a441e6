import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type HealthStatusPayload = {
  /** A `HealthAccess` value. */
  access: string;
  isHistoryLimited: boolean;
};

export type TotalsPayload = {
  distanceM: number | null;
  activeEnergyKcal: number | null;
  totalEnergyKcal: number | null;
  avgHr: number | null;
  maxHr: number | null;
};

/** Events can repeat, and a final pause can lack its resume event. */
export type PauseEventPayload = { timeMs: number; isPause: boolean };

export type WorkoutPayload = {
  id: string;
  /** The raw `HKWorkoutActivityType`, or `ExerciseSessionRecord.exerciseType`. */
  activityCode: number;
  startMs: number;
  endMs: number;
  /** Null on Android, where it is derived from `pauseEvents`. */
  durationS: number | null;
  /** Null on Android. */
  totals: TotalsPayload | null;
  hasRoute: boolean;
  utcOffsetMinutes: number | null;
  sourceName: string | null;
  pauseEvents: PauseEventPayload[];
};

export type WorkoutPagePayload = { workouts: WorkoutPayload[]; nextPageToken: string | null };

/** Parallel arrays, with all routes of the workout concatenated. */
export type RoutePayload = {
  /** `available`, `none` or `consentRequired`. */
  status: string;
  timesMs: number[];
  latitudes: number[];
  longitudes: number[];
  altitudesM: (number | null)[];
  horizontalAccuraciesM: (number | null)[];
  verticalAccuraciesM: (number | null)[];
};

export type HeartRatePayload = { timesMs: number[]; bpms: number[] };

export interface Spec extends TurboModule {
  getStatus(): Promise<HealthStatusPayload>;
  requestAccess(): Promise<HealthStatusPayload>;
  openSettings(): Promise<void>;
  listWorkouts(pageToken: string | null, pageSize: number): Promise<WorkoutPagePayload>;
  getTotals(workoutId: string): Promise<TotalsPayload>;
  getRoute(workoutId: string): Promise<RoutePayload>;
  requestRouteConsent(workoutId: string): Promise<RoutePayload>;
  getHeartRate(workoutId: string): Promise<HeartRatePayload>;
  readonly onChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PacepinHealthSource');
