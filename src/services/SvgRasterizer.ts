import type { ReactElement } from 'react';
import type { Size } from '../domain/types';

export interface SvgRasterizer {
  /**
   * Draws `content` to a transparent temporary PNG and resolves with its URI. The top-left `sizePx`
   * pixels hold the drawing; iOS pads the right and bottom edges to whole points.
   * `content` is the children of a react-native-svg `Svg`, in pixel units, with no `Image` element
   * and no React context. The caller passes the URI to `FileStorage.releaseFile`.
   */
  rasterize(content: ReactElement, sizePx: Size): Promise<string>;
}
