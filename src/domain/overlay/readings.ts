import { formatClockTime, toWorkoutTime } from '../format/dates';
import {
  formatDistance,
  formatDuration,
  formatElevation,
  formatEnergy,
  formatHeartRate,
  formatSpeed,
  getSpeedLabel,
  type Quantity,
} from '../format/quantities';
import { computeDistanceM } from '../geo';
import { findHeartRate } from '../heartRate';
import { clampNumber } from '../math';
import { interpolatePosition } from '../route/position';
import type { RouteTrack } from '../route/track';
import { createDistanceReader } from '../route/workoutDistance';
import { MS_PER_MINUTE, type Interval } from '../time';
import type { ActivityType, HeartRateSample, UnitSystem, Workout } from '../types';
import type { OverlayClip } from './clip';
import { OVERLAY_METRICS, type OverlayMetric } from './prefs';

const SPEED_WINDOW_MS = 10_000;
const MIN_SPEED_MPS = 0.5;

const METRIC_LABELS: Record<OverlayMetric, string> = {
  distance: 'Distance',
  duration: 'Duration',
  speed: 'Pace or speed',
  elevation: 'Elevation',
  heartRate: 'Heart rate',
  energy: 'Energy',
  clock: 'Clock',
};

export interface ReadingOptions {
  heartRates: HeartRateSample[];
  unitSystem: UnitSystem;
  uses24HourClock: boolean;
}

export interface MetricSeries {
  metric: OverlayMetric;
  label: string;
  /** The value from each whole second of the clip at which it changes. The first is at 0. */
  values: { startS: number; quantity: Quantity }[];
}

type MetricReader = (timeMs: number) => Quantity;

/** A null `activityType` gives the label that suits any activity. */
export function getMetricLabel(metric: OverlayMetric, activityType: ActivityType | null): string {
  return metric === 'speed' && activityType ? getSpeedLabel(activityType) : METRIC_LABELS[metric];
}

/** One series for each of `metrics`, in drawing order. */
export function buildMetricSeries(
  clip: OverlayClip,
  metrics: OverlayMetric[],
  options: ReadingOptions,
): MetricSeries[] {
  const readers = createMetricReaders(clip, options);
  return OVERLAY_METRICS.filter(metric => metrics.includes(metric)).map(metric => {
    const values: MetricSeries['values'] = [];
    for (let startS = 0; startS <= clip.durationS; startS++) {
      const quantity = readers[metric](clip.startMs + startS * 1000);
      const previous = values[values.length - 1]?.quantity;
      if (quantity.value !== previous?.value || quantity.unit !== previous.unit) {
        values.push({ startS, quantity });
      }
    }
    return { metric, label: getMetricLabel(metric, clip.workout.activityType), values };
  });
}

function createMetricReaders(
  { workout, track }: OverlayClip,
  { heartRates, unitSystem, uses24HourClock }: ReadingOptions,
): Record<OverlayMetric, MetricReader> {
  const getDistanceM = createDistanceReader(workout, track);
  const whole = parseInterval(workout);
  const pauses = workout.pauses.map(parseInterval);
  const energy = formatEnergy(workout.energyKcal);
  return {
    distance: timeMs => formatDistance(getDistanceM(timeMs), unitSystem),
    duration: timeMs => ({
      value: formatDuration(Math.floor(computeActiveTimeMs(whole, pauses, timeMs) / 1000)),
      unit: '',
    }),
    speed: timeMs =>
      formatSpeed(computeSpeedMps(track, pauses, timeMs), workout.activityType, unitSystem),
    elevation: timeMs => formatElevation(interpolatePosition(track, timeMs).altM, unitSystem),
    heartRate: timeMs => formatHeartRate(findHeartRate(heartRates, timeMs)),
    energy: () => energy,
    clock: createClockReader(workout, uses24HourClock),
  };
}

function parseInterval({ start, end }: { start: string; end: string }): Interval {
  return { startMs: Date.parse(start), endMs: Date.parse(end) };
}

function computeActiveTimeMs(whole: Interval, pauses: Interval[], timeMs: number): number {
  const untilMs = clampNumber(timeMs, whole.startMs, whole.endMs);
  const getElapsedMs = ({ startMs, endMs }: Interval): number =>
    Math.max(Math.min(untilMs, endMs) - Math.max(startMs, whole.startMs), 0);
  return pauses.reduce((activeMs, pause) => activeMs - getElapsedMs(pause), getElapsedMs(whole));
}

/**
 * Null outside the route, in a pause and at a standstill. It uses displacement, because GPS jitter
 * adds to the path's length while the athlete stands still.
 */
function computeSpeedMps(track: RouteTrack, pauses: Interval[], timeMs: number): number | null {
  const firstMs = track.timesMs[0];
  const lastMs = track.timesMs[track.pointCount - 1];
  const isPaused = pauses.some(pause => pause.startMs <= timeMs && timeMs < pause.endMs);
  if (isPaused || timeMs < firstMs || timeMs > lastMs) {
    return null;
  }
  const resumedMs = pauses.reduce(
    (latestMs, { endMs }) => (endMs <= timeMs ? Math.max(latestMs, endMs) : latestMs),
    firstMs,
  );
  const fromMs = Math.max(timeMs - SPEED_WINDOW_MS, resumedMs);
  const toMs = Math.min(fromMs + SPEED_WINDOW_MS, lastMs);
  const distanceM = computeDistanceM(
    interpolatePosition(track, fromMs),
    interpolatePosition(track, toMs),
  );
  const speedMps = (distanceM * 1000) / (toMs - fromMs);
  return speedMps >= MIN_SPEED_MPS ? speedMps : null;
}

/** Formats once per minute, because moment is slow beside the other readers. */
function createClockReader(workout: Workout, uses24HourClock: boolean): MetricReader {
  let latest: { minute: number; quantity: Quantity } | undefined;
  return timeMs => {
    const minute = Math.floor(timeMs / MS_PER_MINUTE);
    if (latest?.minute !== minute) {
      const text = formatClockTime(toWorkoutTime(workout, timeMs), uses24HourClock);
      const [value, unit = ''] = text.split(' ');
      latest = { minute, quantity: { value, unit } };
    }
    return latest.quantity;
  };
}
