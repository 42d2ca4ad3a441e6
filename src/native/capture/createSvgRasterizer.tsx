import { PixelRatio } from 'react-native';
import type { PlatformName } from '../../domain/platform/platformName';
import { ServiceError } from '../../services/ServiceError';
import type { SvgRasterizer } from '../../services/SvgRasterizer';
import type { NativeFileStorage } from '../adapters/createFileStorage';
import type { CaptureSurface } from './CaptureSurface';
import { SvgCapture } from './SvgCapture';
import { buildSvgLayout } from './svgLayout';

const TIMEOUT_MS = 30000;

export function createSvgRasterizer(
  surface: CaptureSurface,
  platform: PlatformName,
  fileStorage: NativeFileStorage,
): SvgRasterizer {
  return {
    rasterize: async (content, sizePx) => {
      const sizeText = `${sizePx.width}x${sizePx.height}`;
      // Android crashes when it creates an empty bitmap.
      if (!(sizePx.width > 0 && sizePx.height > 0)) {
        throw new ServiceError('encodingFailed', `sizePx must be positive, got ${sizeText}`);
      }
      const layout = buildSvgLayout(sizePx, platform, PixelRatio.get());
      const base64 = await surface.runCapture<string | undefined>(
        resolve => (
          <SvgCapture layout={layout} onCapture={resolve}>
            {content}
          </SvgCapture>
        ),
        TIMEOUT_MS,
      );
      if (!base64) {
        throw new ServiceError('encodingFailed', `toDataURL returned no data for ${sizeText} px`);
      }
      return fileStorage.writeBase64File('layer.png', base64);
    },
  };
}
