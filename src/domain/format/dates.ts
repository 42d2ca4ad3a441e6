import moment, { type Moment } from 'moment';
import { ACTIVITIES } from '../activities';
import { MS_PER_MINUTE, getUtcOffsetMinutes, type WorkoutZone } from '../time';
import type { Workout } from '../types';

/** A moment for display whose fields are the wall-clock time in the workout's offset. */
export function toWorkoutTime(workout: WorkoutZone, timeMs = Date.parse(workout.start)): Moment {
  return moment.utc(timeMs + getUtcOffsetMinutes(workout) * MS_PER_MINUTE);
}

/** "Sun 20 Sep", with the year when it is not the current one. */
export function formatDate(time: Moment): string {
  return time.format(time.year() === moment().year() ? 'ddd D MMM' : 'ddd D MMM YYYY');
}

export function formatClockTime(time: Moment, uses24HourClock: boolean): string {
  return time.format(uses24HourClock ? 'HH:mm' : 'h:mm A');
}

/** "Morning hike". */
export function formatWorkoutTitle(workout: WorkoutZone & Pick<Workout, 'activityType'>): string {
  return `${getDayPeriod(toWorkoutTime(workout).hour())} ${ACTIVITIES[workout.activityType].noun}`;
}

/** "Morning hike · Sun 20 Sep". */
export function formatDatedWorkoutTitle(
  workout: WorkoutZone & Pick<Workout, 'activityType'>,
): string {
  return `${formatWorkoutTitle(workout)} · ${formatDate(toWorkoutTime(workout))}`;
}

function getDayPeriod(hour: number): string {
  if (hour < 4 || hour >= 22) {
    return 'Night';
  }
  if (hour < 12) {
    return 'Morning';
  }
  return hour < 17 ? 'Afternoon' : 'Evening';
}
