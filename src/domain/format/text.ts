import type { Coordinate, MediaSummary, MediaType } from '../types';
import { formatInteger } from './quantities';

/** "1 workout", "1,200 workouts". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** "3 photos", "1 video", or "4 photos and videos". */
export function formatMediaCount(items: Pick<MediaSummary, 'type'>[]): string {
  const hasVideo = items.some(item => item.type === 'video');
  const hasPhoto = items.some(item => item.type === 'photo');
  if (hasVideo && hasPhoto) {
    return `${formatInteger(items.length)} photos and videos`;
  }
  return formatCount(items.length, hasVideo ? 'video' : 'photo');
}

/** "Photo at 10:31". */
export function formatItemName(type: MediaType, time: string): string {
  return `${type === 'video' ? 'Video' : 'Photo'} at ${time}`;
}

export function formatCoordinate({ lat, lon }: Coordinate): string {
  return `${lat.toFixed(4)}, ${lon.toFixed(4)}`.replace(/-/g, '−');
}

/** Decimal units, as both platforms' storage settings use. */
export function formatBytes(bytes: number): string {
  if (bytes < 999_500) {
    return `${Math.max(Math.round(bytes / 1e3), 1)} KB`;
  }
  if (bytes < 999_500_000) {
    return `${(bytes / 1e6).toFixed(bytes < 9_950_000 ? 1 : 0)} MB`;
  }
  return `${(bytes / 1e9).toFixed(1)} GB`;
}
