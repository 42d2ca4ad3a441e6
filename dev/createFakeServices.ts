import type { NetworkType, ProductType } from '../src/domain/types';
import type { AppConfig } from '../src/services/AppServices';
import type { LocalePreferences } from '../src/services/DeviceLocale';
import type { MediaAccess } from '../src/services/MediaLibrary';
import { FakeBilling } from './billing.fake';
import { FakeCrashReporter } from './crashReporter.fake';
import { FakeDeviceLocale } from './deviceLocale.fake';
import { FakeFileStorage, type UriRegistry } from './fileStorage.fake';
import { FakeHaptics } from './haptics.fake';
import { FakeHealthSource, type HealthData, type HealthPermission } from './healthSource.fake';
import type { FakeAlbum } from './media/AlbumStore';
import { createArrayCatalog, type AssetCatalog, type FakeAsset } from './media/FakeAsset';
import { FakeMediaLibrary } from './mediaLibrary.fake';
import { FakeNetworkMonitor } from './networkMonitor.fake';
import { FakeOverlayExporter, type PlanRenderer } from './overlayExporter.fake';
import { FakeShareService } from './shareService.fake';
import { FakeStorage } from './storage.fake';
import type { FakePlatform } from './support/FakeService';
import { FakeSvgRasterizer, type SvgRenderer } from './svgRasterizer.fake';

export interface LibraryData extends HealthData {
  media: FakeAsset[] | AssetCatalog;
  albums: FakeAlbum[];
}

/** The defaults are an online iPhone with every permission granted, no data and no purchase. */
export interface FakeServiceOptions extends Partial<LibraryData> {
  platform?: FakePlatform;
  healthPermission?: HealthPermission;
  mediaAccess?: MediaAccess;
  networkType?: NetworkType;
  ownedProducts?: ProductType[];
  locale?: Partial<LocalePreferences>;
  storedValues?: Record<string, string>;
  config?: Partial<AppConfig>;
  /** The preview passes these three to produce real files. */
  uriRegistry?: UriRegistry;
  renderSvg?: SvgRenderer;
  renderPlan?: PlanRenderer;
}

/** `AppServices` without the map, which the preview and the tests each provide. */
export interface FakeServices {
  config: AppConfig;
  billing: FakeBilling;
  crashReporter: FakeCrashReporter;
  deviceLocale: FakeDeviceLocale;
  fileStorage: FakeFileStorage;
  haptics: FakeHaptics;
  healthSource: FakeHealthSource;
  mediaLibrary: FakeMediaLibrary;
  networkMonitor: FakeNetworkMonitor;
  overlayExporter: FakeOverlayExporter;
  shareService: FakeShareService;
  storage: FakeStorage;
  svgRasterizer: FakeSvgRasterizer;
}

export function createFakeServices(options: FakeServiceOptions = {}): FakeServices {
  const { platform = 'ios', workouts = [], routes = {}, heartRates = {} } = options;
  const { media = [], albums = [] } = options;
  const fileStorage = new FakeFileStorage(options.uriRegistry);
  const networkMonitor = new FakeNetworkMonitor(options.networkType ?? 'wifi');

  const healthSource = new FakeHealthSource(platform, { workouts, routes, heartRates });
  healthSource.permission = options.healthPermission ?? 'granted';

  const catalog = Array.isArray(media) ? createArrayCatalog(media) : media;
  const mediaLibrary = new FakeMediaLibrary(
    platform,
    { catalog, albums },
    fileStorage,
    networkMonitor,
  );
  mediaLibrary.assets.access = options.mediaAccess ?? 'full';

  return {
    config: { version: '1.0.0', isOverlayBaseMapEnabled: true, ...options.config },
    billing: new FakeBilling(platform, options.ownedProducts ?? []),
    crashReporter: new FakeCrashReporter(),
    deviceLocale: new FakeDeviceLocale(options.locale ?? {}),
    fileStorage,
    haptics: new FakeHaptics(),
    healthSource,
    mediaLibrary,
    networkMonitor,
    overlayExporter: new FakeOverlayExporter(platform, fileStorage, options.renderPlan),
    shareService: new FakeShareService(platform, fileStorage),
    storage: new FakeStorage(options.storedValues ?? {}),
    svgRasterizer: new FakeSvgRasterizer(fileStorage, options.renderSvg),
  };
}
