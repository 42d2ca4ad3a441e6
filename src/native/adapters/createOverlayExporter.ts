import type { PlatformName } from '../../domain/platform/platformName';
import type { FileStorage } from '../../services/FileStorage';
import type { OverlayExporter } from '../../services/OverlayExporter';
import type { ExportedFilePayload, Spec } from '../specs/NativeOverlayExporter';
import { runNativeTask } from './runNativeTask';
import { subscribeToEvent } from './subscribeToEvent';

export function createOverlayExporter(
  module: Spec,
  platform: PlatformName,
  fileStorage: FileStorage,
): OverlayExporter {
  return {
    capabilities: {
      maxPhotoPixelCount: module.getMaxPhotoPixelCount(),
      keepsVideoHdr: platform === 'ios',
      keepsHeic: platform === 'ios',
    },
    exportOverlay: async ({ captureTime, ...request }, options) => {
      const requestJson = JSON.stringify({ ...request, captureTimeMs: Date.parse(captureTime) });
      const file = await runNativeTask<ExportedFilePayload>(
        {
          start: exportId => module.exportOverlay(exportId, requestJson),
          cancel: exportId => module.cancelExport(exportId),
          subscribe: listener =>
            subscribeToEvent(module.onProgress, event => listener(event.exportId, event.fraction)),
          discard: ({ uri }) => fileStorage.releaseFile(uri),
        },
        options,
      );
      if (file === null) {
        return { status: 'cancelled' };
      }
      const { uri, bytes, width, height, usedEncoderFallback } = file;
      return { status: 'completed', uri, bytes, size: { width, height }, usedEncoderFallback };
    },
  };
}
