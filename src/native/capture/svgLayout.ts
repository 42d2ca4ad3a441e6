import type { PlatformName } from '../../domain/platform/platformName';
import type { Size } from '../../domain/types';

export interface SvgLayout {
  /** In whole points: `Svg` truncates a fractional size. */
  viewSize: Size;
  /** The options of `toDataURL`. */
  requestedSize: Size;
  /** The PNG's pixel size, and the `viewBox`, so that one unit is one pixel. */
  outputSize: Size;
}

/** Android draws the view once before `toDataURL` runs, which is cheap at this size. */
const ANDROID_VIEW_SIZE = { width: 8, height: 8 };

/**
 * Android's `toDataURL` takes pixels and scales the `viewBox` to them. On iOS it takes whole points
 * and draws at the view's own size, so the PNG is rounded up to a multiple of `pixelRatio`.
 */
export function buildSvgLayout(
  sizePx: Size,
  platform: PlatformName,
  pixelRatio: number,
): SvgLayout {
  if (platform === 'android') {
    const size = { width: Math.ceil(sizePx.width), height: Math.ceil(sizePx.height) };
    return { viewSize: ANDROID_VIEW_SIZE, requestedSize: size, outputSize: size };
  }
  const width = Math.ceil(sizePx.width / pixelRatio);
  const height = Math.ceil(sizePx.height / pixelRatio);
  return {
    viewSize: { width, height },
    requestedSize: { width, height },
    outputSize: { width: width * pixelRatio, height: height * pixelRatio },
  };
}
