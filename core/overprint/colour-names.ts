import { SWATCH_COLOURS } from '@/constants/palette';
import { sumNumbers } from '@/core/numbers';

const CHANNEL_OFFSETS = [1, 3, 5];

/** The name of the swatch nearest to `colour` (`#RRGGBB`). */
export function findColourName(colour: string) {
  return SWATCH_COLOURS.reduce((nearest, swatch) =>
    getSquaredDistance(colour, swatch.hex) < getSquaredDistance(colour, nearest.hex)
      ? swatch
      : nearest,
  ).name;
}

function getSquaredDistance(a: string, b: string): number {
  return sumNumbers(
    CHANNEL_OFFSETS.map((offset) => (parseChannel(a, offset) - parseChannel(b, offset)) ** 2),
  );
}

function parseChannel(colour: string, offset: number): number {
  return parseInt(colour.slice(offset, offset + 2), 16);
}
