import type { MediaSummary } from '../../src/domain/types';
import type { MediaAccess } from '../../src/services/MediaLibrary';
import { ServiceError } from '../../src/services/ServiceError';
import { Emitter } from '../support/Emitter';
import type { AssetCatalog, FakeAsset } from './FakeAsset';

/** The library's items, the edits made to them, and the permissions that hide them. */
export class AssetStore {
  access: MediaAccess = 'full';
  /** The items that limited access reveals. */
  selectedAssetIds = new Set<string>();
  /** False is Android without the media-location permission. */
  canReadLocations = true;
  /** Changed fields by asset ID. The catalog itself is never modified. */
  edits = new Map<string, Partial<FakeAsset>>();
  readonly changes = new Emitter();

  private readonly deletedAssetIds = new Set<string>();

  constructor(private readonly catalog: AssetCatalog) {}

  deleteAsset(assetId: string): void {
    this.deletedAssetIds.add(assetId);
    this.changes.emit();
  }

  /** Does not notify subscribers; follow it with `changes.emit()` where a phone would. */
  editAsset(assetId: string, fields: Partial<FakeAsset>): void {
    this.edits.set(assetId, { ...this.edits.get(assetId), ...fields });
  }

  /** The stored item, whatever the permissions. */
  findStoredAsset(assetId: string): FakeAsset | undefined {
    const asset = this.catalog.findAsset(assetId);
    return asset && !this.deletedAssetIds.has(assetId)
      ? { ...asset, ...this.edits.get(assetId) }
      : undefined;
  }

  /** The item as the app may see it. */
  findVisibleAsset(assetId: string): FakeAsset | undefined {
    this.assertAccess();
    const asset = this.isVisible(assetId) ? this.findStoredAsset(assetId) : undefined;
    return asset && !this.canReadLocations
      ? { ...asset, locationAccess: 'unreadable', locationRestriction: 'permissionDenied' }
      : asset;
  }

  requireVisibleAsset(assetId: string): FakeAsset {
    const asset = this.findVisibleAsset(assetId);
    if (!asset) {
      throw new ServiceError('notFound', `No visible asset has ID ${assetId}`);
    }
    return asset;
  }

  listVisibleSummaries(startMs: number, endMs: number): MediaSummary[] {
    this.assertAccess();
    return this.catalog
      .listSummaries(startMs, endMs)
      .filter(asset => this.isVisible(asset.assetId));
  }

  assertAccess(): void {
    if (this.access === 'denied' || this.access === 'notRequested') {
      throw new ServiceError('permissionDenied', `Photo library access is ${this.access}`);
    }
  }

  private isVisible(assetId: string): boolean {
    const isShared = this.access === 'full' || this.selectedAssetIds.has(assetId);
    return isShared && !this.deletedAssetIds.has(assetId);
  }
}
