import { getComparableCode, MAX_CONTROL_CODE, MIN_CONTROL_CODE } from '@/core/document/codes';
import type { Translator } from '@/locales/translator';
import type { Control } from '@/types/control';

import { parseInteger } from './number-input';

const MAX_POINTS = 999;
const MAX_LENGTHS = { label: 4, text: 120, answer: 40 };

/** The typed fields of Control Detail. */
export type ControlInput = Record<'id' | 'code' | 'points' | keyof typeof MAX_LENGTHS, string>;

export function formatControlInput(control: Control | null): ControlInput {
  return {
    id: control?.id ?? '',
    code: String(control?.code ?? ''),
    points: String(control?.points ?? ''),
    label: control?.label ?? '',
    text: control?.text ?? '',
    answer: control?.answer ?? '',
  };
}

export function parseControlInput(input: ControlInput): Partial<Control> {
  return {
    code: parseInteger(input.code).value,
    points: parseInteger(input.points).value,
    label: input.label.trim() || null,
    text: input.text.trim(),
    answer: input.answer.trim(),
  };
}

/**
 * The message for each invalid field of `input`, as an edit of `control`. Unchanged fields pass, so
 * a value from an imported file never blocks a change to another field.
 */
export function validateControlInput(
  input: ControlInput,
  control: Control,
  allControls: readonly Control[],
  { t }: Translator,
): Partial<ControlInput> {
  const original = formatControlInput(control);
  const isChanged = (field: keyof ControlInput) => input[field].trim() !== original[field].trim();
  const edited = { ...control, ...parseControlInput(input) };
  const others = allControls.filter(({ id }) => id !== control.id);
  const errors: Partial<ControlInput> = {};

  const printedCode = getComparableCode(edited);
  const isPrintedCodeChanged = printedCode !== '' && printedCode !== getComparableCode(control);
  if (isPrintedCodeChanged && others.some((other) => getComparableCode(other) === printedCode)) {
    const field = edited.label === null && isChanged('code') ? 'code' : 'label';
    errors[field] = t('control.errors.labelTaken', { label: printedCode });
  }
  if (isChanged('code')) {
    if (!isInRange(edited.code, MIN_CONTROL_CODE, MAX_CONTROL_CODE)) {
      errors.code = t('control.errors.outOfRange', {
        min: MIN_CONTROL_CODE,
        max: MAX_CONTROL_CODE,
      });
    } else if (others.some(({ code }) => code === edited.code)) {
      errors.code = t('control.errors.codeTaken', { code: String(edited.code) });
    }
  }
  if (
    isChanged('points') &&
    input.points.trim() !== '' &&
    !isInRange(edited.points, 0, MAX_POINTS)
  ) {
    errors.points = t('control.errors.outOfRange', { min: 0, max: MAX_POINTS });
  }
  for (const field of ['label', 'text', 'answer'] as const) {
    if (isChanged(field) && [...input[field].trim()].length > MAX_LENGTHS[field]) {
      errors[field] = t('common.input.nameTooLong', { max: MAX_LENGTHS[field] });
    }
  }
  return errors;
}

function isInRange(value: number | null, min: number, max: number): boolean {
  return value !== null && value >= min && value <= max;
}
