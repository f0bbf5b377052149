import type { Coordinates } from '../routing/distance.js';
import {
  type BoundingBox,
  calculateMaxDistanceM,
  calculateMinDistanceM,
  intersectBoxes,
  splitAtAntimeridian,
} from './boundingBox.js';
import type { DenseCellCounts } from './denseCells.js';
import { type Cell, getCellBox, getCellKey, getChildCells, ROOT_CELL } from './grid.js';

/** Absorbs rounding differences between the distances of cells and those computed in SQL. */
const DISTANCE_TOLERANCE_M = 1;
/** A batch of several smaller cells follows the circle around the origin more closely. */
const MAX_CELL_SHARE_OF_BATCH = 1 / 3;

interface SearchArea {
  origin: Coordinates;
  bbox: BoundingBox;
  /** Earlier pages hold the places that are nearer than this. */
  minDistanceM: number;
}

interface QueueEntry {
  cell: Cell;
  rowCount: number;
  /** No place in the cell is nearer than this. */
  minDistanceM: number;
}

/**
 * Hands out disjoint cells that together cover a search area, nearest first. The counts only decide
 * the size of each batch, so a count that is out of date cannot change a result.
 */
export class CellQueue {
  private readonly entries: QueueEntry[] = [];

  constructor(
    private readonly area: SearchArea,
    private readonly denseCellCounts: DenseCellCounts,
  ) {
    this.enqueueCell(ROOT_CELL, this.getDenseCount(ROOT_CELL) ?? 0);
  }

  /** Removes the nearest cells within `maxDistanceM`, until they hold `batchSize` rows. */
  dequeueBatch(batchSize: number, maxDistanceM: number): Cell[] {
    const cells: Cell[] = [];
    let rowCount = 0;
    while (rowCount < batchSize) {
      const entry = this.entries[0];
      if (!entry || entry.minDistanceM > maxDistanceM) {
        break;
      }
      this.entries.shift();
      const denseCount = this.getDenseCount(entry.cell) ?? 0;
      if (denseCount > batchSize * MAX_CELL_SHARE_OF_BATCH) {
        this.enqueueChildren(entry);
      } else {
        cells.push(entry.cell);
        rowCount += entry.rowCount;
      }
    }
    return cells;
  }

  private getDenseCount(cell: Cell): number | undefined {
    return this.denseCellCounts.get(getCellKey(cell));
  }

  /** The children that are not dense share the parent's remaining rows equally. */
  private enqueueChildren(parent: QueueEntry): void {
    const children = getChildCells(parent.cell);
    const denseCounts = children.flatMap((child) => this.getDenseCount(child) ?? []);
    const remainingCount = denseCounts.reduce((rest, count) => rest - count, parent.rowCount);
    const estimatedCount = remainingCount / (children.length - denseCounts.length);
    for (const child of children) {
      this.enqueueCell(child, this.getDenseCount(child) ?? estimatedCount);
    }
    this.entries.sort((first, second) => first.minDistanceM - second.minDistanceM);
  }

  private enqueueCell(cell: Cell, rowCount: number): void {
    const { origin, bbox, minDistanceM } = this.area;
    const boxes = splitAtAntimeridian(bbox)
      .map((box) => intersectBoxes(box, getCellBox(cell)))
      .filter((box) => box !== undefined)
      .filter((box) => calculateMaxDistanceM(origin, box) + DISTANCE_TOLERANCE_M >= minDistanceM);
    if (boxes.length === 0) {
      return;
    }
    const distanceM = Math.min(...boxes.map((box) => calculateMinDistanceM(origin, box)));
    this.entries.push({ cell, rowCount, minDistanceM: distanceM - DISTANCE_TOLERANCE_M });
  }
}
