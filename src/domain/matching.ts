import { appendToGroup } from './collections';
import {
  MS_PER_DAY,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  getUtcOffsetMinutes,
  parseLocalTimeMs,
  widenTimeRange,
} from './time';
import type { ClockOffset, MediaSummary, TimeRange, Workout } from './types';

export const MATCH_MARGIN_MS = 2 * MS_PER_MINUTE;
/** The largest difference between two UTC offsets. */
const MAX_ZONE_DIFFERENCE_MS = 26 * MS_PER_HOUR;

interface MatchWindow {
  workoutId: string;
  startMs: number;
  endMs: number;
}

/**
 * Returns the items captured during each workout or within its margin, by workout ID and in input
 * order. A workout with no match has no entry. An item can match overlapping workouts.
 */
export function matchMediaToWorkouts<Item extends MediaSummary>(
  workouts: Workout[],
  mediaItems: Item[],
): Map<string, Item[]> {
  const instantIndex = indexWindowsByDay(workouts, () => 0);
  let localTimeIndex: Map<number, MatchWindow[]> | undefined;
  const matches = new Map<string, Item[]>();
  for (const item of mediaItems) {
    const timeMs = item.localCaptureTime
      ? parseLocalTimeMs(item.localCaptureTime)
      : Date.parse(item.captureTime);
    const index = item.localCaptureTime
      ? (localTimeIndex ??= indexWindowsByDay(workouts, getUtcOffsetMinutes))
      : instantIndex;
    for (const window of index.get(Math.floor(timeMs / MS_PER_DAY)) ?? []) {
      if (timeMs >= window.startMs && timeMs <= window.endMs) {
        appendToGroup(matches, window.workoutId, item);
      }
    }
  }
  return matches;
}

/** As `matchMediaToWorkouts`, with each workout's own offsets applied to the returned items. */
export function matchMediaWithOffsets<Item extends MediaSummary>(
  workouts: Workout[],
  mediaItems: Item[],
  offsetsByWorkoutId: Record<string, ClockOffset[] | undefined>,
): Map<string, Item[]> {
  const unshiftedWorkouts = workouts.filter(workout => !offsetsByWorkoutId[workout.id]);
  const matches = matchMediaToWorkouts(unshiftedWorkouts, mediaItems);
  for (const workout of workouts) {
    const offsets = offsetsByWorkoutId[workout.id];
    if (offsets) {
      const shiftedItems = applyClockOffsets(mediaItems, offsets);
      matchMediaToWorkouts([workout], shiftedItems).forEach((items, id) => matches.set(id, items));
    }
  }
  return matches;
}

/** Returns shifted copies. The library's capture times are never changed. */
export function applyClockOffsets<Item extends MediaSummary>(
  mediaItems: Item[],
  offsets: ClockOffset[],
): Item[] {
  const offsetMsByAssetId = new Map(
    offsets.flatMap(({ assetIds, offsetS }) => assetIds.map(id => [id, offsetS * 1000] as const)),
  );
  return mediaItems.map(item => {
    const offsetMs = offsetMsByAssetId.get(item.assetId);
    if (!offsetMs) {
      return item;
    }
    const { captureTime, localCaptureTime } = item;
    return {
      ...item,
      captureTime: new Date(Date.parse(captureTime) + offsetMs).toISOString(),
      localCaptureTime:
        localCaptureTime &&
        new Date(parseLocalTimeMs(localCaptureTime) + offsetMs).toISOString().slice(0, 19),
    };
  });
}

/** The library range that holds every item that can match within `range`. */
export function getMediaQueryRange(range: TimeRange, offsets: ClockOffset[]): TimeRange {
  const maxOffsetS = offsets.reduce((max, { offsetS }) => Math.max(max, Math.abs(offsetS)), 0);
  return widenTimeRange(range, MATCH_MARGIN_MS + MAX_ZONE_DIFFERENCE_MS + maxOffsetS * 1000);
}

function indexWindowsByDay(
  workouts: Workout[],
  getShiftMinutes: (workout: Workout) => number,
): Map<number, MatchWindow[]> {
  const windowsByDay = new Map<number, MatchWindow[]>();
  for (const workout of workouts) {
    const shiftMs = getShiftMinutes(workout) * MS_PER_MINUTE;
    const startMs = Date.parse(workout.start) + shiftMs - MATCH_MARGIN_MS;
    const endMs = Date.parse(workout.end) + shiftMs + MATCH_MARGIN_MS;
    const window = { workoutId: workout.id, startMs, endMs };
    for (let day = Math.floor(startMs / MS_PER_DAY); day * MS_PER_DAY <= endMs; day++) {
      appendToGroup(windowsByDay, day, window);
    }
  }
  return windowsByDay;
}
