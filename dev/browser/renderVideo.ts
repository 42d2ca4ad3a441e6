import {
  BlobSource,
  BufferTarget,
  Conversion,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QUALITY_HIGH,
} from 'mediabunny';
import { ServiceError } from '../../src/services/ServiceError';
import type { TaskOptions } from '../../src/services/types';
import type { PlanCompositor } from './PlanCompositor';

/** Encodes upright H.264 frames at the source's timestamps, and copies the audio packets. */
export async function renderVideo(
  source: Blob,
  compositor: PlanCompositor,
  { signal, onProgress }: TaskOptions,
): Promise<Blob | null> {
  const { canvas, context } = compositor;
  const target = new BufferTarget();
  const conversion = await Conversion.init({
    input: new Input({ source: new BlobSource(source), formats: [MP4] }),
    output: new Output({ format: new Mp4OutputFormat(), target }),
    video: {
      codec: 'avc',
      bitrate: QUALITY_HIGH,
      allowRotationMetadata: false,
      processedWidth: canvas.width,
      processedHeight: canvas.height,
      async process(frame) {
        frame.draw(context, 0, 0, canvas.width, canvas.height);
        await compositor.drawLayers(frame.timestamp);
        return canvas;
      },
    },
  });
  if (conversion.discardedTracks.length > 0) {
    const reasons = conversion.discardedTracks.map(track => track.reason).join(', ');
    throw new ServiceError('encodingFailed', `The browser discarded a track: ${reasons}`);
  }
  if (signal.aborted) {
    return null;
  }
  conversion.onProgress = fraction => onProgress(fraction);
  signal.addEventListener('abort', () => conversion.cancel());
  try {
    await conversion.execute();
  } catch (error) {
    if (signal.aborted) {
      return null;
    }
    throw new ServiceError('encodingFailed', `Video conversion failed: ${String(error)}`);
  }
  return new Blob([target.buffer!], { type: 'video/mp4' });
}
