import type { Point, Rect } from '../types';
import type { OverlayShape } from './prefs';

/** The map is a square of this many units, at any size on the media. */
export const MAP_SIZE = 1000;
export const MAP_RECT: Rect = { x: 0, y: 0, width: MAP_SIZE, height: MAP_SIZE };
export const MAP_CENTER: Point = { x: MAP_SIZE / 2, y: MAP_SIZE / 2 };

export const MAP_CORNER_RADII: Record<OverlayShape, number> = {
  rectangle: 0,
  rounded: 140,
  circle: MAP_SIZE / 2,
};

export const ROUTE_CASING_WIDTH = 46;
export const COVERED_ROUTE_WIDTH = 28;
export const REMAINING_ROUTE_WIDTH = 19;
export const MARKER_RADIUS = 50;
export const MARKER_HALO_RADIUS = 82;
export const FRAME_WIDTH = 14;
/** How far the shadows of the map and the panel reach beyond their edges. */
export const SHADOW_EXTENT = 30;

/** Below this size the provider's logo takes a larger share of the map, to stay legible. */
const MIN_REGULAR_SIZE_PCT = 25;

const ATTRIBUTION_BOXES: Record<OverlayShape, Record<'regular' | 'compact', Rect>> = {
  rectangle: {
    regular: { x: 30, y: 844, width: 380, height: 126 },
    compact: { x: 30, y: 784, width: 560, height: 186 },
  },
  rounded: {
    regular: { x: 58, y: 824, width: 380, height: 126 },
    compact: { x: 58, y: 764, width: 560, height: 186 },
  },
  circle: {
    regular: { x: 310, y: 816, width: 380, height: 126 },
    compact: { x: 220, y: 710, width: 560, height: 186 },
  },
};

/** The provider's logo is fitted into this box, which lies whole inside the shape. */
export function getAttributionBox(shape: OverlayShape, sizePct: number): Rect {
  return ATTRIBUTION_BOXES[shape][sizePct < MIN_REGULAR_SIZE_PCT ? 'compact' : 'regular'];
}
