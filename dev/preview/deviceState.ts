import type { StoreAccount } from '../billing.fake';
import type { FakeServices } from '../createFakeServices';
import type { FakeAlbum } from '../media/AlbumStore';
import type { FakeAsset } from '../media/FakeAsset';
import type { AnsweredPrompts } from './applyScenario';
import type { Scenario } from './scenario';

const STORAGE_KEY = 'pacepin-preview';

/** What a phone keeps between launches. */
export interface DeviceState {
  storedValues: Record<string, string>;
  answeredPrompts: AnsweredPrompts;
  assetEdits: [string, Partial<FakeAsset>][];
  interruptedAssetIds: string[];
  albums: FakeAlbum[];
  account: StoreAccount;
  /** The `pro` parameter that `account` started from. Another value starts a new account. */
  pro: Scenario['pro'];
}

export function readDeviceState(): DeviceState | null {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null');
}

export function clearDeviceState(): void {
  localStorage.removeItem(STORAGE_KEY);
}

export function restoreDeviceState(
  services: FakeServices,
  scenario: Scenario,
  state: DeviceState,
): void {
  const { assets, locations, albums } = services.mediaLibrary;
  Object.entries(state.storedValues).forEach(([key, value]) =>
    services.storage.values.set(key, value),
  );
  assets.edits = new Map(state.assetEdits);
  locations.interruptedAssetIds = new Set(state.interruptedAssetIds);
  albums.records = state.albums;
  if (state.pro === scenario.pro) {
    services.billing.account = state.account;
  }
}

export function saveDeviceState(services: FakeServices, scenario: Scenario): void {
  const { assets, locations, albums } = services.mediaLibrary;
  const state: DeviceState = {
    storedValues: Object.fromEntries(services.storage.values),
    answeredPrompts: {
      health: services.healthSource.permission !== 'notRequested',
      photos: assets.access !== 'notRequested',
    },
    assetEdits: [...assets.edits],
    interruptedAssetIds: [...locations.interruptedAssetIds],
    albums: albums.records,
    account: services.billing.account,
    pro: scenario.pro,
  };
  localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
}
