import { projectToWorld } from '../../src/domain/mercator';
import type { MapRegion, Size } from '../../src/domain/types';
import { BASE_FREQUENCY } from './terrain';

/** Cells outside the view, which keep the contours' closing edges out of sight. */
const MARGIN_CELL_COUNT = 2;
/** A wider view shows a reduced copy of the terrain, whose hills would otherwise be noise. */
const MAX_HILL_COUNT = 10;

/** A lattice of terrain samples that covers a map region. */
export class TerrainGrid {
  readonly columnCount: number;
  readonly rowCount: number;
  readonly cellSizePx: number;
  /** In terrain units, where 1 is about the width of a hill. */
  readonly cellSizeHills: number;
  readonly offsetPx: number;

  private readonly left: number;
  private readonly top: number;
  private readonly cellSize: number;

  constructor(region: MapRegion, sizePx: Size, longEdgeCellCount: number) {
    const hillCount = region.mercatorWidth * BASE_FREQUENCY;
    const reduction = 2 ** Math.max(0, Math.ceil(Math.log2(hillCount / MAX_HILL_COUNT)));
    const unitsPerPx = region.mercatorWidth / sizePx.width / reduction;
    const center = projectToWorld(region.center);
    this.cellSizePx = Math.max(sizePx.width, sizePx.height) / longEdgeCellCount;
    this.cellSize = this.cellSizePx * unitsPerPx;
    this.cellSizeHills = this.cellSize * BASE_FREQUENCY;
    this.offsetPx = -MARGIN_CELL_COUNT * this.cellSizePx;
    this.columnCount = Math.ceil(sizePx.width / this.cellSizePx) + 2 * MARGIN_CELL_COUNT;
    this.rowCount = Math.ceil(sizePx.height / this.cellSizePx) + 2 * MARGIN_CELL_COUNT;
    this.left = center.x / reduction + (this.offsetPx - sizePx.width / 2) * unitsPerPx;
    this.top = center.y / reduction + (this.offsetPx - sizePx.height / 2) * unitsPerPx;
  }

  /** The value at each cell's centre, row by row. */
  sampleField(getValue: (mercatorX: number, mercatorY: number) => number): number[] {
    const values: number[] = [];
    for (let row = 0.5; row < this.rowCount; row++) {
      for (let column = 0.5; column < this.columnCount; column++) {
        values.push(getValue(this.left + column * this.cellSize, this.top + row * this.cellSize));
      }
    }
    return values;
  }
}
