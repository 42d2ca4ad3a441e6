import type { Point, Size } from '../types';

export const MAX_SHEET_SIZE = 4096;
/** Transparent pixels between sprites, so that sampling never reaches a neighbour. */
const GUTTER = 2;
/** A sprite joins a shelf only if it fills this share of the shelf's height. */
const MIN_SHELF_FILL = 0.7;

export interface SpriteSlot extends Point {
  sheetIndex: number;
}

interface Shelf {
  y: number;
  height: number;
  nextX: number;
}

/** Packs rectangles in rows, in the order given. It never returns to an earlier sheet. */
export class SpritePacker {
  /** The part of each sheet that is in use. */
  readonly sheetSizes: Size[] = [];
  private shelves: Shelf[] = [];

  /** Both dimensions are whole and at most `MAX_SHEET_SIZE`. */
  addSprite({ width, height }: Size): SpriteSlot {
    const shelf = this.findShelf(width, height) ?? this.addShelf(height);
    const sheetIndex = this.sheetSizes.length - 1;
    const sheetSize = this.sheetSizes[sheetIndex];
    const slot = { sheetIndex, x: shelf.nextX, y: shelf.y };
    shelf.nextX += width + GUTTER;
    sheetSize.width = Math.max(sheetSize.width, slot.x + width);
    sheetSize.height = Math.max(sheetSize.height, slot.y + height);
    return slot;
  }

  /** Makes the next sprite start a new sheet. */
  closeSheet(): void {
    this.shelves = [];
  }

  private findShelf(width: number, height: number): Shelf | undefined {
    const minFill = this.hasRoomForShelf(height) ? MIN_SHELF_FILL : 0;
    return this.shelves.find(
      shelf =>
        height <= shelf.height &&
        height >= shelf.height * minFill &&
        shelf.nextX + width <= MAX_SHEET_SIZE,
    );
  }

  private addShelf(height: number): Shelf {
    if (!this.hasRoomForShelf(height)) {
      this.closeSheet();
    }
    if (this.shelves.length === 0) {
      this.sheetSizes.push({ width: 0, height: 0 });
    }
    const shelf = { y: this.getNextShelfY(), height, nextX: 0 };
    this.shelves.push(shelf);
    return shelf;
  }

  private hasRoomForShelf(height: number): boolean {
    return this.getNextShelfY() + height <= MAX_SHEET_SIZE;
  }

  private getNextShelfY(): number {
    const lastShelf = this.shelves[this.shelves.length - 1];
    return lastShelf ? lastShelf.y + lastShelf.height + GUTTER : 0;
  }
}
