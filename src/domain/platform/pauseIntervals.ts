import type { PauseEventPayload } from '../../native/specs/NativeHealthSource';
import { clampNumber } from '../math';
import type { Interval } from '../time';

/**
 * Returns sorted, disjoint pauses inside `workout`. A repeated event has no effect, and a pause with
 * no resume event lasts until the workout's end.
 */
export function buildPauseIntervals(events: PauseEventPayload[], workout: Interval): Interval[] {
  const sortedEvents = [...events].sort((first, second) => first.timeMs - second.timeMs);
  const intervals: Interval[] = [];
  let pauseStartMs: number | null = null;
  for (const { timeMs, isPause } of [...sortedEvents, { timeMs: workout.endMs, isPause: false }]) {
    const clampedMs = clampNumber(timeMs, workout.startMs, workout.endMs);
    if (isPause) {
      pauseStartMs ??= clampedMs;
    } else if (pauseStartMs !== null) {
      intervals.push({ startMs: pauseStartMs, endMs: clampedMs });
      pauseStartMs = null;
    }
  }
  return intervals.filter(({ startMs, endMs }) => endMs > startMs);
}
