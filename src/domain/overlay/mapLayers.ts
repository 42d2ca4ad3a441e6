import type { MapImage } from '../../services/MapTileSource';
import type { LayerMask } from '../renderPlan';
import type { Rect } from '../types';
import type { OverlayClip } from './clip';
import { createLayer, type ImageCrop, type OverlayLayer } from './layers';
import type { MapGeometry } from './mapGeometry';
import {
  MAP_CENTER,
  MAP_CORNER_RADII,
  MAP_RECT,
  MARKER_HALO_RADIUS,
  SHADOW_EXTENT,
} from './mapMetrics';
import type { OverlayStyle } from './prefs';
import { expandRect } from './rects';
import { buildRouteLayers } from './routeLayers';

/** Small enough to trim only the margin around the logo. */
const ATTRIBUTION_CORNER_RADIUS = 20;

/** Back to front. `images` has one image per tile, or is null for the plain background. */
export function buildMapLayers(
  clip: OverlayClip,
  geometry: MapGeometry,
  images: MapImage[] | null,
): OverlayLayer[] {
  const { shape, baseMapStyle, tiles, cameraMotion } = geometry;
  const baseImages = baseMapStyle && images ? images : [];
  const style = baseMapStyle && images ? baseMapStyle : 'routeOnly';
  const cornerRadius = MAP_CORNER_RADII[shape];
  const mask = { rect: MAP_RECT, cornerRadius };
  const groundLayers = [
    ...baseImages.map((image, index) =>
      createLayer(`tile-${index}`, cropImage(image, image.regionRect), tiles[index].rect),
    ),
    ...buildRouteLayers(clip, geometry, style),
  ];
  return [
    ...(baseImages.length > 0
      ? []
      : [createLayer('backdrop', { kind: 'backdrop' }, MAP_RECT, { mask })]),
    ...groundLayers.map(layer => ({ ...layer, mask, motion: cameraMotion })),
    ...buildMarkerLayers(clip, geometry, style, mask),
    ...baseImages.slice(0, 1).map(image => buildAttributionLayer(image, geometry)),
    createLayer('frame', { kind: 'frame', cornerRadius }, expandRect(MAP_RECT, SHADOW_EXTENT)),
  ];
}

function cropImage({ uri, size }: MapImage, sourceRect: Rect): ImageCrop {
  return { kind: 'image', uri, imageSize: size, sourceRect };
}

/** Empty when the position is hidden for the whole clip. */
function buildMarkerLayers(
  clip: OverlayClip,
  { markerRange, path, cameraMotion }: MapGeometry,
  style: OverlayStyle,
  mask: LayerMask,
): OverlayLayer[] {
  if (markerRange.startS > clip.durationS || (markerRange.endS ?? Infinity) <= 0) {
    return [];
  }
  const isFollowing = cameraMotion.length > 0;
  const center = isFollowing ? MAP_CENTER : { x: 0, y: 0 };
  const rect = expandRect({ ...center, width: 0, height: 0 }, MARKER_HALO_RADIUS + 2);
  const motion = isFollowing ? [] : path;
  return [
    createLayer('marker', { kind: 'marker', style, center }, rect, {
      ...markerRange,
      mask,
      motion,
    }),
  ];
}

function buildAttributionLayer(
  image: MapImage,
  { shape, attributionBox: box }: MapGeometry,
): OverlayLayer {
  const source = image.attributionRect;
  const scale = Math.min(box.width / source.width, box.height / source.height);
  const width = source.width * scale;
  const height = source.height * scale;
  const x = shape === 'circle' ? box.x + (box.width - width) / 2 : box.x;
  const rect = { x, y: box.y + box.height - height, width, height };
  return createLayer('attribution', cropImage(image, source), rect, {
    mask: { rect, cornerRadius: ATTRIBUTION_CORNER_RADIUS },
  });
}
