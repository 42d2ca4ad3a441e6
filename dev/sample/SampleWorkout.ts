import type { ActivityType, Workout } from '../../src/domain/types';
import type { FakeAsset } from '../media/FakeAsset';
import type { Course } from './courses';
import { createRandom, pickBetween } from './random';

const DAY_MS = 86_400_000;

/** Seconds from the workout's start. */
export interface Interval {
  startS: number;
  endS: number;
}

export interface SampleShot {
  /** The asset ID is the workout ID, a slash and this name. */
  name: string;
  /** Seconds from the workout's start to the true moment of capture. */
  elapsedS: number;
  fileName: string;
  location: 'correct' | 'wrong' | 'missing';
  /** Seconds by which the camera's clock is fast. */
  clockErrorS?: number;
  overrides?: Partial<FakeAsset>;
}

export interface WorkoutPlan {
  id: string;
  /** A course, or the activity of an indoor workout. */
  activity: Course | ActivityType;
  daysAgo: number;
  /** Local time in hours, such as 8.5 for 08:30. */
  startHour: number;
  seed: number;
  durationS?: number;
  pause?: Interval;
  gpsGap?: Interval;
  pointCount?: number;
  /** Recorded on a phone: no heart rate and no energy. */
  isPhoneOnly?: boolean;
  createShots?: (sample: SampleWorkout) => SampleShot[];
}

export interface SampleWorkout {
  plan: WorkoutPlan;
  course: Course | null;
  workout: Workout;
  startMs: number;
  /** Includes the pause. */
  elapsedS: number;
}

const INDOOR_EFFORT = { speedMps: 0, kcalPerHour: 390, avgHr: 112 };
const EFFORTS: Partial<Record<ActivityType, typeof INDOOR_EFFORT>> = {
  hiking: { speedMps: 0.92, kcalPerHour: 370, avgHr: 126 },
  walking: { speedMps: 1.3, kcalPerHour: 230, avgHr: 98 },
  running: { speedMps: 3.15, kcalPerHour: 740, avgHr: 152 },
  cycling: { speedMps: 7.1, kcalPerHour: 590, avgHr: 138 },
  skiing: { speedMps: 1.9, kcalPerHour: 560, avgHr: 141 },
  swimming: { speedMps: 0.78, kcalPerHour: 520, avgHr: 132 },
  rowing: { speedMps: 3.7, kcalPerHour: 610, avgHr: 144 },
  yoga: { speedMps: 0, kcalPerHour: 170, avgHr: 84 },
};

function getCentralEuropeanOffset(timeMs: number): number {
  const monthIndex = new Date(timeMs).getUTCMonth();
  return monthIndex >= 3 && monthIndex <= 9 ? 120 : 60;
}

export function buildSampleWorkout(plan: WorkoutPlan, nowMs: number): SampleWorkout {
  const random = createRandom(plan.seed);
  const course = typeof plan.activity === 'string' ? null : plan.activity;
  const activityType =
    typeof plan.activity === 'string' ? plan.activity : plan.activity.activityType;
  const effort = EFFORTS[activityType] ?? INDOOR_EFFORT;
  const intensity = pickBetween(random, 0.94, 1.06);
  const speedMps = effort.speedMps * intensity;
  const durationS =
    plan.durationS ??
    Math.round(course ? course.distanceM / speedMps : pickBetween(random, 1800, 3600));
  const indoorDistanceM = Math.round((speedMps * durationS) / 50) * 50 || null;

  const dayMs = (Math.floor(nowMs / DAY_MS) - plan.daysAgo) * DAY_MS;
  const utcOffsetMinutes = course?.town.utcOffsetMinutes ?? getCentralEuropeanOffset(dayMs);
  const startMs = dayMs + Math.round(plan.startHour * 60 - utcOffsetMinutes) * 60_000;
  const toIsoTime = (elapsedS: number): string => new Date(startMs + elapsedS * 1000).toISOString();
  const { pause, isPhoneOnly } = plan;
  const elapsedS = durationS + (pause ? pause.endS - pause.startS : 0);
  const avgHr = Math.round(effort.avgHr * intensity);

  const workout: Workout = {
    id: plan.id,
    activityType,
    start: toIsoTime(0),
    end: toIsoTime(elapsedS),
    durationS,
    distanceM: course?.distanceM ?? indoorDistanceM,
    energyKcal: isPhoneOnly
      ? null
      : Math.round((effort.kcalPerHour * intensity * durationS) / 3600),
    avgHr: isPhoneOnly ? null : avgHr,
    maxHr: isPhoneOnly ? null : avgHr + Math.round(pickBetween(random, 18, 28)),
    hasRoute: course !== null,
    utcOffsetMinutes,
    sourceName: isPhoneOnly ? 'Strava' : 'Garmin Connect',
    pauses: pause ? [{ start: toIsoTime(pause.startS), end: toIsoTime(pause.endS) }] : [],
  };
  return { plan, course, workout, startMs, elapsedS };
}

/** The share of the moving time that has passed `elapsedS` after the start. */
export function getMovingFraction({ plan, workout }: SampleWorkout, elapsedS: number): number {
  const { startS = 0, endS = 0 } = plan.pause ?? {};
  const pausedS = Math.min(Math.max(elapsedS, startS), endS) - startS;
  return (elapsedS - pausedS) / workout.durationS;
}
