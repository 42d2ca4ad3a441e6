import type { MediaItem, MediaSummary, TimeRange } from '../src/domain/types';
import type {
  Album,
  AssetFailure,
  LocationReading,
  LocationRestore,
  LocationWrite,
  MediaCapabilities,
  MediaLibrary,
  MediaPreview,
  MediaStatus,
  OriginalInfo,
  OriginalResult,
  OutputMetadata,
  SaveResult,
  WriteResult,
} from '../src/services/MediaLibrary';
import { ServiceError } from '../src/services/ServiceError';
import type { Cancelled, TaskOptions, Unsubscribe } from '../src/services/types';
import type { FakeFile, FakeFileStorage } from './fileStorage.fake';
import { AlbumStore, type FakeAlbum } from './media/AlbumStore';
import { AssetStore } from './media/AssetStore';
import { getAssetFiles, toMediaItem, toOriginalInfo, type AssetCatalog } from './media/FakeAsset';
import { LocationStore } from './media/LocationStore';
import type { FakeNetworkMonitor } from './networkMonitor.fake';
import { FakeService, type FakePlatform } from './support/FakeService';
import { simulateProgress } from './support/timing';

const MAX_THUMBNAIL_SIZE_PX = 400;

export interface SavedOutput extends FakeFile, OutputMetadata {
  assetId: string;
  /** A copy that stays readable after the temporary file is released. */
  uri: string;
}

export class FakeMediaLibrary extends FakeService<MediaLibrary> implements MediaLibrary {
  readonly capabilities: MediaCapabilities;
  readonly assets: AssetStore;
  readonly locations: LocationStore;
  readonly albums: AlbumStore;
  readonly savedOutputs: SavedOutput[] = [];
  /** The ID of each cloud original whose download started. */
  readonly downloadedAssetIds: string[] = [];

  /** The user's answer to `requestAccess`. */
  promptAnswer: MediaStatus = { access: 'full', canReadLocations: true };
  /** The items that the user adds in `manageSelection`. */
  pickerAssetIds: string[] = [];
  downloadDurationMs = 0;

  constructor(
    private readonly platform: FakePlatform,
    data: { catalog: AssetCatalog; albums: FakeAlbum[] },
    private readonly fileStorage: FakeFileStorage,
    private readonly networkMonitor: FakeNetworkMonitor,
  ) {
    super();
    const isIos = platform === 'ios';
    this.capabilities = {
      hasCloudOriginals: isIos,
      areAlbumsDirectories: !isIos,
      areSummaryTimesExact: isIos,
      writeChunkSize: isIos ? 200 : 10,
    };
    this.assets = new AssetStore(data.catalog);
    this.locations = new LocationStore(platform, this.assets);
    this.albums = new AlbumStore(platform, this.assets, data.albums);
  }

  async getStatus(): Promise<MediaStatus> {
    await this.simulateCall('getStatus');
    return { access: this.assets.access, canReadLocations: this.assets.canReadLocations };
  }

  /** iOS prompts once. Android prompts again for anything that is not granted. */
  async requestAccess(): Promise<MediaStatus> {
    await this.simulateCall('requestAccess');
    if (this.assets.access === 'notRequested' || this.platform === 'android') {
      this.assets.access = this.promptAnswer.access;
      this.assets.canReadLocations = this.promptAnswer.canReadLocations;
    }
    return { access: this.assets.access, canReadLocations: this.assets.canReadLocations };
  }

  async manageSelection(): Promise<void> {
    await this.simulateCall('manageSelection');
    this.pickerAssetIds.forEach(assetId => this.assets.selectedAssetIds.add(assetId));
    this.assets.changes.emit();
  }

  async openSettings(): Promise<void> {
    await this.simulateCall('openSettings');
  }

  async listAssets(range: TimeRange): Promise<MediaSummary[]> {
    await this.simulateCall('listAssets', [range]);
    return this.assets.listVisibleSummaries(Date.parse(range.start), Date.parse(range.end));
  }

  async getAssets(assetIds: string[]): Promise<MediaItem[]> {
    await this.simulateCall('getAssets', [assetIds]);
    return assetIds.flatMap(id => this.assets.findVisibleAsset(id) ?? []).map(toMediaItem);
  }

  async getThumbnail(assetId: string, sizePx: number): Promise<string> {
    await this.simulateCall('getThumbnail', [assetId, sizePx]);
    const output = this.savedOutputs.find(savedOutput => savedOutput.assetId === assetId);
    if (output) {
      return output.uri;
    }
    const files = getAssetFiles(this.assets.requireVisibleAsset(assetId));
    return sizePx > MAX_THUMBNAIL_SIZE_PX ? files.imageUri : files.thumbnailUri;
  }

  async getPreview(assetId: string, options: { allowNetwork: boolean }): Promise<MediaPreview> {
    await this.simulateCall('getPreview', [assetId, options]);
    const asset = this.assets.requireVisibleAsset(assetId);
    const { imageUri, videoUri } = getAssetFiles(asset);
    const isPlayable = (asset.hasCachedPreview ?? true) || this.canDownload(options.allowNetwork);
    return { imageUri, videoUri: isPlayable ? videoUri : null };
  }

  async getOriginalInfo(assetId: string): Promise<OriginalInfo> {
    await this.simulateCall('getOriginalInfo', [assetId]);
    return toOriginalInfo(this.assets.requireVisibleAsset(assetId));
  }

  async requestOriginal(
    assetId: string,
    options: TaskOptions & { allowNetwork: boolean },
  ): Promise<OriginalResult> {
    const { allowNetwork, signal } = options;
    await this.simulateCall('requestOriginal', [assetId, { allowNetwork }], signal);
    const asset = this.assets.requireVisibleAsset(assetId);
    if (asset.isCloudOnly && !signal.aborted) {
      this.assertDownloadable(assetId, allowNetwork);
      this.downloadedAssetIds.push(assetId);
      await simulateProgress(this.downloadDurationMs, options);
      this.assertDownloadable(assetId, allowNetwork);
    }
    const { imageUri, videoUri } = getAssetFiles(asset);
    return signal.aborted
      ? { status: 'cancelled' }
      : { status: 'ready', uri: this.fileStorage.createCopy(videoUri ?? imageUri) };
  }

  async readLocations(assetIds: string[]): Promise<(LocationReading | AssetFailure)[]> {
    await this.simulateCall('readLocations', [assetIds]);
    return assetIds.map(assetId => this.locations.readLocation(assetId));
  }

  async requestWriteAccess(assetIds: string[]): Promise<{ status: 'granted' } | Cancelled> {
    await this.simulateCall('requestWriteAccess', [assetIds]);
    return this.locations.requestWriteAccess(assetIds);
  }

  async writeLocation(writes: LocationWrite[]): Promise<WriteResult> {
    await this.simulateCall('writeLocation', [writes]);
    return this.locations.writeLocations(writes);
  }

  async restoreLocations(restores: LocationRestore[]): Promise<WriteResult> {
    await this.simulateCall('restoreLocations', [restores]);
    return this.locations.restoreLocations(restores);
  }

  async listInterruptedWrites(): Promise<string[]> {
    await this.simulateCall('listInterruptedWrites');
    return [...this.locations.interruptedAssetIds];
  }

  async recoverInterruptedWrites(): Promise<WriteResult> {
    await this.simulateCall('recoverInterruptedWrites');
    return this.locations.recoverInterruptedWrites();
  }

  async listAlbums(): Promise<Album[]> {
    await this.simulateCall('listAlbums');
    return this.albums.listAlbums();
  }

  async createAlbum(title: string): Promise<Album> {
    await this.simulateCall('createAlbum', [title]);
    return this.albums.createAlbum(title);
  }

  async addToAlbum(albumId: string, assetIds: string[]): Promise<void> {
    await this.simulateCall('addToAlbum', [albumId, assetIds]);
    this.albums.addExistingAssets(albumId, assetIds);
  }

  async saveOutput(
    uri: string,
    metadata: OutputMetadata,
    signal: AbortSignal,
  ): Promise<SaveResult> {
    await this.simulateCall('saveOutput', [uri, metadata], signal);
    if (signal.aborted) {
      return { status: 'cancelled' };
    }
    this.assets.assertAccess();
    const file = this.fileStorage.readFile(uri);
    const assetId = `output-${this.savedOutputs.length + 1}`;
    const savedUri = this.fileStorage.uriRegistry.createUri(file);
    this.savedOutputs.push({ ...file, ...metadata, assetId, uri: savedUri });
    if (metadata.albumId) {
      this.albums.insertAssets(metadata.albumId, [assetId]);
    }
    this.assets.changes.emit();
    return { status: 'saved', assetId };
  }

  subscribe(listener: () => void): Unsubscribe {
    return this.assets.changes.subscribe(listener);
  }

  private canDownload(allowNetwork: boolean): boolean {
    return allowNetwork && this.networkMonitor.networkType !== 'offline';
  }

  private assertDownloadable(assetId: string, allowNetwork: boolean): void {
    if (!this.canDownload(allowNetwork)) {
      throw new ServiceError('offline', `Asset ${assetId} is cloud-only and cannot be downloaded`);
    }
  }
}
