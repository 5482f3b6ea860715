import type { Translator } from '@/locales/translator';

import { parseScale, type ParsedNumber } from './number-input';

/** From the plan of a classroom to a road atlas. */
const SCALE_RANGE = { min: 10, max: 1_000_000 };

interface NumberRange {
  min: number;
  max: number;
}

/** `error` is the message to show. */
export type CheckedNumber = { value: number; error: null } | { value: null; error: string };

export function checkRange(
  { value, errorKey }: ParsedNumber,
  { min, max }: NumberRange,
  { t, formatNumber }: Translator,
): CheckedNumber {
  if (errorKey) return { value: null, error: t(errorKey) };
  if (value >= min && value <= max) return { value, error: null };
  const limits = { min: formatNumber(min, 2), max: formatNumber(max, 2) };
  return { value: null, error: t('common.input.outOfRange', limits) };
}

export function checkScale(text: string, translator: Translator): CheckedNumber {
  return checkRange(parseScale(text), SCALE_RANGE, translator);
}
