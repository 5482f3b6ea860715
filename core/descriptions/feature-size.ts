import type { Translator } from '@/locales/translator';

import { findCellSymbol } from './symbols';

/** The text forms of column F, in metres. */
type FeatureSize =
  | { form: 'height'; first: number }
  | { form: 'area' | 'slope' | 'twoHeights'; first: number; second: number };

const NUMBER = String.raw`(\d{1,3}(?:[.,]\d{1,2})?|[.,]\d{1,2})\s*m?`;
const SIZE_PATTERN = new RegExp(String.raw`^${NUMBER}(?:\s*([x×*/|])\s*${NUMBER})?$`, 'i');
const SEPARATORS = { area: 'x', slope: '/', twoHeights: '|' };

/** Reads "2.5", "8x4", "0.5/3" and "2|3", also with decimal commas, spaces and units. */
export function parseFeatureSize(text: string): FeatureSize | null {
  const [, firstText, separator, secondText] = SIZE_PATTERN.exec(text.trim()) ?? [];
  if (firstText === undefined) return null;
  const first = Number(firstText.replace(',', '.'));
  if (secondText === undefined) return { form: 'height', first };
  const second = Number(secondText.replace(',', '.'));
  if (separator === SEPARATORS.slope) return { form: 'slope', first, second };
  if (separator === SEPARATORS.twoHeights) return { form: 'twoHeights', first, second };
  return { form: 'area', first, second };
}

/** The stored value of column F. A trailing zero keeps a height of 10.1 m from reading as an id. */
export function serialiseFeatureSize(size: FeatureSize): string {
  if (size.form !== 'height') return `${size.first}${SEPARATORS[size.form]}${size.second}`;
  const text = String(size.first);
  return findCellSymbol('f', text) ? `${text}0` : text;
}

/** A stored size with the user's decimal separator. `parseFeatureSize` reads the result. */
export function localiseFeatureSize(text: string, { formatNumber }: Translator): string {
  return text.replace(/\d+\.\d+/g, (decimal) => formatNumber(Number(decimal), 2));
}
