import type { PositionKeyframe, RenderLayer, RenderPlan } from '../../src/domain/renderPlan';
import type { Point } from '../../src/domain/types';
import { fetchBlob } from './files';

function interpolateKeyframes(keyframes: PositionKeyframe[], timeS: number): Point {
  const nextIndex = keyframes.findIndex(keyframe => keyframe.timeS > timeS);
  if (nextIndex <= 0) {
    return keyframes[nextIndex === 0 ? 0 : keyframes.length - 1];
  }
  const [from, to] = [keyframes[nextIndex - 1], keyframes[nextIndex]];
  const fraction = (timeS - from.timeS) / (to.timeS - from.timeS);
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

/** Draws a plan's layers over the source. Only the images of the visible layers stay decoded. */
export class PlanCompositor {
  readonly canvas: OffscreenCanvas;
  readonly context: OffscreenCanvasRenderingContext2D;

  private readonly imagesByUri = new Map<string, ImageBitmap>();

  constructor(private readonly plan: RenderPlan) {
    this.canvas = new OffscreenCanvas(plan.outputSize.width, plan.outputSize.height);
    this.context = this.canvas.getContext('2d', { alpha: false })!;
  }

  async drawLayers(timeS: number): Promise<void> {
    const layers = this.plan.layers.filter(
      layer => layer.startS <= timeS && timeS < (layer.endS ?? Infinity),
    );
    await this.retainImages(new Set(layers.map(layer => layer.imageUri)));
    layers.forEach(layer => this.drawLayer(layer, timeS));
  }

  private async retainImages(uris: Set<string>): Promise<void> {
    for (const [uri, image] of this.imagesByUri) {
      if (!uris.has(uri)) {
        image.close();
        this.imagesByUri.delete(uri);
      }
    }
    for (const uri of uris) {
      if (!this.imagesByUri.has(uri)) {
        this.imagesByUri.set(uri, await createImageBitmap(await fetchBlob(uri)));
      }
    }
  }

  private drawLayer(layer: RenderLayer, timeS: number): void {
    const { context } = this;
    const { sourceRect, destinationRect, mask, keyframes } = layer;
    const origin = keyframes.length > 0 ? interpolateKeyframes(keyframes, timeS) : destinationRect;
    context.save();
    if (mask) {
      context.beginPath();
      context.roundRect(
        mask.rect.x,
        mask.rect.y,
        mask.rect.width,
        mask.rect.height,
        mask.cornerRadius,
      );
      context.clip();
    }
    context.drawImage(
      this.imagesByUri.get(layer.imageUri)!,
      sourceRect.x,
      sourceRect.y,
      sourceRect.width,
      sourceRect.height,
      origin.x,
      origin.y,
      destinationRect.width,
      destinationRect.height,
    );
    context.restore();
  }
}
