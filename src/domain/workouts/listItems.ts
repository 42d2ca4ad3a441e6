import moment from 'moment';
import { appendToGroup } from '../collections';
import { MS_PER_MINUTE, getUtcOffsetMinutes } from '../time';
import type { Workout } from '../types';

export interface WorkoutItem {
  type: 'workout';
  workout: Workout;
  /** True when another workout covers some of the same time, such as a second app's copy. */
  isOverlapping: boolean;
}

export interface MonthItem {
  type: 'month';
  /** `year * 12 + month`, where January is month 0. */
  monthIndex: number;
  workoutCount: number;
}

export type WorkoutListItem = WorkoutItem | MonthItem;

export interface MonthGroup {
  monthIndex: number;
  items: WorkoutItem[];
}

/** Groups `workouts` (newest first) by the month of their start in their own UTC offset. */
export function groupByMonth(workouts: Workout[]): MonthGroup[] {
  const startsMs = workouts.map(workout => Date.parse(workout.start));
  const overlappingIndexes = findOverlappingIndexes(workouts, startsMs);
  const groups = new Map<number, WorkoutItem[]>();
  workouts.forEach((workout, index) => {
    const localStart = new Date(startsMs[index] + getUtcOffsetMinutes(workout) * MS_PER_MINUTE);
    appendToGroup(groups, localStart.getUTCFullYear() * 12 + localStart.getUTCMonth(), {
      type: 'workout',
      workout,
      isOverlapping: overlappingIndexes.has(index),
    });
  });
  return Array.from(groups, ([monthIndex, items]) => ({ monthIndex, items })).sort(
    (a, b) => b.monthIndex - a.monthIndex,
  );
}

/** The included workouts, each month's under its header. A month with none has no header. */
export function buildListItems(
  groups: MonthGroup[],
  isIncluded: (workout: Workout) => boolean,
): WorkoutListItem[] {
  return groups.flatMap(({ monthIndex, items }): WorkoutListItem[] => {
    const includedItems = items.filter(item => isIncluded(item.workout));
    const workoutCount = includedItems.length;
    return workoutCount > 0 ? [{ type: 'month', monthIndex, workoutCount }, ...includedItems] : [];
  });
}

/** "September", with the year when it is not the current one. */
export function formatMonth(monthIndex: number): string {
  const month = moment.utc([Math.floor(monthIndex / 12), monthIndex % 12]);
  return month.format(month.year() === moment().year() ? 'MMMM' : 'MMMM YYYY');
}

/** Sweeps from the oldest workout, comparing each with the earlier one that ends last. */
function findOverlappingIndexes(workouts: Workout[], startsMs: number[]): Set<number> {
  const indexes = new Set<number>();
  let latest = { index: -1, endMs: -Infinity };
  for (let index = workouts.length - 1; index >= 0; index--) {
    if (startsMs[index] < latest.endMs) {
      indexes.add(index).add(latest.index);
    }
    const endMs = Date.parse(workouts[index].end);
    if (endMs > latest.endMs) {
      latest = { index, endMs };
    }
  }
  return indexes;
}
