const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** `maxLength` counts UTF-16 code units. A surrogate pair at the limit is omitted whole. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, '');
}
