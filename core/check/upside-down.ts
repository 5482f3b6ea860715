const ROTATED_DIGITS: Record<string, string> = { 0: '0', 1: '1', 6: '9', 8: '8', 9: '6' };

/** What `code` reads as after a half turn ("86" gives "98"), or null when it is unreadable. */
export function readUpsideDown(code: string): string | null {
  if (/[^01689]/.test(code)) return null;
  return [...code]
    .reverse()
    .map((digit) => ROTATED_DIGITS[digit])
    .join('');
}
