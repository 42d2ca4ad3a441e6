import type { Camera } from 'react-native-maps';
import { clampNumber } from '../../domain/math';
import type { MapRegion, Rect, Size } from '../../domain/types';
import type { MapImage } from '../../services/MapTileSource';
import { buildCamera, WORLD_WIDTH_AT_ZOOM_0 } from '../map/mapCamera';

/** All lengths are in points. */
export interface MapCaptureLayout {
  viewSize: Size;
  regionRect: Rect;
  camera: Camera & { zoom: number };
}

/** Holds Google's logo, with its margins, in the view's bottom-left corner. */
const ATTRIBUTION_SIZE = { width: 120, height: 40 };
/** Keeps the logo in the bottom quarter, which the native blank check ignores. */
const MIN_VIEW_HEIGHT = ATTRIBUTION_SIZE.height * 4;
/** Google has no satellite imagery beyond this zoom in much of the countryside. */
const MAX_ZOOM = 18;

/** Fits `region`, above a strip for the logo, into a view no larger than `windowSize`. */
export function buildMapCaptureLayout(
  region: MapRegion,
  sizePx: Size,
  windowSize: Size,
  pixelRatio: number,
): MapCaptureLayout {
  const aspectRatio = sizePx.width / sizePx.height;
  const width = Math.min(
    sizePx.width / pixelRatio,
    Math.floor(windowSize.width),
    (Math.floor(windowSize.height) - ATTRIBUTION_SIZE.height) * aspectRatio,
    region.mercatorWidth * WORLD_WIDTH_AT_ZOOM_0 * 2 ** MAX_ZOOM,
  );
  const height = width / aspectRatio;
  const viewSize = {
    width: Math.max(Math.ceil(width), ATTRIBUTION_SIZE.width),
    height: clampNumber(
      Math.ceil(height) + ATTRIBUTION_SIZE.height,
      MIN_VIEW_HEIGHT,
      Math.floor(windowSize.height),
    ),
  };
  const targetOffset = { x: (viewSize.width - width) / 2, y: (viewSize.height - height) / 2 };
  return {
    viewSize,
    regionRect: { x: 0, y: 0, width, height },
    camera: buildCamera(region, width, targetOffset),
  };
}

/** Locates the region and the logo in a capture of `imageSize` pixels. */
export function computeImageRects(
  { viewSize, regionRect }: MapCaptureLayout,
  imageSize: Size,
): Pick<MapImage, 'regionRect' | 'attributionRect'> {
  const scaleX = imageSize.width / viewSize.width;
  const scaleY = imageSize.height / viewSize.height;
  const attributionHeight = Math.floor(ATTRIBUTION_SIZE.height * scaleY);
  return {
    regionRect: {
      x: 0,
      y: 0,
      width: regionRect.width * scaleX,
      height: regionRect.height * scaleY,
    },
    attributionRect: {
      x: 0,
      y: imageSize.height - attributionHeight,
      width: Math.floor(ATTRIBUTION_SIZE.width * scaleX),
      height: attributionHeight,
    },
  };
}
