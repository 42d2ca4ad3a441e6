import { formatInteger } from '../format/quantities';
import { formatCount } from '../format/text';
import { getMediaQueryRange } from '../matching';
import { getCaptureTimeMs } from '../time';
import type { ClockOffset, MediaSummary, TimeRange, Workout } from '../types';

/** What a list needs to know about a set of one workout's items. */
export interface MediaTally {
  /** Sorted. */
  assetIds: string[];
  videoIds: string[];
  /** The item captured nearest to the middle of the workout. Null when there are no items. */
  coverAssetId: string | null;
}

export interface MediaCounts {
  photoCount: number;
  videoCount: number;
}

export function tallyMedia(workout: Workout, items: MediaSummary[]): MediaTally {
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
  return {
    assetIds: sortedItems.map(item => item.assetId),
    videoIds: sortedItems.filter(item => item.type === 'video').map(item => item.assetId),
    coverAssetId,
  };
}

export function areTalliesEqual(a: MediaTally, b: MediaTally): boolean {
  return (
    a.coverAssetId === b.coverAssetId &&
    a.assetIds.length === b.assetIds.length &&
    a.assetIds.every((assetId, index) => assetId === b.assetIds[index])
  );
}

/** An item that overlapping workouts share counts once. */
export function countDistinctMedia(tallies: MediaTally[]): MediaCounts {
  const itemCount = new Set(tallies.flatMap(tally => tally.assetIds)).size;
  const videoCount = new Set(tallies.flatMap(tally => tally.videoIds)).size;
  return { photoCount: itemCount - videoCount, videoCount };
}

/** "3 photos", "1 video", or "4 photos and videos". */
export function formatMediaCounts({ photoCount, videoCount }: MediaCounts): string {
  if (photoCount > 0 && videoCount > 0) {
    return `${formatInteger(photoCount + videoCount)} photos and videos`;
  }
  return videoCount > 0 ? formatCount(videoCount, 'video') : formatCount(photoCount, 'photo');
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
export function formatPlaceableCount(counts: MediaCounts): string {
  const { photoCount, videoCount } = counts;
  const isMixed = photoCount > 0 && videoCount > 0;
  return `${
    isMixed ? formatCount(photoCount + videoCount, 'shot') : formatMediaCounts(counts)
  } to place`;
}
