import { formatQuantity, formatSeparation } from '../format/quantities';
import type { EstimateReason } from '../route/position';
import type { TimelineEntry } from '../timeline';
import type { LocationRestriction, MediaItem, MediaType, UnitSystem, Workout } from '../types';

const RESTRICTION_DESCRIPTIONS: Record<LocationRestriction, string> = {
  permissionDenied: 'Allow Pacepin to see photo locations to fix this one',
  unreadableFile: 'This file’s location can’t be read, so it’s left as it is',
  unsupportedFormat: 'This format can’t be changed safely. JPEG, PNG, WebP and most MP4 files can',
  sharedOrSynced: 'Shared or synced. Save a copy to your library to fix it',
};

/** "1 h 3 min 20 s", without the parts that are zero. The sign is dropped. */
function formatTimeSpan(spanS: number): string {
  const totalS = Math.round(Math.abs(spanS));
  const parts = [
    [Math.floor(totalS / 3600), 'h'],
    [Math.floor(totalS / 60) % 60, 'min'],
    [totalS % 60, 's'],
  ].filter(([count]) => count !== 0);
  return parts.length > 0 ? parts.flat().join(' ') : '0 s';
}

/** As `formatTimeSpan`, rounded to minutes from one minute up. */
function formatApproximateSpan(spanS: number): string {
  return formatTimeSpan(Math.abs(spanS) < 60 ? spanS : Math.round(spanS / 60) * 60);
}

export function describeEstimate(
  reason: EstimateReason,
  type: MediaType,
  unitSystem: UnitSystem,
): string {
  switch (reason.kind) {
    case 'accuracy': {
      const accuracy = formatQuantity(formatSeparation(reason.accuracyM, unitSystem));
      return `Weak GPS here, accurate to about ${accuracy}`;
    }
    case 'gap':
      return `No GPS for ${formatApproximateSpan(reason.gapS)} around this ${type}`;
    case 'beforeRoute':
      return `Taken ${formatApproximateSpan(reason.gapS)} before GPS started`;
    case 'afterRoute':
      return `Taken ${formatApproximateSpan(reason.gapS)} after GPS stopped`;
  }
}

/** For an entry whose phase is `before` or `after`. */
export function describeOutsideTime({ timeMs, phase }: TimelineEntry, workout: Workout): string {
  const isBefore = phase === 'before';
  const spanS = Math.abs(timeMs - Date.parse(isBefore ? workout.start : workout.end)) / 1000;
  const span = formatApproximateSpan(Math.max(spanS, 1));
  return `Taken ${span} ${isBefore ? 'before you started' : 'after you finished'}`;
}

/** The reason, and any remedy, for an item that is not writable. */
export function describeRestriction({ locationRestriction }: MediaItem): string {
  return RESTRICTION_DESCRIPTIONS[locationRestriction ?? 'unreadableFile'];
}

/** A negative offset corrects a clock that was fast. */
export function describeClockOffset(offsetS: number): string {
  if (offsetS === 0) {
    return 'On time';
  }
  return `${formatTimeSpan(offsetS)} ${offsetS < 0 ? 'fast' : 'slow'}`;
}

/** The make and model, or "4032 × 3024 camera" where only the pixel size is known. */
export function formatCameraName(cameraKey: string): string {
  return cameraKey.replace(/^(\d+)x(\d+)$/, '$1 × $2 camera');
}
