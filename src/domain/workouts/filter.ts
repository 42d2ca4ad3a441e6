import type { ActivityType, Workout } from '../types';

export interface WorkoutFilter {
  /** Empty accepts every activity. */
  activityTypes: ActivityType[];
  requiresRoute: boolean;
  requiresMedia: boolean;
}

export const NO_FILTER: WorkoutFilter = {
  activityTypes: [],
  requiresRoute: false,
  requiresMedia: false,
};

export function isFilterActive(filter: WorkoutFilter): boolean {
  return filter.activityTypes.length > 0 || filter.requiresRoute || filter.requiresMedia;
}

export function toggleActivityType(filter: WorkoutFilter, type: ActivityType): WorkoutFilter {
  const { activityTypes } = filter;
  return {
    ...filter,
    activityTypes: activityTypes.includes(type)
      ? activityTypes.filter(activityType => activityType !== type)
      : [...activityTypes, type],
  };
}

export function matchesFilter(workout: Workout, filter: WorkoutFilter, hasMedia: boolean): boolean {
  return (
    (filter.activityTypes.length === 0 || filter.activityTypes.includes(workout.activityType)) &&
    (!filter.requiresRoute || workout.hasRoute) &&
    (!filter.requiresMedia || hasMedia)
  );
}

/** The activities that occur in `workouts`, most frequent first. */
export function listActivityTypes(workouts: Workout[]): ActivityType[] {
  const counts = new Map<ActivityType, number>();
  for (const { activityType } of workouts) {
    counts.set(activityType, (counts.get(activityType) ?? 0) + 1);
  }
  return Array.from(counts)
    .sort((a, b) => b[1] - a[1])
    .map(([activityType]) => activityType);
}
