import type { ActivityType } from '../types';

type ActivityCodeTable = Record<number, ActivityType | undefined>;

/** Raw values of `HKWorkoutActivityType`. */
const APPLE_HEALTH_ACTIVITIES: ActivityCodeTable = {
  9: 'climbing',
  13: 'cycling',
  20: 'strength', // functionalStrengthTraining
  24: 'hiking',
  31: 'paddling',
  35: 'rowing',
  37: 'running',
  39: 'skating',
  46: 'swimming',
  50: 'strength', // traditionalStrengthTraining
  52: 'walking',
  57: 'yoga',
  59: 'strength', // coreTraining
  60: 'skiing', // crossCountrySkiing
  61: 'skiing', // downhillSkiing
  67: 'snowboarding',
  70: 'wheelchair', // wheelchairWalkPace
  71: 'wheelchair', // wheelchairRunPace
  74: 'cycling', // handCycling
};

/** `EXERCISE_TYPE_*` of the Jetpack `ExerciseSessionRecord`. The Android framework's values differ. */
const HEALTH_CONNECT_ACTIVITIES: ActivityCodeTable = {
  8: 'cycling',
  9: 'cycling', // BIKING_STATIONARY
  13: 'strength', // CALISTHENICS
  37: 'hiking',
  39: 'skating', // ICE_SKATING
  46: 'paddling',
  51: 'climbing',
  53: 'rowing',
  54: 'rowing', // ROWING_MACHINE
  56: 'running',
  57: 'running', // RUNNING_TREADMILL
  60: 'skating',
  61: 'skiing',
  62: 'snowboarding',
  63: 'hiking', // SNOWSHOEING
  70: 'strength',
  73: 'swimming', // SWIMMING_OPEN_WATER
  74: 'swimming', // SWIMMING_POOL
  79: 'walking',
  81: 'strength', // WEIGHTLIFTING
  82: 'wheelchair',
  83: 'yoga',
};

const ACTIVITY_TABLES = {
  appleHealth: APPLE_HEALTH_ACTIVITIES,
  healthConnect: HEALTH_CONNECT_ACTIVITIES,
};

export function getActivityType(
  provider: keyof typeof ACTIVITY_TABLES,
  activityCode: number,
): ActivityType {
  return ACTIVITY_TABLES[provider][activityCode] ?? 'other';
}
