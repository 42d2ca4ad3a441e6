import type { Quantity } from '../format/quantities';
import { findFloorIndex, interpolateNumber } from '../math';
import type { LayerMask, PositionKeyframe } from '../renderPlan';
import type { Point, Rect, Size } from '../types';
import type { OverlayStyle } from './prefs';
import { translateRect } from './rects';

export interface PanelLabel {
  text: string;
  /** The left end of the baseline. */
  origin: Point;
}

/** Vector content, in the units of its layer's group. */
export type Graphic =
  | { kind: 'backdrop' }
  | { kind: 'route'; style: OverlayStyle; lines: Point[][]; gaps: Point[][]; covered: Point[][] }
  | { kind: 'trail'; style: OverlayStyle; lines: Point[][] }
  | { kind: 'marker'; style: OverlayStyle; center: Point }
  | { kind: 'frame'; cornerRadius: number }
  | {
      kind: 'panel';
      size: Size;
      cornerRadius: number;
      labels: PanelLabel[];
      /** The left end of the brand mark's baseline, or null when it is not drawn. */
      brandOrigin: Point | null;
    }
  | { kind: 'value'; quantity: Quantity; origin: Point; fontSize: number; unitFontSize: number };

export interface ImageCrop {
  kind: 'image';
  uri: string;
  imageSize: Size;
  sourceRect: Rect;
}

/**
 * One element of an overlay over the whole clip. The preview and the export draw the same layers.
 * Lengths are in the units of the layer's group, the map or the panel, so they do not depend on
 * the overlay's position or size.
 */
export interface OverlayLayer {
  /** Unique in the group. */
  id: string;
  content: Graphic | ImageCrop;
  /** Bounds the content. */
  rect: Rect;
  startS: number;
  endS: number | null;
  mask: LayerMask | null;
  /** Offsets added to `rect`, sorted by time. Empty for a static layer. */
  motion: PositionKeyframe[];
}

/** An unmasked, static layer that is always visible, unless `options` says otherwise. */
export function createLayer(
  id: string,
  content: OverlayLayer['content'],
  rect: Rect,
  options: Partial<Pick<OverlayLayer, 'startS' | 'endS' | 'mask' | 'motion'>> = {},
): OverlayLayer {
  return { id, content, rect, startS: 0, endS: null, mask: null, motion: [], ...options };
}

export function isLayerActive(
  { startS, endS }: Pick<OverlayLayer, 'startS' | 'endS'>,
  timeS: number,
): boolean {
  return startS <= timeS && (endS === null || timeS < endS);
}

export function getLayerRect(layer: OverlayLayer, timeS: number): Rect {
  return layer.motion.length === 0
    ? layer.rect
    : translateRect(layer.rect, interpolateKeyframes(layer.motion, timeS));
}

/** Linear, and clamped at both ends. `keyframes` has at least one element. */
export function interpolateKeyframes(keyframes: PositionKeyframe[], timeS: number): Point {
  const index = findKeyframeIndex(keyframes, timeS);
  const from = keyframes[index];
  const to = keyframes[index + 1];
  if (!to || timeS <= from.timeS) {
    return { x: from.x, y: from.y };
  }
  const fraction = (timeS - from.timeS) / (to.timeS - from.timeS);
  return {
    x: interpolateNumber(from.x, to.x, fraction),
    y: interpolateNumber(from.y, to.y, fraction),
  };
}

/** The keyframes that affect the layer while it is active. */
export function listActiveKeyframes({ motion, startS, endS }: OverlayLayer): PositionKeyframe[] {
  const endIndex = endS === null ? motion.length : findKeyframeIndex(motion, endS) + 2;
  return motion.slice(findKeyframeIndex(motion, startS), endIndex);
}

function findKeyframeIndex(keyframes: PositionKeyframe[], timeS: number): number {
  return Math.max(
    findFloorIndex(keyframes.length, index => keyframes[index].timeS, timeS),
    0,
  );
}
