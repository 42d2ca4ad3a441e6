import { COURSES } from './courses';
import { createRandom, pickBetween, pickItem } from './random';
import type { SampleShot, SampleWorkout, WorkoutPlan } from './SampleWorkout';

const FIRST_DAYS_AGO = 10;
const HOUR_S = 3600;
const DENSE_ITEM_COUNT = 20;

/** Repeats for as long as the library needs. */
const TRAINING_CYCLE: WorkoutPlan['activity'][] = [
  COURSES.parkRun,
  'swimming',
  COURSES.eveningRide,
  COURSES.shortRun,
  COURSES.traverseHike,
  'strength',
  COURSES.forestRun,
  COURSES.townWalk,
  COURSES.skiTour,
  COURSES.riverRun,
  'yoga',
  COURSES.valleyRide,
  COURSES.longRun,
  COURSES.bayRun,
  COURSES.teaHike,
  'running',
  COURSES.shortRun,
  COURSES.summitHike,
  'strength',
  COURSES.longRide,
  COURSES.parkRun,
  COURSES.meadowWalk,
  'rowing',
  COURSES.cityRun,
  COURSES.duneWalk,
  COURSES.eveningRide,
  COURSES.forestRun,
  COURSES.ridgeHike,
  COURSES.shortRun,
];

const LOCATION_MIX: SampleShot['location'][] = [
  'correct',
  'correct',
  'correct',
  'correct',
  'correct',
  'missing',
  'wrong',
];

/** `matchedCount` of the photos are taken during the workout, and the rest before it. */
export function generateShots(
  sample: SampleWorkout,
  totalCount: number,
  matchedCount: number,
): SampleShot[] {
  const random = createRandom(sample.plan.seed + 0.5);
  const photoNames = sample.course?.town.photoNames ?? ['city-sunrise'];
  const firstPhotoIndex = Math.floor(random() * photoNames.length);
  return Array.from({ length: totalCount }, (_, index) => {
    const isMatched = index < matchedCount;
    const elapsedS = isMatched
      ? ((index + pickBetween(random, 0.2, 0.8)) / matchedCount) * sample.elapsedS
      : -pickBetween(random, 0.5, 1.5) * HOUR_S;
    return {
      name: `photo-${index + 1}`,
      elapsedS: Math.round(elapsedS),
      fileName: photoNames[(firstPhotoIndex + index) % photoNames.length],
      location: isMatched ? pickItem(random, LOCATION_MIX) : 'correct',
    };
  });
}

function pickMatchedCount({ plan, course, workout }: SampleWorkout): number {
  const random = createRandom(plan.seed + 0.25);
  if (workout.activityType === 'hiking' || course?.town.utcOffsetMinutes) {
    return Math.round(pickBetween(random, 2, 8));
  }
  return course && random() < 0.5 ? Math.round(pickBetween(random, 1, 4)) : 0;
}

function createSparseShots(sample: SampleWorkout): SampleShot[] {
  const matchedCount = pickMatchedCount(sample);
  return generateShots(sample, matchedCount, matchedCount);
}

function createDenseShots(sample: SampleWorkout): SampleShot[] {
  return generateShots(sample, DENSE_ITEM_COUNT, pickMatchedCount(sample) * 2);
}

/**
 * A sparse history has a workout about every third day. A dense one has 5,000 in ten years, with
 * 20 media items each.
 */
export function listRoutinePlans(count: number, isDense: boolean): WorkoutPlan[] {
  const daysPerWorkout = isDense ? 0.73 : 3.3;
  const getDayIndex = (index: number): number => Math.floor(index * daysPerWorkout);
  return Array.from({ length: count }, (_, index) => {
    const seed = 100 + index;
    const random = createRandom(seed + 0.75);
    const sharesDayWithNext = getDayIndex(index) === getDayIndex(index + 1);
    const isEvening = sharesDayWithNext || (!isDense && index % 3 === 0);
    return {
      id: `workout-${index + 1}`,
      activity: TRAINING_CYCLE[index % TRAINING_CYCLE.length],
      daysAgo: FIRST_DAYS_AGO + getDayIndex(index),
      startHour: isEvening ? pickBetween(random, 16, 18) : pickBetween(random, 6.5, 9.5),
      seed,
      isPhoneOnly: index % 13 === 7,
      createShots: isDense ? createDenseShots : createSparseShots,
    };
  });
}
