import type { MessageKey } from '@/locales/translator';

export type ParsedNumber =
  { value: number; errorKey: null } | { value: null; errorKey: MessageKey };

/** Plain digits, or groups of three that are all divided by the same separator. */
const INTEGER_PATTERN = /^[+-]?(?:\d+|[1-9]\d{0,2}([ .,'’])\d{3}(?:\1\d{3})*)$/;
/** "1,500" is 1500 in English and 1.5 in French; "1.500" is the reverse. */
const AMBIGUOUS_PATTERN = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const DECIMAL_PATTERN = /^([+-]?)([^+-]*)([.,])(\d*)$/;
const SCALE_PREFIX_PATTERN = /^1 ?[:/] ?/;
/** French writes scales as ordinals: "1/5000e". */
const ORDINAL_SUFFIX_PATTERN = / ?(?:i?[eè]me|[eè])$/;

function createResult(value: number): ParsedNumber {
  return Number.isFinite(value)
    ? { value, errorKey: null }
    : createError('common.input.notANumber');
}

function createError(errorKey: MessageKey): ParsedNumber {
  return { value: null, errorKey };
}

/** NFKC converts full-width digits and no-break spaces to their ASCII forms. */
function normaliseText(text: string): string {
  return text.normalize('NFKC').replace('−', '-').replace(/\s+/g, ' ').trim().toLowerCase();
}

function removeGroupSeparators(integerText: string): string {
  return integerText.replace(/[^\d-]/g, '');
}

/** Accepts a decimal comma or point, digit grouping, and `unit` after the number. */
export function parseDecimal(text: string, unit = ''): ParsedNumber {
  let input = normaliseText(text);
  if (unit && input.endsWith(unit.toLowerCase())) input = input.slice(0, -unit.length).trim();
  if (!/\d/.test(input)) return createError('common.input.notANumber');
  if (AMBIGUOUS_PATTERN.test(input)) return createError('common.input.ambiguousNumber');
  if (INTEGER_PATTERN.test(input)) return createResult(Number(removeGroupSeparators(input)));

  const [, sign, wholePart = '', separator, fraction] = DECIMAL_PATTERN.exec(input) ?? [];
  if (!separator || wholePart.includes(separator) || !INTEGER_PATTERN.test(wholePart || '0')) {
    return createError('common.input.notANumber');
  }
  return createResult(Number(`${sign}${removeGroupSeparators(wholePart)}.${fraction}`));
}

export function parseInteger(text: string): ParsedNumber {
  const input = normaliseText(text);
  if (INTEGER_PATTERN.test(input)) return createResult(Number(removeGroupSeparators(input)));
  const decimal = parseDecimal(input);
  return Number.isInteger(decimal.value) ? decimal : createError('common.input.notAnInteger');
}

/** Returns the denominator of "1:5000", "1/5 000" or "5000". */
export function parseScale(text: string): ParsedNumber {
  const denominatorText = normaliseText(text)
    .replace(SCALE_PREFIX_PATTERN, '')
    .replace(ORDINAL_SUFFIX_PATTERN, '');
  const denominator = Number(removeGroupSeparators(denominatorText));
  return INTEGER_PATTERN.test(denominatorText) && denominator > 0
    ? createResult(denominator)
    : createError('common.input.notAScale');
}
