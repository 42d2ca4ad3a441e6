import { clampNumber } from '../math';
import type { Point, Size } from '../types';
import { MAP_SIZE } from './mapMetrics';
import { STANDARD_PANEL_HEIGHT } from './panelLayout';
import type { OverlayPosition } from './prefs';

/** Fractions of the media's short edge. */
const MARGIN = 0.04;
const GAP = 0.02;
/** The panel matches the map's height while 1000 panel units stay within these two lengths. */
const MIN_PANEL_SCALE = 0.25;
export const MAX_PANEL_SCALE = 0.46;

/** The panel stays beside the map unless it would be smaller than this share of a stacked one. */
const MIN_BESIDE_RATIO = 0.75;

/** Maps a group's units to media pixels. */
export interface GroupPlacement extends Point {
  scale: number;
}

export interface OverlayPlacement {
  map: GroupPlacement;
  panel: GroupPlacement;
  /** The distances in pixels over which `xPct` and `yPct` move the overlay from 0 to 100. */
  travel: Size;
}

/**
 * Places the map and the panel as one block inside the media, with the map towards the nearer
 * edge. It is a worklet, so that a gesture uses the same layout as the export.
 */
export function computePlacement(
  { xPct, yPct, sizePct }: OverlayPosition,
  mediaSize: Size,
  panelSize: Size,
): OverlayPlacement {
  'worklet';
  const shortEdge = Math.min(mediaSize.width, mediaSize.height);
  const margin = shortEdge * MARGIN;
  const availableWidth = mediaSize.width - 2 * margin;
  const availableHeight = mediaSize.height - 2 * margin;
  const mapLength = Math.max(Math.round((shortEdge * sizePct) / 100), 1);
  const gap = panelSize.width > 0 ? shortEdge * GAP : 0;

  // A lone line is scaled like a standard panel, so that it does not grow huge.
  const preferredScale = clampNumber(
    mapLength / Math.max(panelSize.height, STANDARD_PANEL_HEIGHT),
    (shortEdge * MIN_PANEL_SCALE) / MAP_SIZE,
    (shortEdge * MAX_PANEL_SCALE) / MAP_SIZE,
  );
  const fitPanel = (width: number, height: number): number =>
    Math.min(preferredScale, width / panelSize.width, height / panelSize.height);
  const besideScale = fitPanel(availableWidth - mapLength - gap, availableHeight);
  const stackedScale = Math.min(
    fitPanel(availableWidth, availableHeight - mapLength - gap),
    // A stacked panel matches the map's width where that leaves it legible.
    Math.max(mapLength / panelSize.width, (shortEdge * MIN_PANEL_SCALE) / MAP_SIZE),
  );
  const isBeside = besideScale >= stackedScale * MIN_BESIDE_RATIO;
  const panelScale = isBeside ? besideScale : stackedScale;
  const panelWidth = panelSize.width * panelScale;
  const panelHeight = panelSize.height * panelScale;

  const blockWidth = isBeside ? mapLength + gap + panelWidth : Math.max(mapLength, panelWidth);
  const blockHeight = isBeside ? Math.max(mapLength, panelHeight) : mapLength + gap + panelHeight;
  const travel = { width: availableWidth - blockWidth, height: availableHeight - blockHeight };
  const blockX = margin + (travel.width * xPct) / 100;
  const blockY = margin + (travel.height * yPct) / 100;
  const isRight = xPct > 50;
  const isBottom = yPct > 50;
  const isPanelRight = isBeside ? !isRight : isRight;
  const isPanelBottom = isBeside ? isBottom : !isBottom;
  return {
    map: {
      x: Math.round(blockX + (isRight ? blockWidth - mapLength : 0)),
      y: Math.round(blockY + (isBottom ? blockHeight - mapLength : 0)),
      scale: mapLength / MAP_SIZE,
    },
    panel: {
      x: Math.round(blockX + (isPanelRight ? blockWidth - panelWidth : 0)),
      y: Math.round(blockY + (isPanelBottom ? blockHeight - panelHeight : 0)),
      scale: panelScale,
    },
    travel,
  };
}

/** The position after a drag of `offset` media pixels, kept inside the media. */
export function movePosition(
  position: OverlayPosition,
  offset: Point,
  travel: Size,
): OverlayPosition {
  'worklet';
  return {
    xPct: clampNumber(position.xPct + (100 * offset.x) / Math.max(travel.width, 1), 0, 100),
    yPct: clampNumber(position.yPct + (100 * offset.y) / Math.max(travel.height, 1), 0, 100),
    sizePct: position.sizePct,
  };
}
