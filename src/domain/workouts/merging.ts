import type { Workout } from '../types';

export interface WorkoutLoad {
  /** Every workout read so far, newest first. */
  workouts: Workout[];
  isComplete: boolean;
}

/**
 * The list to show during or after `load`. Until the load is complete, it is followed by the
 * workouts of `current` that it has not reached. An unchanged workout keeps its identity, and so
 * does an unchanged list.
 */
export function mergeWorkouts(current: Workout[], load: WorkoutLoad): Workout[] {
  const currentById = new Map(current.map(workout => [workout.id, workout]));
  // Pages can repeat a workout when the store changes between them.
  const mergedById = new Map<string, Workout>();
  for (const workout of load.workouts) {
    const previous = currentById.get(workout.id);
    mergedById.set(workout.id, previous && areEqual(previous, workout) ? previous : workout);
  }
  if (!load.isComplete) {
    const oldest = load.workouts[load.workouts.length - 1];
    const reachedMs = oldest ? Date.parse(oldest.start) : Infinity;
    current
      .filter(workout => !mergedById.has(workout.id) && Date.parse(workout.start) <= reachedMs)
      .forEach(workout => mergedById.set(workout.id, workout));
  }
  const merged = Array.from(mergedById.values());
  const isUnchanged =
    merged.length === current.length &&
    merged.every((workout, index) => workout === current[index]);
  return isUnchanged ? current : merged;
}

function areEqual(a: Workout, b: Workout): boolean {
  return a === b || JSON.stringify(a) === JSON.stringify(b);
}
