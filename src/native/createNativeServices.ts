import * as ReactNativeFs from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import Share from 'react-native-share';
import { isOverlayBaseMapEnabled, sentryDsn } from '../../app.json';
import { version } from '../../package.json';
import type { PlatformName } from '../domain/platform/platformName';
import type { AppServices } from '../services/AppServices';
import { createBillingService } from './adapters/createBillingService';
import { createDeviceLocale } from './adapters/createDeviceLocale';
import { createFileStorage } from './adapters/createFileStorage';
import { createHaptics } from './adapters/createHaptics';
import { createHealthSource } from './adapters/createHealthSource';
import { createMediaLibrary } from './adapters/createMediaLibrary';
import { createNetworkMonitor } from './adapters/createNetworkMonitor';
import { createOverlayExporter } from './adapters/createOverlayExporter';
import { createShareService } from './adapters/createShareService';
import type { CaptureSurface } from './capture/CaptureSurface';
import { createMapTileSource } from './capture/createMapTileSource';
import { createSvgRasterizer } from './capture/createSvgRasterizer';
import { createCrashReporter } from './crashReports/createCrashReporter';
import { GoogleMapView } from './map/GoogleMapView';
import NativeBilling from './specs/NativeBilling';
import NativeDeviceLocale from './specs/NativeDeviceLocale';
import NativeHealthSource from './specs/NativeHealthSource';
import NativeMapCapture from './specs/NativeMapCapture';
import NativeMediaLibrary from './specs/NativeMediaLibrary';
import NativeOverlayExporter from './specs/NativeOverlayExporter';

/** Names the database file on the device: a change loses every stored record. */
const DATABASE_NAME = 'pacepin';

/** Each surface needs a mounted `CaptureHost`. There are two, so that slow tiles delay no SVG. */
export function createNativeServices(
  mapSurface: CaptureSurface,
  svgSurface: CaptureSurface,
): AppServices {
  const platform = Platform.OS as PlatformName;
  const crashReporter = createCrashReporter(Sentry, sentryDsn);
  const fileStorage = createFileStorage(ReactNativeFs);
  const networkMonitor = createNetworkMonitor(NetInfo);
  return {
    config: { version, isOverlayBaseMapEnabled },
    billing: createBillingService(NativeBilling),
    crashReporter,
    deviceLocale: createDeviceLocale(NativeDeviceLocale),
    fileStorage,
    haptics: createHaptics(HapticFeedback),
    healthSource: createHealthSource(NativeHealthSource, platform),
    mapTileSource: createMapTileSource(NativeMapCapture, mapSurface, networkMonitor, fileStorage),
    mediaLibrary: createMediaLibrary(NativeMediaLibrary, platform, fileStorage),
    networkMonitor,
    overlayExporter: createOverlayExporter(NativeOverlayExporter, platform, fileStorage),
    shareService: createShareService(Share, platform),
    storage: createAsyncStorage(DATABASE_NAME),
    svgRasterizer: createSvgRasterizer(svgSurface, platform, fileStorage),
    MapView: GoogleMapView,
  };
}
