import type { AssetPayload, AssetSummaryPayload } from '../../native/specs/NativeMediaLibrary';
import type {
  Coordinate,
  LocationAccess,
  LocationRestriction,
  MediaItem,
  MediaSummary,
} from '../types';
import { isExcludedAsset } from './assetExclusion';
import { getCameraKey } from './cameraKey';
import { createCaptureTime, getAndroidCaptureTime, type CaptureTime } from './captureTime';
import { parseIso6709 } from './iso6709';
import type { PlatformName } from './platformName';

const LOCATION_ACCESS: Record<LocationRestriction, LocationAccess> = {
  permissionDenied: 'unreadable',
  unreadableFile: 'unreadable',
  unsupportedFormat: 'readOnly',
  sharedOrSynced: 'readOnly',
};

function getCaptureTime(payload: AssetSummaryPayload, platform: PlatformName): CaptureTime | null {
  if (platform === 'android') {
    return getAndroidCaptureTime(payload);
  }
  return payload.takenMs === null ? null : createCaptureTime(payload.takenMs);
}

export function convertLocation(
  payload: Pick<AssetPayload, 'lat' | 'lon' | 'iso6709Location'>,
): Coordinate | null {
  const { lat, lon, iso6709Location } = payload;
  if (iso6709Location) {
    return parseIso6709(iso6709Location);
  }
  // EXIF stores a fix that failed as 0/0, which reads as NaN.
  return lat !== null && lon !== null && Math.abs(lat) <= 90 && Math.abs(lon) <= 180
    ? { lat, lon }
    : null;
}

/** Null for an asset that cannot match a workout: an excluded one, or one with no capture time. */
export function convertAssetSummary(
  payload: AssetSummaryPayload,
  platform: PlatformName,
): MediaSummary | null {
  const captureTime = isExcludedAsset(payload) ? null : getCaptureTime(payload, platform);
  return (
    captureTime && {
      assetId: payload.assetId,
      type: payload.isVideo ? 'video' : 'photo',
      captureTime: captureTime.captureTime,
      localCaptureTime: captureTime.localCaptureTime,
      durationS: payload.isVideo ? payload.durationS : null,
      width: payload.width,
      height: payload.height,
    }
  );
}

export function convertAsset(payload: AssetPayload, platform: PlatformName): MediaItem | null {
  const summary = convertAssetSummary(payload.summary, platform);
  const location = convertLocation(payload);
  const locationRestriction = payload.locationRestriction as LocationRestriction | null;
  return (
    summary && {
      ...summary,
      lat: location?.lat ?? null,
      lon: location?.lon ?? null,
      isCloudOnly: platform === 'android' ? false : null,
      originalBytes: payload.bytes,
      cameraKey: getCameraKey(payload.cameraMake, payload.cameraModel, summary),
      locationAccess: locationRestriction ? LOCATION_ACCESS[locationRestriction] : 'writable',
      locationRestriction,
    }
  );
}
