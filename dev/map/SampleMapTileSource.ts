import type { BaseMapStyle, MapRegion, Size } from '../../src/domain/types';
import type { MapImage, MapTileSource } from '../../src/services/MapTileSource';
import { ServiceError } from '../../src/services/ServiceError';
import type { FakeFileStorage } from '../fileStorage.fake';
import type { FakeNetworkMonitor } from '../networkMonitor.fake';
import { FakeService } from '../support/FakeService';
import { ATTRIBUTION_SIZE, drawAttribution } from './attribution';
import { drawTerrain } from './drawTerrain';

/** A phone captures a view of about this many points, which sets line widths and the logo's size. */
const CAPTURE_SIZE_POINTS = 320;
const MAX_CAPTURE_SIZE_PX = 2048;
const ATTRIBUTION_SCALE = 4;

export class SampleMapTileSource extends FakeService<MapTileSource> implements MapTileSource {
  isConfigured = true;

  constructor(
    private readonly fileStorage: FakeFileStorage,
    private readonly networkMonitor: FakeNetworkMonitor,
  ) {
    super();
  }

  canLoadTiles(): boolean {
    return (
      this.isConfigured && this.networkMonitor.networkType !== 'offline' && !this.errors.captureMap
    );
  }

  async captureMap(region: MapRegion, style: BaseMapStyle, sizePx: Size): Promise<MapImage> {
    await this.simulateCall('captureMap', [region, style, sizePx]);
    if (!this.canLoadTiles()) {
      throw new ServiceError(
        this.isConfigured ? 'offline' : 'unavailable',
        'captureMap requires a Maps API key and a network',
      );
    }
    const scale = Math.min(1, MAX_CAPTURE_SIZE_PX / Math.max(sizePx.width, sizePx.height));
    const regionRect = {
      x: 0,
      y: 0,
      width: Math.round(sizePx.width * scale),
      height: Math.round(sizePx.height * scale),
    };
    const attributionRect = {
      x: 0,
      y: regionRect.height + ATTRIBUTION_SCALE,
      width: ATTRIBUTION_SIZE.width * ATTRIBUTION_SCALE,
      height: ATTRIBUTION_SIZE.height * ATTRIBUTION_SCALE,
    };
    const size = {
      width: Math.max(regionRect.width, attributionRect.width),
      height: attributionRect.y + attributionRect.height,
    };
    const canvas = new OffscreenCanvas(size.width, size.height);
    const context = canvas.getContext('2d')!;
    drawTerrain(context, region, style, regionRect, regionRect.width / CAPTURE_SIZE_POINTS);
    drawAttribution(context, style, attributionRect);
    const uri = this.fileStorage.createFile({
      fileName: `map-${style}.png`,
      content: await canvas.convertToBlob(),
    });
    return { uri, size, regionRect, attributionRect };
  }

  async getLegalNotices(): Promise<string | null> {
    await this.simulateCall('getLegalNotices');
    return null;
  }
}
