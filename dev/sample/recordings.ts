import type { HeartRateSample, RoutePoint } from '../../src/domain/types';
import { getCoursePosition } from './courseProfile';
import type { Course } from './courses';
import { getMovingFraction, type Interval, type SampleWorkout } from './SampleWorkout';

const POINT_INTERVAL_S = 5;
const MIN_POINT_COUNT = 300;
const HEART_RATE_INTERVAL_S = 10;
const CLIMB_WINDOW_S = 120;
const WARM_UP_S = 150;

function isInside(interval: Interval | undefined, elapsedS: number): boolean {
  return interval !== undefined && elapsedS > interval.startS && elapsedS < interval.endS;
}

function getLengthS(interval: Interval | undefined): number {
  return interval ? interval.endS - interval.startS : 0;
}

/** Evenly timed points, with none during the pause or the GPS gap. */
export function generateRoute(sample: SampleWorkout, course: Course): RoutePoint[] {
  const { pause, gpsGap, pointCount } = sample.plan;
  const recordedS = sample.elapsedS - getLengthS(pause) - getLengthS(gpsGap);
  const intervalS =
    recordedS / (pointCount ?? Math.max(MIN_POINT_COUNT, recordedS / POINT_INTERVAL_S));
  const stepCount = Math.round(sample.elapsedS / intervalS);
  const points: RoutePoint[] = [];
  for (let step = 0; step <= stepCount; step++) {
    const elapsedS = (step / stepCount) * sample.elapsedS;
    if (!isInside(pause, elapsedS) && !isInside(gpsGap, elapsedS)) {
      const { lat, lon, altM } = getCoursePosition(course, getMovingFraction(sample, elapsedS));
      const t = new Date(sample.startMs + elapsedS * 1000).toISOString();
      points.push({ t, lat, lon, altM, hAccM: 4 + (step % 5) });
    }
  }
  return points;
}

/** Rises on climbs and falls during the pause. The scale is arbitrary. */
function getEffort(sample: SampleWorkout, elapsedS: number): number {
  const { course, plan } = sample;
  const variation = 0.2 * Math.sin(elapsedS / 97 + plan.seed) + 0.1 * Math.sin(elapsedS / 23);
  const rest = isInside(plan.pause, elapsedS) ? 1.2 : 1.5 * Math.exp(-elapsedS / WARM_UP_S);
  if (!course) {
    return Math.sin(elapsedS / 60) + variation - rest;
  }
  const [before, after] = [elapsedS - CLIMB_WINDOW_S, elapsedS].map(
    timeS => getCoursePosition(course, getMovingFraction(sample, timeS)).altM,
  );
  return Math.tanh((after - before) / 25) + variation - rest;
}

/** Samples whose mean and maximum are the workout's. */
export function generateHeartRate(sample: SampleWorkout): HeartRateSample[] {
  const { avgHr, maxHr } = sample.workout;
  if (avgHr === null || maxHr === null) {
    return [];
  }
  const sampleCount = Math.floor(sample.elapsedS / HEART_RATE_INTERVAL_S) + 1;
  // The exponential keeps the lowest rates realistic after scaling to the maximum.
  const efforts = Array.from({ length: sampleCount }, (_, index) =>
    Math.exp(getEffort(sample, index * HEART_RATE_INTERVAL_S)),
  );
  const meanEffort = efforts.reduce((sum, effort) => sum + effort) / sampleCount;
  const bpmPerEffort = (maxHr - avgHr) / (Math.max(...efforts) - meanEffort);
  return efforts.map((effort, index) => ({
    timeMs: sample.startMs + index * HEART_RATE_INTERVAL_S * 1000,
    bpm: Math.round(avgHr + (effort - meanEffort) * bpmPerEffort),
  }));
}
