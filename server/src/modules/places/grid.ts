// A quadtree of square latitude/longitude cells, counted from (-90, -180). Level 0 is the world.
// Migration 0003_catalog_search has the SQL counterparts of these functions and constants.

import type { BoundingBox } from './boundingBox.js';

/** The finest level in `place_cell_counts` and in the search index. */
export const MAX_COUNTED_LEVEL = 13;

export interface Cell {
  level: number;
  x: number;
  y: number;
}

export const ROOT_CELL: Cell = { level: 0, x: 0, y: 0 };

export function getCellX(lon: number, level: number): number {
  return Math.min(Math.floor(((lon + 180) / 360) * 2 ** level), 2 ** level - 1);
}

export function getCellY(lat: number, level: number): number {
  return Math.floor(((lat + 90) / 360) * 2 ** level);
}

/** The key is unique across the levels up to `MAX_COUNTED_LEVEL`. */
export function getCellKey({ level, x, y }: Cell): number {
  return (1 << (2 * level)) + (y << level) + x;
}

export function getCellBox({ level, x, y }: Cell): BoundingBox {
  const size = 360 / 2 ** level;
  return [x * size - 180, y * size - 90, (x + 1) * size - 180, Math.min((y + 1) * size - 90, 90)];
}

export function getChildCells({ level, x, y }: Cell): Cell[] {
  return [0, 1].flatMap((row) =>
    [0, 1].map((column) => ({ level: level + 1, x: 2 * x + column, y: 2 * y + row })),
  );
}

/** The search index holds only the odd levels, so a cell of an even level is found by its children. */
export function getIndexKeys(cell: Cell): number[] {
  return (cell.level % 2 === 1 ? [cell] : getChildCells(cell)).map(getCellKey);
}
