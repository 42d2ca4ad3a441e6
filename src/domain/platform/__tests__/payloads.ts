import type { RoutePayload, WorkoutPayload } from '../../../native/specs/NativeHealthSource';
import type { AssetPayload, AssetSummaryPayload } from '../../../native/specs/NativeMediaLibrary';

/** A UTC time on 2025-06-01. */
export const getTimeMs = (clockTime: string) => Date.parse(`2025-06-01T${clockTime}Z`);

/** A Health Connect run from 08:00 to 10:00. */
export const createWorkoutPayload = (overrides: Partial<WorkoutPayload> = {}): WorkoutPayload => ({
  id: 'workout-1',
  activityCode: 56,
  startMs: getTimeMs('08:00:00'),
  endMs: getTimeMs('10:00:00'),
  durationS: null,
  totals: null,
  hasRoute: true,
  utcOffsetMinutes: 120,
  sourceName: 'Fitbit',
  pauseEvents: [],
  ...overrides,
});

/** From 08:00 to 10:00, one point every 10 s, gaining 0.0006 degrees of latitude a minute. */
export function createRoutePayload(overrides: Partial<RoutePayload> = {}): RoutePayload {
  const indexes = Array.from({ length: 721 }, (_, index) => index);
  return {
    status: 'available',
    timesMs: indexes.map(index => getTimeMs('08:00:00') + index * 10000),
    latitudes: indexes.map(index => 10 + index * 0.0001),
    longitudes: indexes.map(() => 20),
    altitudesM: indexes.map(() => 100),
    horizontalAccuraciesM: indexes.map(() => 5),
    verticalAccuraciesM: indexes.map(() => 3),
    ...overrides,
  };
}

/** A photo taken at 08:30. */
export const createSummaryPayload = (
  overrides: Partial<AssetSummaryPayload> = {},
): AssetSummaryPayload => ({
  assetId: 'asset-1',
  isVideo: false,
  takenMs: getTimeMs('08:30:00'),
  exifDateTime: null,
  exifOffset: null,
  durationS: null,
  width: 3024,
  height: 4032,
  fileName: 'IMG_0001.jpg',
  relativePath: null,
  isScreenshot: false,
  ...overrides,
});

export const createAssetPayload = (overrides: Partial<AssetPayload> = {}): AssetPayload => ({
  summary: createSummaryPayload(),
  lat: null,
  lon: null,
  iso6709Location: null,
  bytes: null,
  cameraMake: null,
  cameraModel: null,
  locationRestriction: null,
  ...overrides,
});
