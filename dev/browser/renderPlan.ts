import type { ExportRequest } from '../../src/services/OverlayExporter';
import type { TaskOptions } from '../../src/services/types';
import { fetchBlob } from './files';
import { PlanCompositor } from './PlanCompositor';

const JPEG_QUALITY = 0.92;

async function renderPhoto(source: Blob, compositor: PlanCompositor): Promise<Blob> {
  const { canvas, context } = compositor;
  const image = await createImageBitmap(source);
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();
  await compositor.drawLayers(0);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

/** Composites the plan into a JPEG or an MP4. Resolves with null after a cancellation. */
export async function renderPlan(
  request: ExportRequest,
  options: TaskOptions,
): Promise<Blob | null> {
  const source = await fetchBlob(request.sourceUri);
  const compositor = new PlanCompositor(request.plan);
  if (request.mediaType === 'video') {
    const { renderVideo } = await import('./renderVideo');
    return renderVideo(source, compositor, options);
  }
  const jpeg = await renderPhoto(source, compositor);
  options.onProgress(1);
  return jpeg;
}
