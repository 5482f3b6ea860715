import { memoizeByIdentity } from '@/core/memoize';
import type { Point } from '@/types/geometry';

export const PUNCH_GRID_SIZE = 7;
export const PIN_COUNT = PUNCH_GRID_SIZE * PUNCH_GRID_SIZE;

export function createEmptyPins(): boolean[] {
  return new Array<boolean>(PIN_COUNT).fill(false);
}

/** Column (`x`) and row (`y`) of each pin, counted from zero. */
export function getPinPositions(pins: readonly boolean[]): Point[] {
  const positions: Point[] = [];
  pins.forEach((isSet, index) => {
    if (isSet)
      positions.push({ x: index % PUNCH_GRID_SIZE, y: Math.floor(index / PUNCH_GRID_SIZE) });
  });
  return positions;
}

/** The four rotations of a square and their mirror images. */
const SYMMETRIES: ((point: Point) => Point)[] = [
  ({ x, y }) => ({ x, y }),
  ({ x, y }) => ({ x: -y, y: x }),
  ({ x, y }) => ({ x: -x, y: -y }),
  ({ x, y }) => ({ x: y, y: -x }),
  ({ x, y }) => ({ x: -x, y }),
  ({ x, y }) => ({ x: y, y: x }),
  ({ x, y }) => ({ x, y: -y }),
  ({ x, y }) => ({ x: -y, y: -x }),
];

/** Two patterns have the same key when one is the other rotated, mirrored or translated. */
export const getLookAlikeKey = memoizeByIdentity((pins: readonly boolean[]): string => {
  const positions = getPinPositions(pins);
  return SYMMETRIES.map((transform) => formatFromOrigin(positions.map(transform))).reduce(
    (lowestKey, key) => (key < lowestKey ? key : lowestKey),
  );
});

function formatFromOrigin(positions: Point[]): string {
  const left = Math.min(...positions.map(({ x }) => x));
  const top = Math.min(...positions.map(({ y }) => y));
  return positions
    .map(({ x, y }) => (y - top) * PUNCH_GRID_SIZE + (x - left))
    .sort((a, b) => a - b)
    .join();
}
