import { ACTIVITIES } from '../activities';
import { toWorkoutTime } from '../format/dates';
import type { Workout } from '../types';

/** "Hike 1 Jun 2025". It is also a valid directory name, which an Android album needs. */
export function formatAlbumTitle(workout: Workout): string {
  return `${ACTIVITIES[workout.activityType].label} ${toWorkoutTime(workout).format('D MMM YYYY')}`;
}
