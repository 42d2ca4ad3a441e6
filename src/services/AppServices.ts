import type { ComponentType } from 'react';
import type { BillingService } from './BillingService';
import type { CrashReporter } from './CrashReporter';
import type { DeviceLocale } from './DeviceLocale';
import type { FileStorage } from './FileStorage';
import type { Haptics } from './Haptics';
import type { HealthSource } from './HealthSource';
import type { KeyValueStorage } from './KeyValueStorage';
import type { MapTileSource } from './MapTileSource';
import type { MapViewProps } from './MapView';
import type { MediaLibrary } from './MediaLibrary';
import type { NetworkMonitor } from './NetworkMonitor';
import type { OverlayExporter } from './OverlayExporter';
import type { ShareService } from './ShareService';
import type { SvgRasterizer } from './SvgRasterizer';

export interface AppConfig {
  version: string;
  /** False restricts overlays to the "Route only" style. */
  isOverlayBaseMapEnabled: boolean;
}

/** Every dependency outside the app. An entry point passes one instance to `App`. */
export interface AppServices {
  config: AppConfig;
  billing: BillingService;
  crashReporter: CrashReporter;
  deviceLocale: DeviceLocale;
  fileStorage: FileStorage;
  haptics: Haptics;
  healthSource: HealthSource;
  mapTileSource: MapTileSource;
  mediaLibrary: MediaLibrary;
  networkMonitor: NetworkMonitor;
  overlayExporter: OverlayExporter;
  shareService: ShareService;
  storage: KeyValueStorage;
  svgRasterizer: SvgRasterizer;
  MapView: ComponentType<MapViewProps>;
}
