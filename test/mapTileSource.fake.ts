import type { FakeFileStorage } from '../dev/fileStorage.fake';
import type { FakeNetworkMonitor } from '../dev/networkMonitor.fake';
import { FakeService } from '../dev/support/FakeService';
import type { BaseMapStyle, MapRegion, Size } from '../src/domain/types';
import type { MapImage, MapTileSource } from '../src/services/MapTileSource';
import { ServiceError } from '../src/services/ServiceError';

const ATTRIBUTION_SIZE = { width: 132, height: 44 };

/** Returns blank tiles, or an error when it has no key, no network or an injected failure. */
export class FakeMapTileSource extends FakeService<MapTileSource> implements MapTileSource {
  isConfigured = true;
  legalNotices: string | null = null;

  constructor(
    private readonly fileStorage: FakeFileStorage,
    private readonly networkMonitor: FakeNetworkMonitor,
  ) {
    super();
  }

  async captureMap(region: MapRegion, style: BaseMapStyle, sizePx: Size): Promise<MapImage> {
    await this.simulateCall('captureMap', [region, style, sizePx]);
    if (!this.isConfigured) {
      throw new ServiceError('unavailable', 'captureMap requires a Maps API key');
    }
    if (this.networkMonitor.networkType === 'offline') {
      throw new ServiceError('offline', 'captureMap requires a network');
    }
    return {
      uri: this.fileStorage.createFile({ fileName: `map-${style}.png`, content: '' }),
      size: { width: sizePx.width, height: sizePx.height + ATTRIBUTION_SIZE.height },
      regionRect: { x: 0, y: 0, ...sizePx },
      attributionRect: { x: 0, y: sizePx.height, ...ATTRIBUTION_SIZE },
    };
  }

  async getLegalNotices(): Promise<string | null> {
    await this.simulateCall('getLegalNotices');
    return this.legalNotices;
  }
}
