import { appendToGroup } from '../collections';
import { MATCH_MARGIN_MS } from '../matching';
import { clampNumber } from '../math';
import { MS_PER_HOUR } from '../time';
import { buildTimeline, type TimelineEntry } from '../timeline';
import type { ClockOffset, MediaItem, Workout } from '../types';
import { getUsableLocation } from './proposals';

/** Covers a camera left in any other time zone. */
export const MAX_CLOCK_OFFSET_S = 26 * 3600;
/** Unlocated items this close to a workout suggest a wrong clock. */
const MAX_HINT_DISTANCE_MS = 3 * MS_PER_HOUR;

export interface Camera {
  cameraKey: string;
  /** In capture order, with the camera's own times. Never empty. */
  entries: TimelineEntry[];
  savedOffsetS: number;
}

export interface ClockHint {
  camera: Camera;
  /** The camera's unlocated items just outside the workout. */
  entries: TimelineEntry[];
}

/** Groups the items that some offset can match to `workout`, most matches first. */
export function groupByCamera(
  workout: Workout,
  mediaItems: MediaItem[],
  offsets: ClockOffset[],
): Camera[] {
  const measureDistanceMs = createDistanceMeter(workout);
  const offsetByAssetId = new Map(
    offsets.flatMap(({ assetIds, offsetS }) => assetIds.map(id => [id, offsetS] as const)),
  );
  const entriesByCamera = new Map<string, TimelineEntry[]>();
  for (const entry of buildTimeline(workout, mediaItems)) {
    if (measureDistanceMs(entry.timeMs) <= MAX_CLOCK_OFFSET_S * 1000) {
      appendToGroup(entriesByCamera, entry.item.cameraKey, entry);
    }
  }
  const cameras = Array.from(entriesByCamera, ([cameraKey, entries]) => ({
    cameraKey,
    entries,
    savedOffsetS: entries.map(({ item }) => offsetByAssetId.get(item.assetId)).find(Boolean) ?? 0,
  }));
  const countMatches = (camera: Camera): number => listMatches(workout, camera, 0).length;
  return cameras.sort((a, b) => countMatches(b) - countMatches(a));
}

/** The camera's entries that match `workout` once `offsetS` is added. Their times are unshifted. */
export function listMatches(workout: Workout, camera: Camera, offsetS: number): TimelineEntry[] {
  const measureDistanceMs = createDistanceMeter(workout);
  return camera.entries.filter(
    ({ timeMs }) => measureDistanceMs(timeMs + offsetS * 1000) <= MATCH_MARGIN_MS,
  );
}

export function listUnlocatedJustOutside(
  workout: Workout,
  entries: TimelineEntry[],
): TimelineEntry[] {
  const measureDistanceMs = createDistanceMeter(workout);
  return entries.filter(
    ({ item, timeMs }) =>
      item.locationAccess === 'writable' &&
      getUsableLocation(item) === null &&
      measureDistanceMs(timeMs) > MATCH_MARGIN_MS &&
      measureDistanceMs(timeMs) <= MAX_HINT_DISTANCE_MS,
  );
}

/**
 * Finds the camera with the most unlocated items just outside the workout. It ignores a camera
 * that has an offset, and one that located an item during the workout, whose clock is set by GPS
 * or a network.
 */
export function findClockHint(workout: Workout, cameras: Camera[]): ClockHint | null {
  const isLocatedDuring = ({ item, phase }: TimelineEntry): boolean =>
    phase === 'during' && getUsableLocation(item) !== null;
  const [hint] = cameras
    .filter(camera => camera.savedOffsetS === 0 && !camera.entries.some(isLocatedDuring))
    .map(camera => ({ camera, entries: listUnlocatedJustOutside(workout, camera.entries) }))
    .sort((a, b) => b.entries.length - a.entries.length);
  return hint && hint.entries.length > 0 ? hint : null;
}

/** The camera whose clock the user most likely wants to set. `cameras` is not empty. */
export function findDefaultCamera(workout: Workout, cameras: Camera[]): Camera {
  return (
    findClockHint(workout, cameras)?.camera ??
    cameras.find(camera => camera.savedOffsetS !== 0) ??
    cameras[0]
  );
}

/** The camera's entry that is nearest to the workout once `offsetS` is added. */
export function findNearestEntry(workout: Workout, camera: Camera, offsetS: number): TimelineEntry {
  const measureDistanceMs = createDistanceMeter(workout);
  const measureEntry = ({ timeMs }: TimelineEntry): number =>
    measureDistanceMs(timeMs + offsetS * 1000);
  return camera.entries.reduce((nearest, entry) =>
    measureEntry(entry) < measureEntry(nearest) ? entry : nearest,
  );
}

/** Whole seconds within the supported range. */
export function clampClockOffset(offsetS: number): number {
  return clampNumber(Math.round(offsetS), -MAX_CLOCK_OFFSET_S, MAX_CLOCK_OFFSET_S);
}

/** Returns `offsets` with `offsetS` for the camera's items, and every other item's unchanged. */
export function replaceCameraOffset(
  offsets: ClockOffset[],
  workoutId: string,
  camera: Camera,
  offsetS: number,
): ClockOffset[] {
  const assetIds = camera.entries.map(({ item }) => item.assetId);
  const cameraAssetIds = new Set(assetIds);
  return offsets
    .map(offset => ({ ...offset, assetIds: offset.assetIds.filter(id => !cameraAssetIds.has(id)) }))
    .concat({ workoutId, assetIds, offsetS })
    .filter(offset => offset.offsetS !== 0 && offset.assetIds.length > 0);
}

/** Returns a function from a time to its distance from the workout, which is 0 during it. */
function createDistanceMeter(workout: Workout): (timeMs: number) => number {
  const startMs = Date.parse(workout.start);
  const endMs = Date.parse(workout.end);
  return timeMs => Math.max(startMs - timeMs, timeMs - endMs, 0);
}
