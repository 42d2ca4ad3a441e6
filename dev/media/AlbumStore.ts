import type { Album } from '../../src/services/MediaLibrary';
import { ServiceError } from '../../src/services/ServiceError';
import type { FakePlatform } from '../support/FakeService';
import type { AssetStore } from './AssetStore';

export interface FakeAlbum {
  albumId: string;
  title: string;
  assetIds: string[];
}

/** Photos albums on iOS. On Android an album is a directory, which exists only with a file in it. */
export class AlbumStore {
  constructor(
    private readonly platform: FakePlatform,
    private readonly assets: AssetStore,
    public records: FakeAlbum[],
  ) {}

  /** Deletes an album as another app would. */
  deleteAlbum(albumId: string): void {
    this.records = this.records.filter(album => album.albumId !== albumId);
    this.assets.changes.emit();
  }

  listAlbums(): Album[] {
    this.assets.assertAccess();
    if (this.assets.access === 'limited') {
      return [];
    }
    return this.records
      .filter(album => this.platform === 'ios' || album.assetIds.length > 0)
      .map(toAlbum);
  }

  createAlbum(title: string): Album {
    this.assertEditable();
    const albumId =
      this.platform === 'ios' ? `album-${Date.now()}-${this.records.length}` : `Pictures/${title}/`;
    const existingAlbum = this.records.find(album => album.albumId === albumId);
    const album = existingAlbum ?? { albumId, title, assetIds: [] };
    this.records = existingAlbum ? this.records : [...this.records, album];
    return toAlbum(album);
  }

  addExistingAssets(albumId: string, assetIds: string[]): void {
    this.assertEditable();
    if (this.platform === 'android') {
      throw new ServiceError('unavailable', `Directory ${albumId} cannot take existing items`);
    }
    if (!this.records.some(album => album.albumId === albumId)) {
      throw new ServiceError('notFound', `No album has ID ${albumId}`);
    }
    this.insertAssets(albumId, assetIds);
  }

  /** Does nothing when the album no longer exists. */
  insertAssets(albumId: string, assetIds: string[]): void {
    this.records = this.records.map(album =>
      album.albumId === albumId
        ? { ...album, assetIds: [...new Set([...album.assetIds, ...assetIds])] }
        : album,
    );
    this.assets.changes.emit();
  }

  private assertEditable(): void {
    this.assets.assertAccess();
    if (this.platform === 'ios' && this.assets.access === 'limited') {
      throw new ServiceError('permissionDenied', 'Albums require full photo library access');
    }
  }
}

function toAlbum({ albumId, title, assetIds }: FakeAlbum): Album {
  return { albumId, title, itemCount: assetIds.length, coverAssetId: assetIds[0] ?? null };
}
