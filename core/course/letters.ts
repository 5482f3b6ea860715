const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** 0 is "A", 25 is "Z" and 26 is "AA". */
export function formatLetterIndex(index: number): string {
  const prefixIndex = Math.floor(index / ALPHABET.length) - 1;
  const prefix = prefixIndex >= 0 ? formatLetterIndex(prefixIndex) : '';
  return prefix + ALPHABET.charAt(index % ALPHABET.length);
}
