import { contours } from 'd3-contour';
import { clampNumber } from '../../src/domain/math';
import type { BaseMapStyle, MapRegion, Size } from '../../src/domain/types';
import { TERRAIN_STYLES, type TerrainStyle } from './mapStyles';
import {
  getGroundTexture,
  getRoadField,
  getTerrainHeight,
  getVegetation,
  WATER_LEVEL,
} from './terrain';
import { TerrainGrid } from './TerrainGrid';

const CONTOUR_CELL_COUNT = 110;
const GROUND_CELL_COUNTS = { muted: CONTOUR_CELL_COUNT, standard: 200, satellite: 340 };
const PEAK_HEIGHT = 0.8;
const INDEX_CONTOUR_INTERVAL = 4;

export type DrawingContext = CanvasRenderingContext2D | OffscreenCanvasRenderingContext2D;

function clampFraction(value: number): number {
  return clampNumber(value, 0, 1);
}

/** Colours the ground by height and vegetation, lit from the north-west. */
function drawGround(context: DrawingContext, grid: TerrainGrid, style: TerrainStyle): void {
  const { columnCount, rowCount, cellSizePx, offsetPx } = grid;
  const { groundColors, forestColor } = style;
  const heights = grid.sampleField(getTerrainHeight);
  const vegetation = style.forestOpacity > 0 ? grid.sampleField(getVegetation) : null;
  const texture = style.texture > 0 ? grid.sampleField(getGroundTexture) : null;
  const pixels = new ImageData(columnCount, rowCount);
  heights.forEach((height, index) => {
    const detail = texture?.[index] ?? 0;
    const heightFraction = clampFraction(
      (height + 0.15 * detail - WATER_LEVEL) / (PEAK_HEIGHT - WATER_LEVEL),
    );
    const colorPosition = heightFraction * (groundColors.length - 1);
    const colorIndex = Math.min(Math.floor(colorPosition), groundColors.length - 2);
    const forestDensity = (vegetation?.[index] ?? 0) + 0.5 * detail - 0.7 * Math.max(0, height);
    const forestWeight = style.forestOpacity * clampFraction(0.5 + 12 * forestDensity);
    const slope = (height - (heights[index - columnCount - 1] ?? height)) / grid.cellSizeHills;
    const brightness = 1 + style.shading * Math.tanh(slope / 5) + style.texture * detail;
    for (let channel = 0; channel < 3; channel++) {
      const [low, high] = [
        groundColors[colorIndex][channel],
        groundColors[colorIndex + 1][channel],
      ];
      const ground = low + (high - low) * (colorPosition - colorIndex);
      pixels.data[index * 4 + channel] =
        (ground + (forestColor[channel] - ground) * forestWeight) * brightness;
    }
    pixels.data[index * 4 + 3] = 255;
  });
  const raster = new OffscreenCanvas(columnCount, rowCount);
  raster.getContext('2d')!.putImageData(pixels, 0, 0);
  context.drawImage(raster, offsetPx, offsetPx, columnCount * cellSizePx, rowCount * cellSizePx);
}

/** The outline of the area where `values` is at least `threshold`, with its corners rounded. */
function traceContour(grid: TerrainGrid, values: number[], threshold: number): Path2D {
  const polygons = contours().size([grid.columnCount, grid.rowCount]).contour(values, threshold);
  const toPixels = (cells: number): number => grid.offsetPx + cells * grid.cellSizePx;
  const path = new Path2D();
  for (const ring of polygons.coordinates.flat()) {
    const [lastX, lastY] = ring[ring.length - 2];
    path.moveTo(toPixels((lastX + ring[0][0]) / 2), toPixels((lastY + ring[0][1]) / 2));
    for (let index = 1; index < ring.length; index++) {
      const [[x, y], [nextX, nextY]] = [ring[index - 1], ring[index]];
      path.quadraticCurveTo(
        toPixels(x),
        toPixels(y),
        toPixels((x + nextX) / 2),
        toPixels((y + nextY) / 2),
      );
    }
  }
  return path;
}

/** The interval halves as the view narrows, so every line of a wide view is in a close one too. */
function drawContours(
  context: DrawingContext,
  grid: TerrainGrid,
  heights: number[],
  pxPerPoint: number,
): void {
  const hillsPer100Points = (100 * pxPerPoint * grid.cellSizeHills) / grid.cellSizePx;
  const interval = Math.min(
    0.125,
    Math.max(1 / 128, 2 ** Math.round(Math.log2(hillsPer100Points / 5))),
  );
  const lastLevel = Math.floor(Math.max(...heights) / interval);
  for (let level = Math.ceil(Math.min(...heights) / interval); level <= lastLevel; level++) {
    context.lineWidth = (level % INDEX_CONTOUR_INTERVAL === 0 ? 1.3 : 0.7) * pxPerPoint;
    context.stroke(traceContour(grid, heights, level * interval));
  }
}

/** Draws `region` into the top left `sizePx` of the canvas. */
export function drawTerrain(
  context: DrawingContext,
  region: MapRegion,
  styleName: BaseMapStyle,
  sizePx: Size,
  pxPerPoint: number,
): void {
  const style = TERRAIN_STYLES[styleName];
  const grid = new TerrainGrid(region, sizePx, CONTOUR_CELL_COUNT);
  const heights = grid.sampleField(getTerrainHeight);
  context.save();
  context.beginPath();
  context.rect(0, 0, sizePx.width, sizePx.height);
  context.clip();
  drawGround(context, new TerrainGrid(region, sizePx, GROUND_CELL_COUNTS[styleName]), style);
  if (style.contourColor) {
    context.strokeStyle = style.contourColor;
    drawContours(context, grid, heights, pxPerPoint);
  }
  if (style.roadColor) {
    context.strokeStyle = style.roadColor;
    context.lineWidth = (style.contourColor ? 2.2 : 1) * pxPerPoint;
    context.stroke(traceContour(grid, grid.sampleField(getRoadField), 0));
  }
  const lakes = traceContour(
    grid,
    heights.map(height => -height),
    -WATER_LEVEL,
  );
  context.fillStyle = style.waterColor;
  context.strokeStyle = style.shoreColor;
  context.lineWidth = pxPerPoint;
  context.fill(lakes, 'evenodd');
  context.stroke(lakes);
  context.restore();
}
