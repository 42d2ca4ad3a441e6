import type { IsoDateTime, MediaItem, MediaSummary } from '../../src/domain/types';
import type { OriginalInfo } from '../../src/services/MediaLibrary';

export interface AssetFiles {
  thumbnailUri: string;
  imageUri: string;
  videoUri: string | null;
}

/** A library item as the platform stores it. Any `MediaItem` is a valid value. */
export interface FakeAsset extends MediaItem {
  /** Defaults to `file:///library/` URIs that do not exist. */
  files?: AssetFiles;
  /** Overrides fields of the `getOriginalInfo` result. */
  originalInfo?: Partial<OriginalInfo>;
  /** False for a cloud video whose preview needs the network. */
  hasCachedPreview?: boolean;
  /** Part of the location snapshot. A write clears it and a restore brings it back. */
  altitudeM?: number | null;
  /** An inexact time that only `listAssets` reports, as MediaStore can. */
  summaryCaptureTime?: IsoDateTime;
}

/** A read-only source of assets, which can generate them on demand. */
export interface AssetCatalog {
  findAsset(assetId: string): FakeAsset | undefined;
  /** Both bounds are inclusive. */
  listSummaries(startMs: number, endMs: number): MediaSummary[];
}

export function createArrayCatalog(assets: FakeAsset[]): AssetCatalog {
  const assetsById = new Map(assets.map(asset => [asset.assetId, asset]));
  const timesMs = assets.map(asset => Date.parse(asset.summaryCaptureTime ?? asset.captureTime));
  return {
    findAsset: assetId => assetsById.get(assetId),
    listSummaries: (startMs, endMs) =>
      assets
        .filter((_, index) => timesMs[index] >= startMs && timesMs[index] <= endMs)
        .map(toMediaSummary),
  };
}

export function getAssetFiles({ assetId, type, files }: FakeAsset): AssetFiles {
  return (
    files ?? {
      thumbnailUri: `file:///library/${assetId}-thumbnail.jpg`,
      imageUri: `file:///library/${assetId}.jpg`,
      videoUri: type === 'video' ? `file:///library/${assetId}.mp4` : null,
    }
  );
}

function toMediaSummary(asset: FakeAsset): MediaSummary {
  const { assetId, type, localCaptureTime, durationS, width, height } = asset;
  const captureTime = asset.summaryCaptureTime ?? asset.captureTime;
  return { assetId, type, captureTime, localCaptureTime, durationS, width, height };
}

/** Cloud state and size stay null, as on a phone, until `getOriginalInfo` probes the item. */
export function toMediaItem(asset: FakeAsset): MediaItem {
  const isReadable = asset.locationAccess !== 'unreadable';
  return {
    ...toMediaSummary(asset),
    captureTime: asset.captureTime,
    lat: isReadable ? asset.lat : null,
    lon: isReadable ? asset.lon : null,
    isCloudOnly: null,
    originalBytes: null,
    cameraKey: asset.cameraKey,
    locationAccess: asset.locationAccess,
    locationRestriction: asset.locationRestriction,
  };
}

export function toOriginalInfo(asset: FakeAsset): OriginalInfo {
  const isVideo = asset.type === 'video';
  const isCloudOnly = asset.isCloudOnly ?? false;
  const videoCodec = isCloudOnly ? null : 'h264';
  return {
    isCloudOnly,
    bytes: asset.originalBytes,
    codec: isVideo ? videoCodec : 'jpeg',
    frameRate: isVideo && !isCloudOnly ? 30 : null,
    isHdr: false,
    isSlowMotion: false,
    isLivePhoto: false,
    ...asset.originalInfo,
  };
}
