import type { FakeAsset } from '../dev/media/FakeAsset';
import type { HeartRateSample, RoutePoint, Workout } from '../src/domain/types';

const ROUTE_A_START_MS = Date.parse('2025-06-01T08:00:00Z');
const ROUTE_A_POINT_COUNT = 721;

/** `08:30:00` becomes that UTC time on Route A's date, 2025-06-01. */
export function toIsoTime(clockTime: string): string {
  return new Date(`2025-06-01T${clockTime}Z`).toISOString();
}

/** By default, the hike that Route A records. */
export function buildWorkout(overrides: Partial<Workout> = {}): Workout {
  return {
    id: 'workout-a',
    activityType: 'hiking',
    start: toIsoTime('08:00:00'),
    end: toIsoTime('10:00:00'),
    durationS: 7200,
    distanceM: 8006,
    energyKcal: 640,
    avgHr: 128,
    maxHr: 164,
    hasRoute: true,
    utcOffsetMinutes: 0,
    sourceName: 'Apple Watch',
    pauses: [],
    ...overrides,
  };
}

export function buildRoutePoint(overrides: Partial<RoutePoint> = {}): RoutePoint {
  return { t: toIsoTime('08:00:00'), lat: 10, lon: 20, altM: null, hAccM: 5, ...overrides };
}

/**
 * Route A: two hours due north from (10, 20), one point every 10 s, gaining 0.0006 degrees and
 * 3 m of altitude a minute. The latitude is 10.018 at 08:30, 10.054 at 09:30 and 10.072 at the end.
 */
export function buildRouteA(startMs = ROUTE_A_START_MS): RoutePoint[] {
  return Array.from({ length: ROUTE_A_POINT_COUNT }, (_, index) =>
    buildRoutePoint({
      t: new Date(startMs + index * 10_000).toISOString(),
      lat: 10 + index / 10_000,
      altM: 500 + index / 2,
    }),
  );
}

/** One sample every 10 s along Route A, rising from 100 to 160 bpm. */
export function buildHeartRateA(startMs = ROUTE_A_START_MS): HeartRateSample[] {
  return Array.from({ length: ROUTE_A_POINT_COUNT }, (_, index) => ({
    timeMs: startMs + index * 10_000,
    bpm: 100 + Math.round(index / 12),
  }));
}

/** By default, a local photo with no location, taken on Route A at 08:30. */
export function buildPhoto(overrides: Partial<FakeAsset> = {}): FakeAsset {
  return {
    assetId: 'photo-1',
    type: 'photo',
    captureTime: toIsoTime('08:30:00'),
    localCaptureTime: null,
    durationS: null,
    width: 4032,
    height: 3024,
    lat: null,
    lon: null,
    isCloudOnly: false,
    originalBytes: 3_200_000,
    cameraKey: '4032x3024',
    locationAccess: 'writable',
    locationRestriction: null,
    ...overrides,
  };
}

/** Its asset ID is `clockTime`, such as `08:30:00`. */
export function buildPhotoAt(clockTime: string, overrides: Partial<FakeAsset> = {}) {
  return buildPhoto({ assetId: clockTime, captureTime: toIsoTime(clockTime), ...overrides });
}

/** By default, a local one-minute 4K video with no location, started on Route A at 08:30. */
export function buildVideo(overrides: Partial<FakeAsset> = {}): FakeAsset {
  return buildPhoto({
    assetId: 'video-1',
    type: 'video',
    durationS: 60,
    width: 3840,
    height: 2160,
    originalBytes: 84_000_000,
    cameraKey: '3840x2160',
    ...overrides,
  });
}
