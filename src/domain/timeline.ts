import { getCaptureTimeMs } from './time';
import type { MediaItem, Workout } from './types';

export type TimelinePhase = 'before' | 'during' | 'after';

export interface TimelineEntry {
  item: MediaItem;
  timeMs: number;
  phase: TimelinePhase;
}

/** Sorts a workout's matched items by capture time and splits them by its start and end. */
export function buildTimeline(workout: Workout, matchedItems: MediaItem[]): TimelineEntry[] {
  const startMs = Date.parse(workout.start);
  const endMs = Date.parse(workout.end);
  const getPhase = (timeMs: number): TimelinePhase => {
    if (timeMs < startMs) {
      return 'before';
    }
    return timeMs > endMs ? 'after' : 'during';
  };
  return matchedItems
    .map(item => {
      const timeMs = getCaptureTimeMs(item, workout);
      return { item, timeMs, phase: getPhase(timeMs) };
    })
    .sort((a, b) => a.timeMs - b.timeMs || (a.item.assetId < b.item.assetId ? -1 : 1));
}
