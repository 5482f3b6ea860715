import { sumNumbers } from '@/core/numbers';

const NAMED_COLOURS = [
  { name: 'red', colour: '#D82020' },
  { name: 'orange', colour: '#F07800' },
  { name: 'yellow', colour: '#F0D000' },
  { name: 'green', colour: '#209030' },
  { name: 'blue', colour: '#1060D0' },
  { name: 'purple', colour: '#9028A0' },
  { name: 'pink', colour: '#F04090' },
  { name: 'brown', colour: '#7A4A28' },
  { name: 'black', colour: '#101010' },
  { name: 'white', colour: '#FFFFFF' },
] as const;

const CHANNEL_OFFSETS = [1, 3, 5];

/** The name of the basic colour nearest to `colour` (`#RRGGBB`). */
export function findColourName(colour: string) {
  return NAMED_COLOURS.reduce((nearest, candidate) =>
    getSquaredDistance(colour, candidate.colour) < getSquaredDistance(colour, nearest.colour)
      ? candidate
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
