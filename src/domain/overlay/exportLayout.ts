import type { RenderLayer, RenderPlan } from '../renderPlan';
import type { Point, Rect, Size } from '../types';
import { listActiveKeyframes, type Graphic, type OverlayLayer } from './layers';
import type { PanelLayout } from './panelLayout';
import { computePlacement, type GroupPlacement } from './placement';
import type { OverlayPosition } from './prefs';
import { MAX_SHEET_SIZE, SpritePacker } from './spritePacking';

/**
 * An exporter keeps a sheet decoded while any of its sprites is visible. Sprites share a sheet only
 * with others of a similar lifetime, so that a lasting one does not keep brief ones in memory.
 */
const LIFETIMES = ['permanent', 'lasting', 'brief'] as const;
const MAX_BRIEF_DURATION_S = 5;

export interface Sprite {
  graphic: Graphic;
  /** The pixels of the sheet that the sprite owns. */
  rect: Rect;
  /** Maps the graphic's units to the sheet's pixels. */
  placement: GroupPlacement;
}

export interface SpriteSheet {
  size: Size;
  sprites: Sprite[];
}

/** A `RenderPlan` whose sheets are not rasterized yet. */
export interface ExportLayout {
  outputSize: Size;
  sheets: SpriteSheet[];
  layers: (Omit<RenderLayer, 'imageUri'> & { image: { uri: string } | { sheetIndex: number } })[];
}

interface PositionedLayer {
  layer: OverlayLayer;
  group: GroupPlacement;
  /** In output pixels, before the layer's motion. */
  rect: Rect;
}

type LayerSource = Pick<ExportLayout['layers'][number], 'image' | 'sourceRect'>;

export function layoutExport(
  mapLayers: OverlayLayer[],
  panel: PanelLayout,
  position: OverlayPosition,
  outputSize: Size,
): ExportLayout {
  const placement = computePlacement(position, outputSize, panel.size);
  const positionedLayers = [
    ...mapLayers.map(layer => positionLayer(layer, placement.map)),
    ...panel.layers.map(layer => positionLayer(layer, placement.panel)),
  ];
  const { sheets, sources } = packSources(positionedLayers);
  return {
    outputSize,
    sheets,
    layers: positionedLayers.map((positionedLayer, index) => {
      const { layer, group, rect } = positionedLayer;
      const keyframes = listActiveKeyframes(layer).map(({ timeS, x, y }) => ({
        timeS,
        x: rect.x + x * group.scale,
        y: rect.y + y * group.scale,
      }));
      const origin: Point = keyframes[0] ?? rect;
      return {
        ...sources[index],
        destinationRect: { ...rect, x: origin.x, y: origin.y },
        startS: layer.startS,
        endS: layer.endS,
        mask: layer.mask && {
          rect: convertRect(layer.mask.rect, group),
          cornerRadius: layer.mask.cornerRadius * group.scale,
        },
        keyframes: keyframes.length > 1 ? keyframes : [],
      };
    }),
  };
}

/** `sheetUris` has one PNG for each of the layout's sheets. */
export function buildRenderPlan(layout: ExportLayout, sheetUris: string[]): RenderPlan {
  return {
    outputSize: layout.outputSize,
    layers: layout.layers.map(({ image, ...layer }) => ({
      ...layer,
      imageUri: 'uri' in image ? image.uri : sheetUris[image.sheetIndex],
    })),
  };
}

function convertRect(rect: Rect, { x, y, scale }: GroupPlacement): Rect {
  return {
    x: x + rect.x * scale,
    y: y + rect.y * scale,
    width: rect.width * scale,
    height: rect.height * scale,
  };
}

/** Graphics get whole output pixels, so that a static one is copied without resampling. */
function positionLayer(layer: OverlayLayer, group: GroupPlacement): PositionedLayer {
  const exactRect = convertRect(layer.rect, group);
  if (layer.content.kind === 'image') {
    return { layer, group, rect: exactRect };
  }
  const x = Math.floor(exactRect.x);
  const y = Math.floor(exactRect.y);
  const width = Math.ceil(exactRect.x + exactRect.width) - x;
  const height = Math.ceil(exactRect.y + exactRect.height) - y;
  return { layer, group, rect: { x, y, width, height } };
}

function packSources(positionedLayers: PositionedLayer[]): {
  sheets: SpriteSheet[];
  sources: LayerSource[];
} {
  const packer = new SpritePacker();
  const sheets: SpriteSheet[] = [];
  const sources: LayerSource[] = new Array(positionedLayers.length);

  const addSource = (index: number): void => {
    const { layer, group, rect } = positionedLayers[index];
    const { content } = layer;
    if (content.kind === 'image') {
      sources[index] = { image: { uri: content.uri }, sourceRect: content.sourceRect };
      return;
    }
    const reduction = Math.min(MAX_SHEET_SIZE / Math.max(rect.width, rect.height), 1);
    const size = {
      width: Math.max(Math.round(rect.width * reduction), 1),
      height: Math.max(Math.round(rect.height * reduction), 1),
    };
    const { sheetIndex, x, y } = packer.addSprite(size);
    const sourceRect = { x, y, ...size };
    sheets[sheetIndex] ??= { size: packer.sheetSizes[sheetIndex], sprites: [] };
    sheets[sheetIndex].sprites.push({
      graphic: content,
      rect: sourceRect,
      placement: {
        x: x + (group.x - rect.x) * reduction,
        y: y + (group.y - rect.y) * reduction,
        scale: group.scale * reduction,
      },
    });
    sources[index] = { image: { sheetIndex }, sourceRect };
  };

  const indexesByStart = positionedLayers
    .map((_, index) => index)
    .sort((a, b) => positionedLayers[a].layer.startS - positionedLayers[b].layer.startS || a - b);
  for (const lifetime of LIFETIMES) {
    indexesByStart
      .filter(index => getLifetime(positionedLayers[index].layer) === lifetime)
      .forEach(addSource);
    packer.closeSheet();
  }
  return { sheets, sources };
}

function getLifetime({ startS, endS }: OverlayLayer): (typeof LIFETIMES)[number] {
  if (endS === null) {
    return 'permanent';
  }
  return endS - startS <= MAX_BRIEF_DURATION_S ? 'brief' : 'lasting';
}
