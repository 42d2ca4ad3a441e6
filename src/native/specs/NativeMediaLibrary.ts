import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type MediaStatusPayload = {
  /** A `MediaAccess` value. */
  access: string;
  canReadLocations: boolean;
};

export type AssetSummaryPayload = {
  assetId: string;
  isVideo: boolean;
  /** `PHAsset.creationDate` or `DATE_TAKEN`. */
  takenMs: number | null;
  /** Android only. In a summary, set only when `takenMs` is null. `YYYY:MM:DD HH:mm:ss`. */
  exifDateTime: string | null;
  /** Android only, beside `exifDateTime`. For example `+02:00`. */
  exifOffset: string | null;
  durationS: number | null;
  /** Upright. */
  width: number;
  height: number;
  /** Always set on Android. On iOS it can be null in a summary that is not an export. */
  fileName: string | null;
  /** Android only. */
  relativePath: string | null;
  /** iOS only: the `photoScreenshot` or `videoScreenRecording` subtype. */
  isScreenshot: boolean;
};

export type AssetPayload = {
  summary: AssetSummaryPayload;
  lat: number | null;
  lon: number | null;
  /** Android videos: the ISO 6709 string, in place of `lat` and `lon`. */
  iso6709Location: string | null;
  bytes: number | null;
  cameraMake: string | null;
  cameraModel: string | null;
  /** A `LocationRestriction` value, or null when the location is writable. */
  locationRestriction: string | null;
};

export type PreviewPayload = { imageUri: string; videoUri: string | null };

export type OriginalInfoPayload = {
  isCloudOnly: boolean;
  bytes: number | null;
  /** A `MediaCodec` value. */
  codec: string | null;
  frameRate: number | null;
  isHdr: boolean;
  isSlowMotion: boolean;
  isLivePhoto: boolean;
};

export type LocationPayload = {
  assetId: string;
  lat: number | null;
  lon: number | null;
  iso6709Location: string | null;
  /** Null exactly when `errorCode` is set. */
  snapshot: string | null;
  errorCode: string | null;
};

export type FailurePayload = { assetId: string; errorCode: string };

export type WritePayload = { isCancelled: boolean; failures: FailurePayload[] };

export type AlbumPayload = {
  albumId: string;
  title: string;
  itemCount: number;
  coverAssetId: string | null;
};

export type DownloadProgressPayload = { requestId: string; fraction: number };

export interface Spec extends TurboModule {
  getStatus(): Promise<MediaStatusPayload>;
  requestAccess(): Promise<MediaStatusPayload>;
  manageSelection(): Promise<void>;
  /** On Android the result also has the photos with no `DATE_TAKEN` and an EXIF time near the range. */
  listAssets(startMs: number, endMs: number): Promise<AssetSummaryPayload[]>;
  /** iOS leaves `cameraMake` and `cameraModel` null unless `includeCamera` is set. */
  getAssets(assetIds: string[], includeCamera: boolean): Promise<AssetPayload[]>;
  getThumbnail(assetId: string, sizePx: number): Promise<string>;
  getPreview(assetId: string, allowNetwork: boolean): Promise<PreviewPayload>;
  getOriginalInfo(assetId: string): Promise<OriginalInfoPayload>;
  /** Resolves with a `file://` or `content://` URI, or with null after `cancelRequest`. */
  requestOriginal(
    requestId: string,
    assetId: string,
    allowNetwork: boolean,
  ): Promise<string | null>;
  cancelRequest(requestId: string): void;
  readLocations(assetIds: string[]): Promise<LocationPayload[]>;
  /** Resolves with false when the user declines. */
  requestWriteAccess(assetIds: string[]): Promise<boolean>;
  writeLocations(
    assetIds: string[],
    latitudes: number[],
    longitudes: number[],
  ): Promise<WritePayload>;
  restoreLocations(assetIds: string[], snapshots: string[]): Promise<WritePayload>;
  listInterruptedWrites(): Promise<string[]>;
  recoverInterruptedWrites(): Promise<WritePayload>;
  listAlbums(): Promise<AlbumPayload[]>;
  createAlbum(title: string): Promise<AlbumPayload>;
  addToAlbum(albumId: string, assetIds: string[]): Promise<void>;
  /** Resolves with the new asset ID, or with null when `cancelRequest` prevented the save. */
  saveOutput(
    requestId: string,
    uri: string,
    isVideo: boolean,
    captureTimeMs: number,
    albumId: string | null,
  ): Promise<string | null>;
  readonly onChange: CodegenTypes.EventEmitter<void>;
  readonly onDownloadProgress: CodegenTypes.EventEmitter<DownloadProgressPayload>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('PacepinMediaLibrary');
