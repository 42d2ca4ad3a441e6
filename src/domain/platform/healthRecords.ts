import type {
  HeartRatePayload,
  RoutePayload,
  TotalsPayload,
  WorkoutPayload,
} from '../../native/specs/NativeHealthSource';
import type { HealthProvider } from '../../services/HealthSource';
import { allocateSamples, type RouteSamples } from '../route/samples';
import type { Interval } from '../time';
import type { HeartRateSample, TimeRange, Workout, WorkoutTotals } from '../types';
import { getActivityType } from './activityCodes';
import { buildPauseIntervals } from './pauseIntervals';

/** Recording apps store 0 for a metric that they did not measure. */
function getMeasuredValue(value: number | null | undefined): number | null {
  return typeof value === 'number' && value > 0 ? value : null;
}

function convertInterval({ startMs, endMs }: Interval): TimeRange {
  return { start: new Date(startMs).toISOString(), end: new Date(endMs).toISOString() };
}

export function convertTotals(payload: TotalsPayload | null): WorkoutTotals {
  return {
    distanceM: getMeasuredValue(payload?.distanceM),
    energyKcal:
      getMeasuredValue(payload?.activeEnergyKcal) ?? getMeasuredValue(payload?.totalEnergyKcal),
    avgHr: getMeasuredValue(payload?.avgHr),
    maxHr: getMeasuredValue(payload?.maxHr),
  };
}

export function convertWorkout(payload: WorkoutPayload, provider: HealthProvider): Workout {
  const pauses = buildPauseIntervals(payload.pauseEvents, payload);
  const pausedMs = pauses.reduce((sumMs, { startMs, endMs }) => sumMs + endMs - startMs, 0);
  return {
    id: payload.id,
    activityType: getActivityType(provider, payload.activityCode),
    ...convertInterval(payload),
    durationS: payload.durationS ?? (payload.endMs - payload.startMs - pausedMs) / 1000,
    ...convertTotals(payload.totals),
    hasRoute: payload.hasRoute,
    utcOffsetMinutes: payload.utcOffsetMinutes ?? null,
    sourceName: payload.sourceName ?? null,
    pauses: pauses.map(convertInterval),
  };
}

/**
 * Core Location marks an invalid altitude with a vertical accuracy of 0 or less. Health Connect
 * omits the altitude instead, and some of its sources write 0 for an unknown accuracy.
 */
function getAltitudeM(payload: RoutePayload, index: number, provider: HealthProvider): number {
  const isInvalid = provider === 'appleHealth' && (payload.verticalAccuraciesM[index] ?? 0) <= 0;
  const altM = payload.altitudesM[index];
  return !isInvalid && Number.isFinite(altM) ? (altM as number) : NaN;
}

export function convertRouteSamples(payload: RoutePayload, provider: HealthProvider): RouteSamples {
  const pointCount = payload.timesMs.length;
  const samples = allocateSamples(pointCount);
  for (let index = 0; index < pointCount; index++) {
    samples.timesMs[index] = Math.trunc(payload.timesMs[index]);
    samples.lats[index] = payload.latitudes[index];
    samples.lons[index] = payload.longitudes[index];
    samples.altitudesM[index] = getAltitudeM(payload, index, provider);
    samples.accuraciesM[index] = payload.horizontalAccuraciesM[index] ?? NaN;
  }
  return samples;
}

export function convertHeartRate({ timesMs, bpms }: HeartRatePayload): HeartRateSample[] {
  return timesMs
    .map((timeMs, index) => ({ timeMs, bpm: bpms[index] }))
    .filter(({ bpm }) => bpm > 0)
    .sort((first, second) => first.timeMs - second.timeMs);
}
