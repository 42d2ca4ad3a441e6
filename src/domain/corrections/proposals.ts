import { computeHaversineM, isValidCoordinate } from '../geo';
import { interpolatePosition, type EstimateReason } from '../route/position';
import type { RouteTrack } from '../route/track';
import { getCaptureTimeMs } from '../time';
import type { Coordinate, MediaItem, Workout } from '../types';

/** A location further than this from the route position is classified as `differs`. */
const MAX_AGREEING_DELTA_M = 50;

/** Tracks the write. The classification is separate and describes the item. */
export type CorrectionStatus = 'proposed' | 'selected' | 'applied' | 'failed' | 'skipped';

export type Classification = 'missing' | 'differs' | 'proposed' | 'outsideWorkout' | 'unavailable';

export interface CorrectionProposal {
  assetId: string;
  oldLat: number | null;
  oldLon: number | null;
  newLat: number;
  newLon: number;
  /** Null when the item has no location. */
  deltaM: number | null;
  status: CorrectionStatus;
  /** Null when the route position is certain. */
  estimateReason: EstimateReason | null;
}

/** Null for an absent, invalid or (0, 0) location. */
export function getUsableLocation(
  location: { lat: number | null; lon: number | null } | null,
): Coordinate | null {
  const { lat = null, lon = null } = location ?? {};
  return lat !== null && lon !== null && isValidCoordinate(lat, lon) ? { lat, lon } : null;
}

export function getOldLocation({ oldLat, oldLon }: CorrectionProposal): Coordinate | null {
  return getUsableLocation({ lat: oldLat, lon: oldLon });
}

export function getNewLocation({ newLat, newLon }: CorrectionProposal): Coordinate {
  return { lat: newLat, lon: newLon };
}

/** One proposal for each writable item captured during the workout, in input order. */
export function buildCorrectionProposals(
  workout: Workout,
  track: RouteTrack,
  mediaItems: MediaItem[],
): CorrectionProposal[] {
  return mediaItems
    .filter(item => item.locationAccess === 'writable' && isCapturedDuring(item, workout))
    .map(item => {
      const { lat, lon, estimateReason } = interpolatePosition(
        track,
        getCaptureTimeMs(item, workout),
      );
      const oldLocation = getUsableLocation(item);
      return {
        assetId: item.assetId,
        oldLat: oldLocation?.lat ?? null,
        oldLon: oldLocation?.lon ?? null,
        newLat: lat,
        newLon: lon,
        deltaM: oldLocation && computeHaversineM(oldLocation.lat, oldLocation.lon, lat, lon),
        status: 'proposed',
        estimateReason,
      };
    });
}

/** `proposal` is the item's result from `buildCorrectionProposals`, if it has one. */
export function classifyItem(
  item: MediaItem,
  workout: Workout,
  proposal: CorrectionProposal | null,
): Classification {
  if (!proposal) {
    return isCapturedDuring(item, workout) ? 'unavailable' : 'outsideWorkout';
  }
  if (proposal.deltaM === null) {
    return 'missing';
  }
  return proposal.deltaM > MAX_AGREEING_DELTA_M ? 'differs' : 'proposed';
}

/**
 * True when the item is classified as `missing` on any route of `workout`. The caller applies the
 * workout's clock offsets to `item` first.
 */
export function isMissingLocation(item: MediaItem, workout: Workout): boolean {
  return (
    item.locationAccess === 'writable' &&
    getUsableLocation(item) === null &&
    isCapturedDuring(item, workout)
  );
}

/** Both ends are inclusive. The matching margin does not count. */
function isCapturedDuring(item: MediaItem, workout: Workout): boolean {
  const timeMs = getCaptureTimeMs(item, workout);
  return timeMs >= Date.parse(workout.start) && timeMs <= Date.parse(workout.end);
}
