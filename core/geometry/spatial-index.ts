import type { Rect, Size } from '@/types/geometry';

const TARGET_ITEMS_PER_CELL = 3;

export interface SpatialIndex<Item> {
  insertItem: (item: Item, bounds: Rect) => void;
  /** The items whose bounds overlap `area`, each once. */
  findItems: (area: Rect) => Item[];
}

interface Entry<Item> {
  item: Item;
  left: number;
  top: number;
  right: number;
  bottom: number;
  /** Prevents duplicates in a result when the entry spans several cells. */
  lastQueryId: number;
}

/** A uniform grid over a page. Items beyond the page go into the border cells. */
export function createSpatialIndex<Item>(
  pageSize: Size,
  expectedItemCount: number,
  minCellSize: number,
): SpatialIndex<Item> {
  const cellArea = (pageSize.width * pageSize.height * TARGET_ITEMS_PER_CELL) / expectedItemCount;
  const cellSize = Math.max(Math.sqrt(cellArea), minCellSize);
  const lastColumn = Math.floor(pageSize.width / cellSize);
  const lastRow = Math.floor(pageSize.height / cellSize);
  const cells: Entry<Item>[][] = [];
  let queryId = 0;

  const getGridIndex = (coordinate: number, lastIndex: number) => {
    const index = coordinate <= 0 ? 0 : Math.floor(coordinate / cellSize);
    return index < lastIndex ? index : lastIndex;
  };

  // Without a JIT, an array of cells or a `for…of` iterator costs more than these loops' bodies.
  return {
    insertItem: (item, { x: left, y: top, width, height }) => {
      const entry = { item, left, top, right: left + width, bottom: top + height, lastQueryId: 0 };
      const startColumn = getGridIndex(left, lastColumn);
      const endColumn = getGridIndex(entry.right, lastColumn);
      const endRow = getGridIndex(entry.bottom, lastRow);
      for (let row = getGridIndex(top, lastRow); row <= endRow; row++) {
        for (let column = startColumn; column <= endColumn; column++) {
          (cells[row * (lastColumn + 1) + column] ??= []).push(entry);
        }
      }
    },
    findItems: ({ x: left, y: top, width, height }) => {
      const items: Item[] = [];
      if (cells.length === 0) return items;
      const right = left + width;
      const bottom = top + height;
      const startColumn = getGridIndex(left, lastColumn);
      const endColumn = getGridIndex(right, lastColumn);
      const endRow = getGridIndex(bottom, lastRow);
      queryId++;
      for (let row = getGridIndex(top, lastRow); row <= endRow; row++) {
        for (let column = startColumn; column <= endColumn; column++) {
          const cell = cells[row * (lastColumn + 1) + column];
          if (!cell) continue;
          for (let index = 0; index < cell.length; index++) {
            const entry = cell[index] as Entry<Item>;
            const overlaps =
              entry.left <= right &&
              entry.right >= left &&
              entry.top <= bottom &&
              entry.bottom >= top;
            if (!overlaps || entry.lastQueryId === queryId) continue;
            entry.lastQueryId = queryId;
            items.push(entry.item);
          }
        }
      }
      return items;
    },
  };
}
