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

  const getGridIndex = (coordinate: number, lastIndex: number) =>
    coordinate <= 0 ? 0 : Math.min(Math.floor(coordinate / cellSize), lastIndex);

  const getCells = (left: number, top: number, right: number, bottom: number) => {
    const startColumn = getGridIndex(left, lastColumn);
    const endColumn = getGridIndex(right, lastColumn);
    const endRow = getGridIndex(bottom, lastRow);
    const result: Entry<Item>[][] = [];
    for (let row = getGridIndex(top, lastRow); row <= endRow; row++) {
      for (let column = startColumn; column <= endColumn; column++) {
        result.push((cells[row * (lastColumn + 1) + column] ??= []));
      }
    }
    return result;
  };

  return {
    insertItem: (item, { x: left, y: top, width, height }) => {
      const entry = { item, left, top, right: left + width, bottom: top + height, lastQueryId: 0 };
      getCells(left, top, entry.right, entry.bottom).forEach((cell) => cell.push(entry));
    },
    findItems: ({ x: left, y: top, width, height }) => {
      const items: Item[] = [];
      if (cells.length === 0) return items;
      const right = left + width;
      const bottom = top + height;
      queryId++;
      for (const cell of getCells(left, top, right, bottom)) {
        // Without a JIT, the iterator of `for…of` costs as much as this loop's body.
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
      return items;
    },
  };
}
