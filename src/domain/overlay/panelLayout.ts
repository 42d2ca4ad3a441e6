import { splitIntoChunks } from '../collections';
import type { Point, Size } from '../types';
import { createLayer, type OverlayLayer, type PanelLabel } from './layers';
import { SHADOW_EXTENT } from './mapMetrics';
import {
  BRAND_ICON_ADVANCE,
  BRAND_NAME,
  FONT_SIZES,
  estimateLabelWidth,
  estimateQuantityWidth,
  estimateTextWidth,
} from './panelText';
import type { OverlayShape } from './prefs';
import type { MetricSeries } from './readings';
import { expandRect } from './rects';

/** A panel of this height is as tall as the map, and a slightly shorter one is stretched to it. */
export const STANDARD_PANEL_HEIGHT = 910;
const MIN_STRETCHED_HEIGHT = 600;
const PADDING = 96;
const BRAND_ONLY_PADDING = 58;
const COLUMN_GAP = 44;
const LABEL_GAP = 40;
const ROW_GAP = 84;
const BRAND_WIDTH = BRAND_ICON_ADVANCE + estimateTextWidth(BRAND_NAME, FONT_SIZES.brand);
/** The height of digits and capitals, in ems. */
const CAP_HEIGHT = 0.72;
/** A value's layer reaches this far above and below its baseline, in ems. */
const ASCENT = 0.84;
const DESCENT = 0.24;
const SIDE_BEARING = 8;

const CORNER_RADII: Record<OverlayShape, number> = { rectangle: 0, rounded: 128, circle: 170 };

/** The card that holds the metrics and the brand mark. */
export interface PanelLayout {
  /** Constant over the clip, and zero when there is nothing to show. */
  size: Size;
  layers: OverlayLayer[];
}

interface Cell {
  series: MetricSeries;
  label: string;
  fontSize: number;
  unitFontSize: number;
  valueWidths: number[];
  width: number;
}

/** The first metric is the headline. The rest follow in rows of two. */
export function layoutPanel(
  allSeries: MetricSeries[],
  hasBrand: boolean,
  shape: OverlayShape,
): PanelLayout {
  if (allSeries.length === 0 && !hasBrand) {
    return { size: { width: 0, height: 0 }, layers: [] };
  }
  const cells = allSeries.map((series, index) => measureCell(series, index === 0));
  const rows = cells.length > 0 ? [[cells[0]], ...splitIntoChunks(cells.slice(1), 2)] : [];
  const padding = rows.length > 0 ? PADDING : BRAND_ONLY_PADDING;
  const rowsHeight = rows.reduce((sum, row) => sum + ROW_GAP + getRowHeight(row), -ROW_GAP);
  const brandHeight = hasBrand ? ROW_GAP + FONT_SIZES.brand * CAP_HEIGHT : 0;
  const naturalHeight = rowsHeight + brandHeight + 2 * padding;
  const height =
    naturalHeight < MIN_STRETCHED_HEIGHT
      ? naturalHeight
      : Math.max(naturalHeight, STANDARD_PANEL_HEIGHT);

  const pairedRows = rows.filter(row => row.length === 2);
  const secondColumnX = Math.max(0, ...pairedRows.map(row => row[0].width)) + COLUMN_GAP;
  const labels: PanelLabel[] = [];
  const valueLayers: OverlayLayer[][] = [];
  let contentWidth = hasBrand ? BRAND_WIDTH : 0;
  // Spare height goes above the brand mark, or around the rows when there is none.
  let rowY = padding + (hasBrand ? 0 : (height - naturalHeight) / 2);
  for (const row of rows) {
    const labelY = rowY + FONT_SIZES.label * CAP_HEIGHT;
    const valueY = rowY + getRowHeight(row);
    for (const [columnIndex, cell] of row.entries()) {
      const x = padding + columnIndex * secondColumnX;
      labels.push({ text: cell.label, origin: { x, y: labelY } });
      valueLayers.push(buildValueLayers(cell, { x, y: valueY }));
      contentWidth = Math.max(contentWidth, columnIndex * secondColumnX + cell.width);
    }
    rowY = valueY + ROW_GAP;
  }

  // Estimated widths exceed the drawn ones, which supplies the rest of the right padding.
  const size = { width: contentWidth + 1.5 * padding, height };
  const card = {
    kind: 'panel' as const,
    size,
    cornerRadius: Math.min(CORNER_RADII[shape], height / 2),
    labels,
    brandOrigin: hasBrand ? { x: padding, y: height - padding } : null,
  };
  const cardLayer = createLayer('panel', card, expandRect({ x: 0, y: 0, ...size }, SHADOW_EXTENT));
  return { size, layers: [cardLayer, ...valueLayers.flat()] };
}

/** From the top of the label to the baseline of the value. */
function getRowHeight(row: Cell[]): number {
  return (FONT_SIZES.label + row[0].fontSize) * CAP_HEIGHT + LABEL_GAP;
}

function measureCell(series: MetricSeries, isHeadline: boolean): Cell {
  const label = series.label.toUpperCase();
  const fontSize = isHeadline ? FONT_SIZES.headline : FONT_SIZES.value;
  const unitFontSize = isHeadline ? FONT_SIZES.headlineUnit : FONT_SIZES.valueUnit;
  const valueWidths = series.values.map(({ quantity }) =>
    estimateQuantityWidth(quantity, fontSize, unitFontSize),
  );
  const width = valueWidths.reduce((a, b) => Math.max(a, b), estimateLabelWidth(label));
  return { series, label, fontSize, unitFontSize, valueWidths, width };
}

function buildValueLayers(cell: Cell, origin: Point): OverlayLayer[] {
  const { series, fontSize, unitFontSize, valueWidths } = cell;
  return series.values.map(({ startS, quantity }, index) =>
    createLayer(
      `${series.metric}-${startS}`,
      { kind: 'value', quantity, origin, fontSize, unitFontSize },
      {
        x: origin.x - SIDE_BEARING,
        y: origin.y - fontSize * ASCENT,
        width: valueWidths[index] + 2 * SIDE_BEARING,
        height: fontSize * (ASCENT + DESCENT),
      },
      { startS, endS: series.values[index + 1]?.startS ?? null },
    ),
  );
}
