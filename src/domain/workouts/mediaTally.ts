import { formatCount, formatMediaCount } from '../format/text';
import { getMediaQueryRange } from '../matching';
import { getCaptureTimeMs } from '../time';
import type { ClockOffset, MediaSummary, TimeRange, Workout } from '../types';

export type TallyItem = Pick<MediaSummary, 'assetId' | 'type'>;

/** What a list needs to know about a set of one workout's items. */
export interface MediaTally {
  /** Sorted by ID. */
  items: TallyItem[];
  /** The item captured nearest to the middle of the workout. Null when there are no items. */
  coverAssetId: string | null;
}

export function buildMediaTally(workout: Workout, items: MediaSummary[]): MediaTally {
  const middleMs = (Date.parse(workout.start) + Date.parse(workout.end)) / 2;
  const sortedItems = [...items].sort((a, b) => (a.assetId < b.assetId ? -1 : 1));
  let coverAssetId: string | null = null;
  let coverDistanceMs = Infinity;
  for (const item of sortedItems) {
    const distanceMs = Math.abs(getCaptureTimeMs(item, workout) - middleMs);
    if (distanceMs < coverDistanceMs) {
      coverAssetId = item.assetId;
      coverDistanceMs = distanceMs;
    }
  }
  return { items: sortedItems.map(({ assetId, type }) => ({ assetId, type })), coverAssetId };
}

export function areTalliesEqual(a: MediaTally, b: MediaTally): boolean {
  return (
    a.coverAssetId === b.coverAssetId &&
    a.items.length === b.items.length &&
    a.items.every(({ assetId }, index) => assetId === b.items[index].assetId)
  );
}

/** An item that overlapping workouts share is listed once. */
export function listDistinctItems(tallies: MediaTally[]): TallyItem[] {
  const itemsById = new Map<string, TallyItem>();
  tallies.forEach(({ items }) => items.forEach(item => itemsById.set(item.assetId, item)));
  return Array.from(itemsById.values());
}

/** One library range that holds every item that can match `workouts` (at least one). */
export function getBatchQueryRange(workouts: Workout[], offsets: ClockOffset[]): TimeRange {
  const startMs = workouts.reduce((min, { start }) => Math.min(min, Date.parse(start)), Infinity);
  const endMs = workouts.reduce((max, { end }) => Math.max(max, Date.parse(end)), -Infinity);
  return getMediaQueryRange(
    { start: new Date(startMs).toISOString(), end: new Date(endMs).toISOString() },
    offsets,
  );
}

/** "23 photos to place". A mix is counted as "shots", which fits on one line. */
export function formatMissingCount(items: TallyItem[]): string {
  const isMixed = items.some(item => item.type !== items[0].type);
  return `${isMixed ? formatCount(items.length, 'shot') : formatMediaCount(items)} to place`;
}
