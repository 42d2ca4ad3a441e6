import type { Coordinate } from '../../src/domain/types';
import type {
  AssetFailure,
  LocationReading,
  LocationRestore,
  LocationWrite,
  WriteResult,
} from '../../src/services/MediaLibrary';
import type { ServiceErrorCode } from '../../src/services/ServiceError';
import type { Cancelled } from '../../src/services/types';
import type { FakePlatform } from '../support/FakeService';
import { sleep } from '../support/timing';
import type { AssetStore } from './AssetStore';
import type { FakeAsset } from './FakeAsset';

const MP4_DECIMAL_COUNT = 4;

export interface LocationChange {
  assetId: string;
  lat: number | null;
  lon: number | null;
  altitudeM: number | null;
}

/** Location reads and writes, with each platform's prompts and failure modes. */
export class LocationStore {
  /** Every write and restore that reached an item, oldest first. */
  readonly writes: LocationChange[] = [];
  /** Writes and restores of these items fail with the code until the entry is deleted. */
  readonly writeErrors = new Map<string, ServiceErrorCode>();
  /** False declines the prompt: in `requestWriteAccess` on Android, in each write on iOS. */
  isWritePromptAccepted = true;
  /** The time that each write or restore call takes. */
  writeDurationMs = 0;
  /**
   * Simulates a crash after this many more items: the call never settles. Android leaves the next
   * file needing recovery. iOS commits a call atomically, so it writes all of it, or none at zero.
   */
  interruptAfterItemCount: number | null = null;
  interruptedAssetIds = new Set<string>();
  /** Android's write grants, which end with the process. */
  readonly grantedAssetIds = new Set<string>();

  constructor(private readonly platform: FakePlatform, private readonly assets: AssetStore) {}

  /** The stored location, whatever the permissions. */
  getLocation(assetId: string): Coordinate | null {
    const asset = this.assets.findStoredAsset(assetId);
    return asset ? toCoordinate(asset) : null;
  }

  /** Changes a location as another app would. */
  editExternally(assetId: string, location: Coordinate | null): void {
    this.assets.editAsset(assetId, { lat: null, lon: null, altitudeM: null, ...location });
    this.assets.changes.emit();
  }

  readLocation(assetId: string): LocationReading | AssetFailure {
    const asset = this.assets.findVisibleAsset(assetId);
    const errorCode = this.findReadError(asset);
    if (!asset || errorCode) {
      return { status: 'failed', assetId, errorCode: errorCode ?? 'notFound' };
    }
    const { lat, lon, altitudeM = null } = asset;
    const snapshot = JSON.stringify({ lat, lon, altitudeM });
    return { status: 'read', assetId, location: toCoordinate(asset), snapshot };
  }

  requestWriteAccess(assetIds: string[]): { status: 'granted' } | Cancelled {
    if (this.platform === 'android' && !this.isWritePromptAccepted) {
      return { status: 'cancelled' };
    }
    assetIds.forEach(assetId => this.grantedAssetIds.add(assetId));
    return { status: 'granted' };
  }

  writeLocations(writes: LocationWrite[]): Promise<WriteResult> {
    return this.applyChanges(
      writes.map(({ assetId, lat, lon }) => {
        const isMp4 =
          this.platform === 'android' && this.assets.findStoredAsset(assetId)?.type === 'video';
        return isMp4
          ? { assetId, lat: roundForMp4(lat), lon: roundForMp4(lon), altitudeM: null }
          : { assetId, lat, lon, altitudeM: null };
      }),
    );
  }

  restoreLocations(restores: LocationRestore[]): Promise<WriteResult> {
    return this.applyChanges(
      restores.map(({ assetId, snapshot }) => ({ assetId, ...JSON.parse(snapshot) })),
    );
  }

  recoverInterruptedWrites(): WriteResult {
    if (!this.isWritePromptAccepted) {
      return { status: 'cancelled' };
    }
    this.interruptedAssetIds.clear();
    this.assets.changes.emit();
    return { status: 'completed', failures: [] };
  }

  private async applyChanges(changes: LocationChange[]): Promise<WriteResult> {
    if (this.platform === 'ios' && !this.isWritePromptAccepted) {
      return { status: 'cancelled' };
    }
    await sleep(this.writeDurationMs);
    const remainingCount = this.interruptAfterItemCount;
    if (remainingCount !== null && remainingCount <= changes.length) {
      this.interruptChanges(changes, remainingCount);
      return new Promise(() => {});
    }
    if (remainingCount !== null) {
      this.interruptAfterItemCount = remainingCount - changes.length;
    }
    const failures = changes.flatMap(change => this.applyChange(change) ?? []);
    this.assets.changes.emit();
    return { status: 'completed', failures };
  }

  private interruptChanges(changes: LocationChange[], itemCount: number): void {
    this.interruptAfterItemCount = null;
    const writtenCount = this.platform === 'ios' && itemCount > 0 ? changes.length : itemCount;
    changes.slice(0, writtenCount).forEach(change => this.applyChange(change));
    const nextChange = changes.at(writtenCount);
    if (this.platform === 'android' && nextChange && !this.findWriteError(nextChange.assetId)) {
      this.interruptedAssetIds.add(nextChange.assetId);
    }
  }

  private applyChange(change: LocationChange): AssetFailure | null {
    const { assetId, ...location } = change;
    const errorCode = this.findWriteError(assetId);
    if (errorCode) {
      return { status: 'failed', assetId, errorCode };
    }
    this.assets.editAsset(assetId, location);
    this.writes.push(change);
    return null;
  }

  private findReadError(asset: FakeAsset | undefined): ServiceErrorCode | null {
    if (!asset) {
      return 'notFound';
    }
    if (asset.locationAccess === 'unreadable') {
      return asset.locationRestriction === 'permissionDenied' ? 'permissionDenied' : 'unknown';
    }
    return this.interruptedAssetIds.has(asset.assetId) ? 'interrupted' : null;
  }

  private findWriteError(assetId: string): ServiceErrorCode | null {
    const asset = this.assets.findVisibleAsset(assetId);
    if (asset?.locationAccess === 'readOnly') {
      return 'readOnly';
    }
    if (asset && this.platform === 'android' && !this.grantedAssetIds.has(assetId)) {
      return 'permissionDenied';
    }
    return this.findReadError(asset) ?? this.writeErrors.get(assetId) ?? null;
  }
}

function toCoordinate({ lat, lon }: FakeAsset): Coordinate | null {
  return lat === null || lon === null ? null : { lat, lon };
}

function roundForMp4(degrees: number): number {
  return Number(degrees.toFixed(MP4_DECIMAL_COUNT));
}
