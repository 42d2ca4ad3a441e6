import type {
  Coordinate,
  IsoDateTime,
  MediaItem,
  MediaSummary,
  MediaType,
  TimeRange,
} from '../domain/types';
import type { ServiceErrorCode } from './ServiceError';
import type { Cancelled, TaskOptions, Unsubscribe } from './types';

export type MediaAccess = 'notRequested' | 'denied' | 'limited' | 'full';

export interface MediaStatus {
  access: MediaAccess;
  /** False on Android without the media-location permission. */
  canReadLocations: boolean;
}

export interface MediaCapabilities {
  hasCloudOriginals: boolean;
  /**
   * True on Android: an album is a directory, is not listed until an export is saved in it, and
   * cannot take existing items.
   */
  areAlbumsDirectories: boolean;
  /** False on Android, where only `getAssets` reads the file's own capture time. */
  areSummaryTimesExact: boolean;
  /** The item count to pass to one `writeLocation` or `restoreLocations` call. */
  writeChunkSize: number;
}

export interface MediaPreview {
  /** An upright, screen-sized image. For a video, its poster frame. */
  imageUri: string;
  /** Null for a photo, and for a cloud video with no cached preview when the network is not used. */
  videoUri: string | null;
}

export type MediaCodec = 'jpeg' | 'heic' | 'h264' | 'hevc' | 'other';

export interface OriginalInfo {
  isCloudOnly: boolean;
  /** Null when the platform does not reveal the size before a download. */
  bytes: number | null;
  /** Null until a cloud video is downloaded. */
  codec: MediaCodec | null;
  frameRate: number | null;
  isHdr: boolean;
  isSlowMotion: boolean;
  isLivePhoto: boolean;
}

export type OriginalResult = { status: 'ready'; uri: string } | Cancelled;

export interface AssetFailure {
  status: 'failed';
  assetId: string;
  errorCode: ServiceErrorCode;
}

export interface LocationReading {
  status: 'read';
  assetId: string;
  location: Coordinate | null;
  /** The whole stored location, including its absence. Opaque; input for `restoreLocations`. */
  snapshot: string;
}

export interface LocationWrite extends Coordinate {
  assetId: string;
}

export interface LocationRestore {
  assetId: string;
  snapshot: string;
}

/** Items that are not in `failures` were written. After `Cancelled`, none was. */
export type WriteResult = { status: 'completed'; failures: AssetFailure[] } | Cancelled;

export interface Album {
  albumId: string;
  title: string;
  itemCount: number;
  coverAssetId: string | null;
}

export interface OutputMetadata {
  type: MediaType;
  captureTime: IsoDateTime;
  albumId: string | null;
}

export type SaveResult = { status: 'saved'; assetId: string } | Cancelled;

export interface MediaLibrary {
  readonly capabilities: MediaCapabilities;
  getStatus(): Promise<MediaStatus>;
  /** Also requests the media-location permission on Android. */
  requestAccess(): Promise<MediaStatus>;
  /** Shows the system's picker for limited access. */
  manageSelection(): Promise<void>;
  openSettings(): Promise<void>;

  /**
   * One query, in no particular order, without screenshots and Pacepin's exports. An item with a
   * `localCaptureTime` can be 26 hours from its true instant, so callers widen `range`.
   */
  listAssets(range: TimeRange): Promise<MediaSummary[]>;
  /**
   * Reads each file on Android. Deleted items are omitted. A caller that uses `cameraKey` sets
   * `includeCamera`, which reads each local file on iOS too; otherwise the key can be the pixel size.
   */
  getAssets(assetIds: string[], options?: { includeCamera: boolean }): Promise<MediaItem[]>;
  /** Resolves with the URI of a cached image whose short edge is about `sizePx`. */
  getThumbnail(assetId: string, sizePx: number): Promise<string>;
  getPreview(assetId: string, options: { allowNetwork: boolean }): Promise<MediaPreview>;
  /** Never uses the network. */
  getOriginalInfo(assetId: string): Promise<OriginalInfo>;
  /**
   * Rejects with `offline` for a cloud item unless `allowNetwork` is set. The caller passes the URI
   * to `FileStorage.releaseFile`.
   */
  requestOriginal(
    assetId: string,
    options: TaskOptions & { allowNetwork: boolean },
  ): Promise<OriginalResult>;

  /** One result per ID, in the order of `assetIds`. */
  readLocations(assetIds: string[]): Promise<(LocationReading | AssetFailure)[]>;
  /** Call once for a whole batch, before writing. Android shows a system prompt. */
  requestWriteAccess(assetIds: string[]): Promise<{ status: 'granted' } | Cancelled>;
  /** Formats round coordinates: MP4 to 0.0001 degrees. */
  writeLocation(writes: LocationWrite[]): Promise<WriteResult>;
  restoreLocations(restores: LocationRestore[]): Promise<WriteResult>;
  /** IDs of files whose replacement was interrupted and that need their backup. Empty on iOS. */
  listInterruptedWrites(): Promise<string[]>;
  /** Restores those files from their backups. Android shows a system prompt. */
  recoverInterruptedWrites(): Promise<WriteResult>;

  listAlbums(): Promise<Album[]>;
  createAlbum(title: string): Promise<Album>;
  addToAlbum(albumId: string, assetIds: string[]): Promise<void>;
  /**
   * Copies the file into the library under its own file name. An abort that arrives after the
   * library has committed the item has no effect.
   */
  saveOutput(uri: string, metadata: OutputMetadata, signal: AbortSignal): Promise<SaveResult>;

  /** Calls `listener`, debounced, after the library changed. */
  subscribe(listener: () => void): Unsubscribe;
}
