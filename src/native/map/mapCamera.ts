import type { Camera, LatLng } from 'react-native-maps';
import { convertWorldToCoordinate, projectToWorld } from '../../domain/mercator';
import type { Coordinate, Insets, MapRegion, Point, Size } from '../../domain/types';

/** The width of the world in points at zoom 0. */
export const WORLD_WIDTH_AT_ZOOM_0 = 256;
/** What the padding must leave of the view for Google's logo. */
const MIN_UNPADDED_HEIGHT = 48;

export function convertToLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

/** The camera that shows `region` at `regionWidth` points, with its target moved by `targetOffset`. */
export function buildCamera(
  region: MapRegion,
  regionWidth: number,
  targetOffset: Point,
): Required<Omit<Camera, 'altitude'>> {
  const worldWidth = regionWidth / region.mercatorWidth;
  const center = projectToWorld(region.center);
  const target = convertWorldToCoordinate({
    x: center.x + targetOffset.x / worldWidth,
    y: center.y + targetOffset.y / worldWidth,
  });
  const zoom = Math.log2(worldWidth / WORLD_WIDTH_AT_ZOOM_0);
  return { center: convertToLatLng(target), zoom, heading: 0, pitch: 0 };
}

/**
 * Google centres the camera in the padded area, and react-native-maps applies the padding before or
 * after the camera depending on timing. Symmetric padding gives one result for both orders.
 */
export function buildMapPadding(attributionInsets: Insets, size: Size): Insets {
  const { bottom, left, right } = attributionInsets;
  const horizontal = Math.max(left, right);
  const top = Math.max(Math.min(bottom, size.height - bottom - MIN_UNPADDED_HEIGHT), 0);
  return { top, right: horizontal, bottom, left: horizontal };
}

/** The camera with which `region` fills a view of `size` that has `padding`. */
export function buildPaddedCamera(region: MapRegion, size: Size, padding: Insets): Camera {
  return buildCamera(region, size.width, {
    x: (padding.left - padding.right) / 2,
    y: (padding.top - padding.bottom) / 2,
  });
}
