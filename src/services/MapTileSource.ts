import type { BaseMapStyle, MapRegion, Rect, Size } from '../domain/types';

/** A temporary PNG file. The rectangles are in its pixels. */
export interface MapImage {
  uri: string;
  size: Size;
  /** Shows exactly the requested region. Its resolution can be lower than requested. */
  regionRect: Rect;
  /** The provider's logo, outside `regionRect`, so that an overlay can draw it at a fixed position. */
  attributionRect: Rect;
}

export interface MapTileSource {
  /** False without an API key. The map view must then never be mounted. */
  readonly isConfigured: boolean;
  /**
   * Rejects with `unavailable`, `offline` or `timeout` when there are no tiles. The caller passes
   * the URI to `FileStorage.releaseFile`.
   */
  captureMap(region: MapRegion, style: BaseMapStyle, sizePx: Size): Promise<MapImage>;
  /** The provider's open-source notices, or null where the system shows them. */
  getLegalNotices(): Promise<string | null>;
}
