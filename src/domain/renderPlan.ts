import type { Point, Rect, Size } from './types';

/**
 * Compositing instructions for one export. All geometry is in pixels with a top-left origin, and
 * destinations refer to the upright output.
 */
export interface RenderPlan {
  /** The exporter scales the upright source to this size. */
  outputSize: Size;
  /** Back to front. A photo is composited at time 0. */
  layers: RenderLayer[];
}

export interface RenderLayer {
  /** A PNG file. Many layers can share one sprite sheet. */
  imageUri: string;
  sourceRect: Rect;
  destinationRect: Rect;
  /** The layer is visible while `startS <= time < endS`. A null `endS` has no upper bound. */
  startS: number;
  endS: number | null;
  /** Clips the layer. It is fixed in the output and does not follow `keyframes`. */
  mask: LayerMask | null;
  /**
   * Replaces the origin of `destinationRect`. Sorted by time, interpolated linearly and clamped at
   * both ends. Empty for a static layer.
   */
  keyframes: PositionKeyframe[];
}

export interface LayerMask {
  rect: Rect;
  cornerRadius: number;
}

export interface PositionKeyframe extends Point {
  timeS: number;
}
