import { Dimensions, PixelRatio } from 'react-native';
import type { FileStorage } from '../../services/FileStorage';
import type { MapTileSource } from '../../services/MapTileSource';
import type { NetworkMonitor } from '../../services/NetworkMonitor';
import { ServiceError } from '../../services/ServiceError';
import type { CapturePayload, Spec } from '../specs/NativeMapCapture';
import type { CaptureSurface } from './CaptureSurface';
import { MapCapture } from './MapCapture';
import { buildMapCaptureLayout, computeImageRects } from './mapCaptureLayout';

/** Android has no event for tiles that failed to load. */
const TIMEOUT_MS = 8000;

export function createMapTileSource(
  module: Spec,
  surface: CaptureSurface,
  networkMonitor: NetworkMonitor,
  fileStorage: FileStorage,
): MapTileSource {
  const isConfigured = module.hasMapsKey();
  return {
    isConfigured,
    captureMap: async (region, style, sizePx) => {
      if (!isConfigured) {
        throw new ServiceError('unavailable', 'This build has no Google Maps API key');
      }
      if ((await networkMonitor.getNetworkType()) === 'offline') {
        throw new ServiceError('offline', 'Map tiles need a network connection');
      }
      const windowSize = Dimensions.get('window');
      const layout = buildMapCaptureLayout(region, sizePx, windowSize, PixelRatio.get());
      const { uri, width, height, isBlank } = await surface.runCapture<CapturePayload>(
        (resolve, reject) => (
          <MapCapture
            module={module}
            layout={layout}
            mapStyle={style}
            onCapture={resolve}
            onError={reject}
          />
        ),
        TIMEOUT_MS,
      );
      if (isBlank) {
        await fileStorage.releaseFile(uri);
        throw new ServiceError('unavailable', 'The captured map has no tiles');
      }
      const size = { width, height };
      return { uri, size, ...computeImageRects(layout, size) };
    },
    getLegalNotices: async () => (await module.getLegalNotices()) ?? null,
  };
}
