import { MS_PER_DAY } from '../src/domain/time';
import type { Workout } from '../src/domain/types';
import { buildPhoto, buildRouteA, buildWorkout } from './fixtures';

function subtractDays(time: string, dayCount: number): string {
  return new Date(Date.parse(time) - dayCount * MS_PER_DAY).toISOString();
}

/** `day-0` is Route A's hike, and each later index is the same hike one day earlier. */
export function buildDailyWorkouts(count: number): Workout[] {
  const { start, end } = buildWorkout();
  return Array.from({ length: count }, (_, index) =>
    buildWorkout({
      id: `day-${index}`,
      start: subtractDays(start, index),
      end: subtractDays(end, index),
    }),
  );
}

/** `photo-<index>` has no location, and was taken during `day-<index>`. */
export function buildDailyPhotos(count: number) {
  const { captureTime } = buildPhoto();
  return Array.from({ length: count }, (_, index) =>
    buildPhoto({ assetId: `photo-${index}`, captureTime: subtractDays(captureTime, index) }),
  );
}

/** Route A on 1, 2 and 3 June 2025, as the workouts `a`, `b` and `c`. */
export function buildThreeHikes() {
  const workouts = ['a', 'b', 'c'].map((id, index) =>
    buildWorkout({
      id,
      start: `2025-06-0${index + 1}T08:00:00Z`,
      end: `2025-06-0${index + 1}T10:00:00Z`,
    }),
  );
  const routes = Object.fromEntries(
    workouts.map(({ id, start }) => [id, buildRouteA(Date.parse(start))]),
  );
  return { workouts, routes };
}
