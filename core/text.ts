export const DETAIL_SEPARATOR = ' · ';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** `maxLength` counts UTF-16 code units. A surrogate pair at the limit is omitted whole. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, '');
}

/** 0 is "A", 25 is "Z" and 26 is "AA". */
export function formatLetterIndex(index: number): string {
  const prefixIndex = Math.floor(index / ALPHABET.length) - 1;
  const prefix = prefixIndex >= 0 ? formatLetterIndex(prefixIndex) : '';
  return prefix + ALPHABET.charAt(index % ALPHABET.length);
}
